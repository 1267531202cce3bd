<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="2"
        android:translateY="3.5">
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
