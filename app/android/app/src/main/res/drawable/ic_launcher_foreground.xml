<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:pathData="M37,24v52M71,24v52M29,36h50M29,64h50M37,64l34,-28"
            android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineCap="round" />
        <path android:pathData="M24,77h60v8h-60z" android:fillColor="#E6B873" />
    </group>
</vector>
