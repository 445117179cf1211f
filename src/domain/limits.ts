export const BYTES_PER_MEGABYTE = 1_000_000;

/** The limit of a spreadsheet or planning JSON. */
export const MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE;
/** The limit of tool output and metrics. */
export const MAX_TOOL_OUTPUT_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_WORKSPACE_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Maximum number of topics and groups that one import may produce. */
export const MAX_IMPORT_RECORD_COUNT = 20_000;
/** Maximum number of partitions that one tool's output may list. */
export const MAX_IMPORT_PARTITION_COUNT = 250_000;

/** Upper bound of `maxPartitionsPerTopic`. It bounds the memory of per-partition calculations. */
export const MAX_PARTITION_COUNT = 100_000;
export const MAX_CONSUMER_COUNT = 100_000;

/** Kafka's protocol encodes the replication factor as a signed 16-bit integer. */
export const MAX_REPLICATION_FACTOR = 32_767;

/** Upper bound of message rates (msgs/s) and of throughput (MB/s). */
export const MAX_RATE = 1_000_000_000;

export const MAX_WORKSPACE_NAME_LENGTH = 80;
export const MAX_TOPIC_NAME_LENGTH = 249;
export const MAX_GROUP_ID_LENGTH = 512;
export const MAX_OWNER_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_EVIDENCE_LENGTH = 2_000;
export const MAX_DECISION_TITLE_LENGTH = 120;

export const MAX_INCIDENT_NOTE_LENGTH = 2_000;

/** The snapshots whose totals one group keeps. */
export const MAX_GROUP_HISTORY_COUNT = 500;

/** The same for all groups together: about 25 MB of `MAX_WORKSPACE_FILE_BYTES`. */
export const MAX_WORKSPACE_HISTORY_COUNT = 125_000;

export const MAX_FORECAST_SECONDS = 365 * 86_400;
