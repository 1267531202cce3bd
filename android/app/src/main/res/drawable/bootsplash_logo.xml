<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2.5"
        android:scaleY="2.5"
        android:translateX="94"
        android:translateY="101.5">
        <path
            android:pathData="M8,15 L18,26"
            android:strokeAlpha="0.5"
            android:strokeColor="@color/app_accent"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
        <path
            android:pathData="M18,26 L32,8"
            android:strokeColor="@color/app_accent"
            android:strokeLineCap="round"
            android:strokeWidth="16" />
    </group>
</vector>
