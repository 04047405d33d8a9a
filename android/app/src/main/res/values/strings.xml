<resources>
    <string name="app_name">Taplet</string>
    <string name="payment_cards">Payment cards</string>
    <string name="channel_request">Payments that need you</string>
    <string name="channel_result">Payment results</string>
    <string name="missed_tap_title">Tap again</string>
    <string name="missed_tap_body">Taplet was still starting, so nothing was paid. Hold your phone to the terminal again.</string>
</resources>
