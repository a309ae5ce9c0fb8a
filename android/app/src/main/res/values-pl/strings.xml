<resources>
    <string name="channel_name">Wiadomości i nowości</string>
    <string name="channel_description">Wiadomości, randki, zaproszenia do znajomych i decyzje w sprawie Twojego profilu</string>
</resources>
