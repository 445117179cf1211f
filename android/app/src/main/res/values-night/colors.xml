<resources>
    <color name="accent">#8F9EFF</color>
    <color name="background">#0C0F15</color>
</resources>
