<resources>
    <color name="taplet_accent">#F7C645</color>
    <color name="taplet_background">#F5F6F7</color>
    <color name="taplet_logo">#0D0D0D</color>
</resources>
