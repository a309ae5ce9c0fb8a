<resources>
    <color name="background">#FBF7F2</color>
    <color name="accent">#8E2C48</color>
    <color name="shared">#2F6B4F</color>
    <color name="icon_background">#8E2C48</color>
</resources>
