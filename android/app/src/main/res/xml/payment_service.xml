<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:apduServiceBanner="@drawable/wallet_banner"
    android:description="@string/app_name"
    android:requireDeviceScreenOn="true"
    android:requireDeviceUnlock="false">
    <aid-group android:category="payment" android:description="@string/payment_cards">
        <!-- PPSE, "2PAY.SYS.DDF01" -->
        <aid-filter android:name="325041592E5359532E4444463031" />
        <!-- Visa -->
        <aid-filter android:name="A0000000031010" />
        <!-- Mastercard -->
        <aid-filter android:name="A0000000041010" />
    </aid-group>
</host-apdu-service>
