<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:drawable="@drawable/icon_round"
        android:gravity="center"
        android:width="128dp"
        android:height="128dp" />
</layer-list>
