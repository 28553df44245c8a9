<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@mipmap/ic_launcher_background" />
  <foreground android:drawable="@mipmap/ic_launcher_foreground" />
  <!-- A themed icon uses only the alpha channel, which in the foreground is the mark alone. -->
  <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
