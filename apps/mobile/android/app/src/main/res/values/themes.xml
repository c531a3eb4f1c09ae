<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Warmread" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <!-- The app draws its own fields, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Warmread.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/brand_ground</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Warmread</item>
    </style>
</resources>
