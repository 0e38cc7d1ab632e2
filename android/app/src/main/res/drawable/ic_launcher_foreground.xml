<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of src/assets/logo.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="21"
        android:translateY="21">
        <path
            android:pathData="M41.5,23 v37 a15,15 0 0 0 15,15 h6 M27.5,41.5 h28"
            android:strokeColor="#111813"
            android:strokeLineCap="round"
            android:strokeWidth="11.5" />
        <path
            android:fillColor="#111813"
            android:pathData="M65.25,41.5 a6.75,6.75 0 1 0 13.5,0 a6.75,6.75 0 1 0 -13.5,0 z" />
    </group>
</vector>
