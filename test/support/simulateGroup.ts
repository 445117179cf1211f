import {GROUP_HEADER} from './kafkaSamples';
import {formatCaptureTime} from './mergeSnapshotText';

// A step-by-step model of a consumer group that shares no code with the estimate.

const STEP_SECONDS = 5;

/** Deals out the messages that `member` can read in one step, equally among its partitions. */
function consumeMessages(member, partitions) {
  let budget = member.rate * STEP_SECONDS;
  partitions
    .sort((left, right) => left.logEnd - left.position - (right.logEnd - right.position))
    .forEach((partition, index) => {
      const count = Math.min(
        partition.logEnd - partition.position,
        budget / (partitions.length - index),
      );
      partition.position += count;
      budget -= count;
    });
}

/**
 * Each of `members` has a `rate` and a `commitPhase` in steps. Each of `partitionFields` has a
 * `topic`, `number`, `lag`, `produceRate` and `owner`, and may have `isStalled` or `hasMarker`.
 */
export function createGroupSimulation(members, partitionFields, commitSeconds) {
  let seconds = 0;
  const partitions = partitionFields.map(fields => ({
    ...fields,
    position: 1_000,
    committed: 1_000,
    logEnd: 1_000 + fields.lag,
  }));

  function listOwnedPartitions(memberIndex) {
    return partitions.filter(({owner}) => owner === memberIndex);
  }

  function advanceTime(durationSeconds) {
    for (
      const endSeconds = seconds + durationSeconds;
      seconds < endSeconds;
      seconds += STEP_SECONDS
    ) {
      partitions.forEach(partition => (partition.logEnd += partition.produceRate * STEP_SECONDS));
      for (const [index, member] of members.entries()) {
        const ownedPartitions = listOwnedPartitions(index);
        consumeMessages(
          member,
          ownedPartitions.filter(({isStalled}) => !isStalled),
        );
        if ((seconds + member.commitPhase * STEP_SECONDS) % commitSeconds === 0) {
          ownedPartitions.forEach(partition => (partition.committed = partition.position));
        }
      }
    }
  }

  /** Moves every position and commit to the end of its log, as an offset reset does. */
  function skipToLatest() {
    for (const partition of partitions) {
      partition.position = partition.logEnd;
      partition.committed = partition.logEnd;
    }
  }

  function printSnapshot() {
    const rows = partitions.map(({topic, number, committed, logEnd, owner, hasMarker}) => {
      const currentOffset = Math.floor(committed);
      const logEndOffset = Math.floor(logEnd) + (hasMarker ? 1 : 0);
      const memberCells = owner === null ? '- - -' : `member-${owner} /192.0.2.${owner} client`;
      return `billing ${topic} ${number} ${currentOffset} ${logEndOffset} ${logEndOffset - currentOffset} ${memberCells}`;
    });
    return [formatCaptureTime(seconds), GROUP_HEADER, ...rows].join('\n');
  }

  function isDrained() {
    return partitions.every(({logEnd, position}) => logEnd - position < 1);
  }

  return {partitions, listOwnedPartitions, advanceTime, skipToLatest, printSnapshot, isDrained};
}
