<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.6"
        android:scaleY="0.6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M512,164c-138,0 -250,110 -250,246c0,134 124,244 220,320a48,48 0,0 0,60 0c96,-76 220,-186 220,-320c0,-136 -112,-246 -250,-246zM383,376a29,29 0,0 1,58 0v72a29,29 0,0 1,-58 0zM483,306a29,29 0,0 1,58 0v212a29,29 0,0 1,-58 0zM583,356a29,29 0,0 1,58 0v112a29,29 0,0 1,-58 0z" />
        <path
            android:pathData="M196,838h452q24,0 24,-24v-40q0,-24 24,-24h132"
            android:strokeWidth="56"
            android:strokeColor="#FFCB52"
            android:strokeLineCap="round" />
    </group>
</vector>
