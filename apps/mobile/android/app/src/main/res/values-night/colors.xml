<!-- Written by "npm run icons". -->
<resources>
    <color name="accent">#7DD3FC</color>
    <color name="background">#0F1419</color>
    <color name="icon_background">#0F1419</color>
</resources>
