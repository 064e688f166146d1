<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="117"
    android:viewportHeight="117">
    <group android:translateX="58.5" android:translateY="58.5">
        <path
            android:pathData="M-32,0 A32,32 0 1 1 32,0 A32,32 0 1 1 -32,0 Z"
            android:fillColor="#0369A1"
            android:fillAlpha="0.08" />
        <path
            android:pathData="M-32,0 A32,32 0 1 1 32,0 A32,32 0 1 1 -32,0 Z"
            android:strokeColor="#0369A1"
            android:strokeAlpha="0.32"
            android:strokeWidth="0.8"
            android:strokeLineCap="round" />
        <path
            android:pathData="M-24,0 A24,24 0 1 1 24,0 A24,24 0 1 1 -24,0 Z"
            android:fillColor="#0369A1"
            android:fillAlpha="0.16" />
        <path
            android:pathData="M-24,0 A24,24 0 1 1 24,0 A24,24 0 1 1 -24,0 Z"
            android:strokeColor="#0369A1"
            android:strokeAlpha="0.64"
            android:strokeWidth="0.8"
            android:strokeLineCap="round" />
        <path
            android:pathData="M-16,0 A16,16 0 1 1 16,0 A16,16 0 1 1 -16,0 Z"
            android:fillColor="#0369A1"
            android:fillAlpha="1" />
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
