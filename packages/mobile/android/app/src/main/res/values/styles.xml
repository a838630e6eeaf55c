<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some manufacturers' dark modes would invert the buddies' colours. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- The launch screen is the dark stage in both themes. -->
        <item name="android:navigationBarColor">@color/stage</item>
        <item name="android:statusBarColor">@color/stage</item>
        <item name="android:windowBackground">@color/stage</item>
    </style>

</resources>
