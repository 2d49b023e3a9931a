<resources>
    <color name="ground">#0E1113</color>
    <color name="accent">#FF8C42</color>
</resources>
