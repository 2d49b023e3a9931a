<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- In one colour, the ridge stops short of the sun. -->
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.7" android:scaleY="0.7">
        <path
            android:pathData="M21,66 L37,44 L46,55 L51.2,47.4 M65.5,48.2 L75,66"
            android:strokeColor="#000000"
            android:strokeWidth="6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M50.75,35 a8.25,8.25 0 1,0 16.5,0 a8.25,8.25 0 1,0 -16.5,0 Z"
            android:fillColor="#000000" />
    </group>
</vector>
