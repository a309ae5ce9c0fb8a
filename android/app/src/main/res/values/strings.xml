<resources>
    <string name="app_name" translatable="false">Dating Service</string>
    <string name="channel_name">Messages and news</string>
    <string name="channel_description">Messages, dates, friend requests and decisions about your profile</string>
</resources>
