<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- Scaled into the part that no launcher's mask cuts. -->
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.7" android:scaleY="0.7">
        <path
            android:pathData="M21,66 L37,44 L46,55 L59,36 L75,66"
            android:strokeColor="#F1F3F4"
            android:strokeWidth="6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M49,35 a10,10 0 1,0 20,0 a10,10 0 1,0 -20,0 Z"
            android:fillColor="#FF8C42"
            android:strokeColor="#1B2226"
            android:strokeWidth="3.5" />
    </group>
</vector>
