<!-- The mark, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="28.4" android:translateY="28.4" android:scaleX="0.8" android:scaleY="0.8">
    <path android:fillColor="#F1C74B" android:pathData="M32,2L57,16L32,30L7,16Z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M5,20L30,34L30,62L5,48Z"/>
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.62" android:pathData="M59,20L34,34L34,62L59,48Z"/>
  </group>
</vector>
