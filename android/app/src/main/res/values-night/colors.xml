<resources>
    <color name="launch_background">#1C1C1E</color>
</resources>
