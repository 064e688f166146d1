<resources>
    <string name="app_name">Hereabouts</string>
    <string name="channel_messages">Messages</string>
    <string name="channel_waves">Waves</string>
    <string name="channel_reminders">Meetings, and pulses starting or fading</string>
    <string name="channel_calls">Calls</string>
    <string name="channel_ongoing_call">Call in progress</string>
    <string name="channel_stay_connected">Stay connected</string>
    <string name="stay_connected_title">Stay connected is on</string>
    <string name="stay_connected_body">Hereabouts is waiting for messages and calls.</string>
</resources>
