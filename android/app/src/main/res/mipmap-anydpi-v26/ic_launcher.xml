<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/colorPrimary"/>
  <foreground android:drawable="@drawable/crate_mark"/>
  <monochrome android:drawable="@drawable/crate_mark"/>
</adaptive-icon>
