<resources>
    <color name="bootsplash_background">#111813</color>
    <color name="brand">#15803d</color>
    <color name="canvas">#f6f8f6</color>
    <color name="ic_launcher_background">#13ec5b</color>
</resources>
