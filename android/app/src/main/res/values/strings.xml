<resources>
    <string name="app_name">KafkaCapacityPlanner</string>
</resources>
