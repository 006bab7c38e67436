<resources>
    <string name="app_name" translatable="false">Bobbin</string>
</resources>
