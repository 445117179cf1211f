import {BOOTSTRAP_OPTION} from './kafkaCommands';

const REASSIGN_COMMAND = `kafka-reassign-partitions.sh ${BOOTSTRAP_OPTION}`;

export const LIST_REASSIGNMENTS_COMMAND = `${REASSIGN_COMMAND} --list`;

export const ELECT_LEADERS_COMMAND = `kafka-leader-election.sh ${BOOTSTRAP_OPTION} --election-type preferred --all-topic-partitions`;

export const LIST_UNDER_REPLICATED_COMMAND = `kafka-topics.sh ${BOOTSTRAP_OPTION} --describe --under-replicated-partitions`;

// `fileWord` and `throttleWord` are shell words, which need no further quoting.

export function buildUnthrottledExecuteCommand(fileWord: string): string {
  return `${REASSIGN_COMMAND} --reassignment-json-file ${fileWord} --execute`;
}

export function buildExecuteCommand(fileWord: string, throttleWord: string | number): string {
  return `${buildUnthrottledExecuteCommand(fileWord)} --throttle ${throttleWord}`;
}

export function buildVerifyCommand(fileWord: string): string {
  return `${REASSIGN_COMMAND} --reassignment-json-file ${fileWord} --verify`;
}

/** Unlike a plain `--verify`, it changes no config. */
export function buildReadOnlyVerifyCommand(fileWord: string): string {
  return `${buildVerifyCommand(fileWord)} --preserve-throttles`;
}

export function buildCancelCommand(fileWord: string): string {
  return `${REASSIGN_COMMAND} --reassignment-json-file ${fileWord} --cancel`;
}

/**
 * Returns a command that succeeds if `partitionCount` partitions have the replicas that the file
 * gives them. `--verify` then prints "is completed" for each, or "is complete" before Kafka 3.3.
 */
export function buildPlacementTest(fileWord: string, partitionCount: number): string {
  return `test "$(${buildReadOnlyVerifyCommand(fileWord)} | grep -c ' is complete')" = ${partitionCount}`;
}

export function buildDescribeLogDirsCommand(brokerIds: readonly number[]): string {
  return `kafka-log-dirs.sh ${BOOTSTRAP_OPTION} --describe --broker-list ${brokerIds.join(',')}`;
}
