<resources>
    <string name="app_name">Kafka Planner</string>
    <string name="shared_text_failure">Could not receive the text. Free some storage, then share it again.</string>
</resources>
