<resources>
    <string name="app_name" translatable="false">Fovea</string>
</resources>
