<?xml version="1.0" encoding="utf-8"?>
<!-- The wrench is from Lucide (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M14.7,6.3 a1,1 0 0 0 0,1.4 l1.6,1.6 a1,1 0 0 0 1.4,0 l3.106,-3.105 c0.32,-0.322 0.863,-0.22 0.983,0.218 a6,6 0 0 1 -8.259,7.057 l-7.91,7.91 a1,1 0 0 1 -2.999,-3 l7.91,-7.91 a6,6 0 0 1 7.057,-8.259 c0.438,0.12 0.54,0.662 0.219,0.984 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.9" />
</vector>
