<resources>
    <color name="brand">#3ddc7f</color>
    <color name="canvas">#0c110e</color>
</resources>
