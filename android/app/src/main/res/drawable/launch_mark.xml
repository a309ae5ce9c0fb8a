<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="@color/accent" android:pathData="M54 73L35.5 54.5A10.39 10.39 0 0 1 50.2 39.8L68.7 58.3Z" />
        <path android:fillColor="@color/shared" android:pathData="M54 73L39.3 58.3L57.8 39.8A10.39 10.39 0 0 1 72.5 54.5Z" />
    </group>
</vector>
