<?xml version="1.0" encoding="utf-8"?>
<!-- A sprout. Android shows only the shape of a notification's small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M11,21 V15 C5.5,15 2.5,12 2.5,6.5 C7,6.5 10,8.2 11.3,11 C11.8,5.8 15.2,3 21.5,3 C21.5,9.2 18.6,12.6 13,13 V21 Z" />
</vector>
