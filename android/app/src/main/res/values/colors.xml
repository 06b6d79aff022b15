<resources>
    <color name="icon_background">#2C4454</color>
    <color name="splash_background">#223644</color>
</resources>
