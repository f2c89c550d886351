<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="250"
    android:viewportHeight="250">
    <group android:translateX="75" android:translateY="70">
        <path
            android:fillColor="#FFD21F"
            android:fillType="evenOdd"
            android:pathData="M21,0h13c1,12 7,18 16,18s15,-6 16,-18h13c0,20 4,30 17,36v66a8,8 0,0 1,-8 8H12a8,8 0,0 1,-8 -8V36C17,30 21,20 21,0Z M34,44h19a15,15 0,0 1,0 30h-8v16H34Z M45,53v12h7a6,6 0,0 0,0 -12Z" />
    </group>
</vector>
