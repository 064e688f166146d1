<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group android:translateX="39" android:translateY="39">
        <path
            android:pathData="M-16,0 A16,16 0 1 1 16,0 A16,16 0 1 1 -16,0 Z"
            android:strokeColor="#FFFFFF"
            android:strokeAlpha="1"
            android:strokeWidth="2"
            android:strokeLineCap="round" />
        <path
            android:pathData="M-2.4,0 A2.4,2.4 0 1 1 2.4,0 A2.4,2.4 0 1 1 -2.4,0 Z"
            android:fillColor="#FFFFFF"
            android:fillAlpha="1" />
        <path
            android:pathData="M4.10,-4.10 A5.8,5.8 0 0 1 4.10,4.10 M-4.10,4.10 A5.8,5.8 0 0 1 -4.10,-4.10 M7.07,-7.07 A10,10 0 0 1 7.07,7.07 M-7.07,7.07 A10,10 0 0 1 -7.07,-7.07"
            android:strokeColor="#FFFFFF"
            android:strokeAlpha="1"
            android:strokeWidth="2"
            android:strokeLineCap="round" />
    </group>
</vector>
