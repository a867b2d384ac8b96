<resources>
    <color name="app_background">#FAF7F3</color>
    <color name="app_primary">#0E5F72</color>
    <color name="launcher_background">#0E5F72</color>
</resources>
