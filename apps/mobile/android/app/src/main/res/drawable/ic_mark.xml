<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/brand_sky"
        android:fillType="evenOdd"
        android:pathData="M45,32 H63 C71.8,32 78,38.2 78,47 V55 C78,63.8 71.8,70 63,70 H51.5 L41.6,77.6 C40.5,78.4 39,77.7 39,76.3 V69 C33.4,66.9 30,61.7 30,55 V47 C30,38.2 36.2,32 45,32 Z M54,45.6 C52.7,43.1 50.5,41.8 48.2,41.8 C44.6,41.8 42,44.6 42,48.2 C42,53.6 48,58 52.9,61.6 C53.6,62.1 54.4,62.1 55.1,61.6 C60,58 66,53.6 66,48.2 C66,44.6 63.4,41.8 59.8,41.8 C57.5,41.8 55.3,43.1 54,45.6 Z" />
</vector>
