<resources>
    <color name="icon_background">#0070EB</color>
    <color name="launch_background">#F2F2F7</color>
</resources>
