<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/colorPrimary"/>
  <item android:drawable="@drawable/crate_mark"/>
</layer-list>
