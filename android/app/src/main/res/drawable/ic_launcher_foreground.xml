<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="32"
        android:translateY="36">
        <path
            android:pathData="M8,15 L18,26"
            android:strokeAlpha="0.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
        <path
            android:pathData="M18,26 L32,8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
    </group>
</vector>
