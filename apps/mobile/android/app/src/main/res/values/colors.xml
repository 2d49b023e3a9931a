<resources>
    <color name="ground">#F2F3F4</color>
    <color name="icon_ground">#1B2226</color>
    <color name="accent">#B93E0A</color>
</resources>
