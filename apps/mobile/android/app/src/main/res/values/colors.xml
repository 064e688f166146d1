<!-- Written by "npm run icons". -->
<resources>
    <color name="accent">#0369A1</color>
    <color name="background">#F5F8FA</color>
    <color name="icon_background">#0F1419</color>
</resources>
