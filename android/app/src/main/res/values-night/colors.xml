<resources>
    <color name="app_background">#0F1113</color>
    <color name="app_primary">#89C6CD</color>
</resources>
