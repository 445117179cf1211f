import {groupByKey} from '../groupByKey';
import type {Stall} from '../schemas';
import {countUnreadMessages, hasCommitted} from './measureTopic';
import type {PartitionReading} from './measureTopic';
import {
  exceedsTraffic,
  MAX_COMMIT_INTERVAL_SECONDS,
  MAX_COMMIT_LAG_SECONDS,
  MAX_FETCH_WAIT_SECONDS,
  MIN_BACKLOG_SECONDS,
  MIN_SIGNIFICANT_LAG,
} from './thresholds';

/** What the other partitions of a partition's owner show. */
type OwnerActivity = {
  advancedBacklog: boolean;
  /** It committed nothing, so it may be between two commits. */
  mayAwaitCommit: boolean;
};

function hasBacklog({row, earlierRow, produceRate}: PartitionReading): boolean {
  const lag = Math.min(countUnreadMessages(earlierRow), countUnreadMessages(row));
  return exceedsTraffic(lag, produceRate ?? 0, MIN_BACKLOG_SECONDS);
}

/** A backlog that ended between the snapshots kept its owner busy too. */
function hadLargeBacklog({earlierRow, produceRate}: PartitionReading): boolean {
  return exceedsTraffic(countUnreadMessages(earlierRow), produceRate ?? 0, MAX_COMMIT_LAG_SECONDS);
}

function summarizeOwner(readings: readonly PartitionReading[], hasOwner: boolean): OwnerActivity {
  const advancedReadings = readings.filter(hasCommitted);
  return {
    advancedBacklog:
      hasOwner && advancedReadings.some(reading => hasBacklog(reading) || hadLargeBacklog(reading)),
    // Partitions without a named owner can belong to consumers that commit at different times.
    mayAwaitCommit: !hasOwner || advancedReadings.length === 0,
  };
}

function detectStall(reading: PartitionReading, owner: OwnerActivity): Stall | null {
  const {row, earlierRow, consumedCount, intervalSeconds, stall: knownStall} = reading;
  if (consumedCount !== 0 || intervalSeconds === null) {
    return knownStall;
  }
  const observedSeconds = Math.max(intervalSeconds, knownStall?.observedSeconds ?? 0);
  const isCommitDue = observedSeconds >= MAX_COMMIT_INTERVAL_SECONDS || !owner.mayAwaitCommit;
  const isOverdue = countUnreadMessages(earlierRow) > 0 && isCommitDue;
  const mayAwaitFetch = owner.advancedBacklog && observedSeconds < MAX_FETCH_WAIT_SECONDS;
  const isConfirmed = knownStall?.isConfirmed || (isOverdue && !mayAwaitFetch);
  return isConfirmed || isOverdue || countUnreadMessages(row) >= MIN_SIGNIFICANT_LAG
    ? {partition: row.partition, offset: row.currentOffset, observedSeconds, isConfirmed}
    : null;
}

/** Returns the stalls among the `readings` of one whole group, by topic name. */
export function detectStalls(readings: readonly PartitionReading[]): Map<string, Stall[]> {
  const stallsByTopicName = new Map<string, Stall[]>();
  groupByKey(readings, reading => reading.row.member?.id).forEach((ownedReadings, memberId) => {
    const owner = summarizeOwner(ownedReadings, memberId !== undefined);
    for (const reading of ownedReadings) {
      const stall = detectStall(reading, owner);
      if (stall !== null) {
        const stalls = stallsByTopicName.get(reading.topicName) ?? [];
        stalls.push(stall);
        stallsByTopicName.set(reading.topicName, stalls);
      }
    }
  });
  return stallsByTopicName;
}
