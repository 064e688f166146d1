<resources>
    <string name="app_name">Hereabouts</string>
    <string name="channel_messages">Messages</string>
    <string name="channel_waves">Waves</string>
    <string name="channel_reminders">Meetings, and pulses starting or fading</string>
    <string name="channel_calls">Calls</string>
    <string name="channel_ongoing_call">Call in progress</string>
</resources>
