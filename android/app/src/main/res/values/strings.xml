<resources>
    <string name="app_name">Kafka Planner</string>
</resources>
