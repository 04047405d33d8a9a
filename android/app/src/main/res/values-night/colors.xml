<resources>
    <color name="taplet_background">#0D0D0D</color>
</resources>
