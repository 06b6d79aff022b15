<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="660"
    android:viewportHeight="660">
    <group
        android:translateX="-182"
        android:translateY="-122">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M512,164c-138,0 -250,110 -250,246c0,134 124,244 220,320a48,48 0,0 0,60 0c96,-76 220,-186 220,-320c0,-136 -112,-246 -250,-246zM383,376a29,29 0,0 1,58 0v72a29,29 0,0 1,-58 0zM483,306a29,29 0,0 1,58 0v212a29,29 0,0 1,-58 0zM583,356a29,29 0,0 1,58 0v112a29,29 0,0 1,-58 0z" />
    </group>
</vector>
