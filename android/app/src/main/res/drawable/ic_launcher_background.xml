<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#0B78CC"
        android:centerColor="#0066B2"
        android:endColor="#014A82" />
</shape>
