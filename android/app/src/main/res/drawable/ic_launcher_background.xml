<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#FF9F45" android:endColor="#E4760F" />
</shape>
