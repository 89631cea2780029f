<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-27">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58,31 L39,58 L52,58 L49,77 L69,49 L56,49 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
