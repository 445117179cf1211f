/** Offsets are committed about every 5 s, so a shorter interval gives no usable rate. */
export const MIN_INTERVAL_SECONDS = 30;

/** A longer interval gives averages that may hide the current load. */
export const MAX_INTERVAL_SECONDS = 3_600;

/** A member with less lag than this may have been waiting for messages. */
export const MIN_BACKLOG_SECONDS = 10;

/** Fewer messages than this show neither a backlog nor a missing commit. */
export const MIN_SIGNIFICANT_LAG = 10;

/** The longest default commit interval: that of Kafka Connect. */
export const MAX_COMMIT_INTERVAL_SECONDS = 60;

export const STREAMS_COMMIT_INTERVAL_SECONDS = 30;

/** The default of the Java client and librdkafka. */
export const AUTO_COMMIT_INTERVAL_SECONDS = 5;

/** The longer defaults, descending. */
export const LONG_COMMIT_INTERVALS = [MAX_COMMIT_INTERVAL_SECONDS, STREAMS_COMMIT_INTERVAL_SECONDS];

/** The time by which a timestamp or a commit can be off. */
export const TIMING_TOLERANCE_SECONDS = 3;

/** A job without members is taken to complete a checkpoint within this time. */
export const MAX_CHECKPOINT_SECONDS = 900;

/** A healthy member can show this much traffic as lag between two commits. */
export const MAX_COMMIT_LAG_SECONDS = 90;

/** A consumer finishes one fetch before the next, so a partition can wait this long. */
export const MAX_FETCH_WAIT_SECONDS = 900;

/** A backlog of less traffic than this is taken as read when it disappears, and not as skipped. */
export const MIN_SKIPPED_SECONDS = 300;

/** A transaction marker leaves this lag on a partition that is fully consumed. */
export const TRANSACTION_MARKER_LAG = 1;

/** Topics or partitions that were imported within this time belong to one snapshot. */
export const MAX_PART_DELAY_SECONDS = 300;

/** A backlogged member below this fraction of its peers' rate is slow. */
export const SLOW_RATE_RATIO = 0.75;

/** No partition receives this many messages per second, so such offsets are from another log. */
export const MAX_PARTITION_RATE = 2_000_000;

/** True when `messageCount` is significant, and more than `produceRate` gives in `seconds`. */
export function exceedsTraffic(
  messageCount: number,
  produceRate: number,
  seconds: number,
): boolean {
  return messageCount >= MIN_SIGNIFICANT_LAG && messageCount > produceRate * seconds;
}

export function isUsableInterval(intervalSeconds: number): boolean {
  return intervalSeconds >= MIN_INTERVAL_SECONDS;
}
