<resources>
    <color name="icon_background">#0070EB</color>
    <color name="launch_background">#1C1C1E</color>
</resources>
