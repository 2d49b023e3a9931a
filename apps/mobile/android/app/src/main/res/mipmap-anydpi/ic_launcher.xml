<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/icon_round"
    android:inset="2dp" />
