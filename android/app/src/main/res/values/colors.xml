<resources>
    <color name="accent">#3A4FE0</color>
    <color name="background">#F5F6F8</color>
    <color name="ic_launcher_background">#3A4FE0</color>
</resources>
