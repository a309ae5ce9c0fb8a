<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path android:fillColor="#FFFFFF" android:pathData="M54 73L35.5 54.5A10.39 10.39 0 0 1 50.2 39.8L68.7 58.3Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M54 73L39.3 58.3L57.8 39.8A10.39 10.39 0 0 1 72.5 54.5Z" />
    </group>
</vector>
