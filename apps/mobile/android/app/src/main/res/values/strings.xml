<resources>
    <string name="app_name">Pace Planner</string>
</resources>
