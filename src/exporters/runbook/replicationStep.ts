import {calculateDiskBytes} from '../../domain/capacity/capacity';
import type {PlannedChange} from '../../domain/decisions/changePlan';
import {isDecrease} from '../../domain/decisions/entityChanges';
import {getStrimziResource} from '../../domain/schemas';
import type {AssumptionValues, Topic} from '../../domain/schemas';
import {formatBytes, formatCount} from '../../presentation/formatting';
import {
  buildDescribeTopicCommand,
  buildPatchResourceCommand,
  EXECUTE_REASSIGNMENT_COMMAND,
  LIST_REASSIGNMENTS_COMMAND,
  REASSIGNMENT_FILE_NAME,
  VERIFY_REASSIGNMENT_COMMAND,
} from '../commands/kafkaCommands';
import {describeKubectlTarget} from './kubectlTarget';
import {formatCodeBlock, formatCodeSpan} from './markdown';
import type {RunbookStep} from './types';

function describePrerequisites(
  change: PlannedChange,
  topic: Topic,
  assumptions: AssumptionValues,
): string {
  const {currentValue, proposedValue} = change;
  if (isDecrease(change)) {
    return `Check \`min.insync.replicas\`: unless it is below ${proposedValue}, losing one broker stops writes with \`acks=all\`.`;
  }
  const addedReplicaCount = currentValue === null ? null : proposedValue - currentValue;
  const addedBytes = calculateDiskBytes(topic, addedReplicaCount, assumptions);
  const diskText =
    addedBytes === null ? '' : ` (up to ${formatBytes(addedBytes)} at sustained peak)`;
  return `The cluster needs at least ${formatCount(proposedValue, 'broker')} and free disk for the new replicas${diskText}.`;
}

function addStrimziBlocks(reassignmentBlocks: string[], topic: Topic, replicas: number): string[] {
  const strimziResource = getStrimziResource(topic);
  if (strimziResource === null) {
    return reassignmentBlocks;
  }
  return [
    'Strimzi manages this topic. With Cruise Control (Strimzi 0.41 and later), skip to `kubectl patch`, which then performs the reassignment.',
    ...reassignmentBlocks,
    `Set \`spec.replicas\`, in Git if the manifest is deployed from there. ${describeKubectlTarget(strimziResource)}`,
    formatCodeBlock([buildPatchResourceCommand(strimziResource, {replicas})]),
  ];
}

/** Names no broker ids: the workspace knows neither brokers nor racks. */
function listReassignmentBlocks(change: PlannedChange, topic: Topic): string[] {
  const replicaEdit = isDecrease(change)
    ? 'remove brokers from the end'
    : 'append other brokers, on other racks where possible,';
  return [
    `The plan knows neither brokers nor racks, so write \`${REASSIGNMENT_FILE_NAME}\` yourself, with an entry for every partition in the output above. ` +
      `Keep the order of \`Replicas\`, since the first is the preferred leader, and ${replicaEdit} until each list has ${change.proposedValue}.`,
    formatCodeBlock(
      [
        `{"version":1,"partitions":[{"topic":"${topic.name}","partition":0,"replicas":[BROKER_IDS]}]}`,
      ],
      'text',
    ),
    'Set `THROTTLE_BYTES_PER_SECOND` above the highest `BytesInPerSec` of any broker, or the copy may never finish. Run `--execute` once, and save the current assignment that it prints.',
    formatCodeBlock([EXECUTE_REASSIGNMENT_COMMAND]),
    'Repeat `--verify` until every partition is complete. The last run removes the throttle.',
    formatCodeBlock([VERIFY_REASSIGNMENT_COMMAND]),
  ];
}

export function createReplicationStep(
  change: PlannedChange,
  topic: Topic,
  assumptions: AssumptionValues,
): RunbookStep {
  const {currentValue, proposedValue} = change;
  const describeCommand = buildDescribeTopicCommand(topic.name);
  const fromText = currentValue === null ? '' : ` from ${currentValue}`;
  const currentState =
    currentValue === null
      ? `a \`ReplicationFactor\` below ${proposedValue}`
      : `\`ReplicationFactor: ${currentValue}\``;

  return {
    title: `Change the replication factor of ${formatCodeSpan(topic.name)}${fromText} to ${proposedValue}`,
    changes: [change],
    reducesHeadroom: isDecrease(change),
    checkBefore: [
      `Expect ${currentState}, every replica in \`Isr\` and no reassignment in progress. ${describePrerequisites(change, topic, assumptions)}`,
      formatCodeBlock([describeCommand, LIST_REASSIGNMENTS_COMMAND]),
    ],
    action: addStrimziBlocks(listReassignmentBlocks(change, topic), topic, proposedValue),
    checkAfter: [
      `Expect \`ReplicationFactor: ${proposedValue}\` and ${formatCount(proposedValue, 'broker')} in every \`Isr\`.`,
      formatCodeBlock([describeCommand]),
    ],
    isReversible: true,
    rollback: [
      getStrimziResource(topic) === null
        ? 'Execute and verify the saved assignment.'
        : 'Execute and verify the saved assignment, unless Cruise Control made the change. Then restore `spec.replicas`.',
    ],
  };
}
