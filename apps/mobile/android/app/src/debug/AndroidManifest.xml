<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- A debug build loads its JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="replace" />
</manifest>
