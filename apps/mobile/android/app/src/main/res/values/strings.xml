<resources>
    <string name="app_name" translatable="false">Pare</string>
</resources>
