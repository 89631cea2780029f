<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58,31 L39,58 L52,58 L49,77 L69,49 L56,49 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
