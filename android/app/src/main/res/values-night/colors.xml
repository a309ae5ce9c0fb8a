<resources>
    <color name="background">#1A1517</color>
    <color name="accent">#F0A3B8</color>
    <color name="shared">#9AD3B2</color>
</resources>
