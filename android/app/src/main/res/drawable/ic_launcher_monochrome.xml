<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="136"
  android:viewportHeight="136">
  <group android:translateX="20" android:translateY="20">
    <path android:fillColor="#66000000" android:pathData="M26,74V44a22,22 0 0 1 44,0v30z" />
    <path android:fillColor="#000000" android:pathData="M38,74V48a16,16 0 0 1 32,0v26z" />
  </group>
</vector>
