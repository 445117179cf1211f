import {calculateDiskBytes} from '../../../domain/capacity/capacity';
import {getHighestFactor, getLowestFactor, getMeanFactor} from '../../../domain/cluster/health';
import {isDecrease} from '../../../domain/decisions/changeDirection';
import type {Change, Topic} from '../../../domain/schemas';
import type {ResidentData} from '../../../domain/workspace/workspaceData';
import {formatBytes, formatCount} from '../../../presentation/formatting';
import {KAFKA_SCRIPTS} from '../../commands/kafkaCommands';
import {
  buildExecuteCommand,
  buildVerifyCommand,
  LIST_REASSIGNMENTS_COMMAND,
} from '../../commands/reassignmentCommands';
import {buildParagraph, buildText, createCommandBlock} from '../blocks';
import type {RichText, RunbookBlock, StepBlocks} from '../types';

type ReplicationChange = Change<'replicationFactor'>;

const FILE_NAME = 'reassignment.json';

export function describeReplicationPrerequisites(
  change: ReplicationChange,
  topic: Topic,
  {assumptions, clusters}: ResidentData,
): RichText {
  const {proposedValue} = change;
  if (isDecrease(change)) {
    return buildText`Check \`min.insync.replicas\`: unless it is below ${proposedValue}, losing one broker stops writes with \`acks=all\`.`;
  }
  // Partitions that lose replicas lower the mean increase, but free their space only afterwards.
  const losesReplicas = (getHighestFactor(topic) ?? 0) > proposedValue;
  const baseFactor = losesReplicas ? getLowestFactor(topic) : getMeanFactor(topic);
  const addedReplicaCount = baseFactor === null ? null : Math.max(0, proposedValue - baseFactor);
  const addedBytes = calculateDiskBytes(topic, addedReplicaCount, assumptions, clusters[0]);
  const diskText =
    addedBytes === null ? '' : ` (up to ${formatBytes(addedBytes)} at sustained peak)`;
  return buildText`The cluster needs at least ${formatCount(proposedValue, 'broker')} and free disk for the new replicas${diskText}.`;
}

/** Names no broker ids: the workspace lacks the topic's placement. */
function listReassignmentBlocks(change: ReplicationChange, topic: Topic): RunbookBlock[] {
  const replicaEdit = isDecrease(change)
    ? 'remove brokers from the end'
    : 'append other brokers, on other racks where possible,';
  return [
    buildParagraph`The workspace lacks this topic's replicas. Import the output above and a broker list, and the app writes the files. Otherwise write \`${FILE_NAME}\` yourself, with an entry for every partition in the output above. Keep the order of \`Replicas\`, since the first is the preferred leader, and ${replicaEdit} until each list has ${change.proposedValue}.`,
    {
      kind: 'listing',
      language: 'text',
      text: `{"version":1,"partitions":[{"topic":"${topic.name}","partition":0,"replicas":[BROKER_IDS]}]}`,
    },
    buildParagraph`Set \`THROTTLE_BYTES_PER_SECOND\` above the highest \`BytesInPerSec\` of any broker, or the copy may never finish. Run \`--execute\` once, and save the current assignment that it prints.`,
    createCommandBlock(buildExecuteCommand(FILE_NAME, '"${THROTTLE_BYTES_PER_SECOND:?}"')),
    buildParagraph`Repeat \`--verify\` until every partition is complete. The last run removes the throttle.`,
    createCommandBlock(buildVerifyCommand(FILE_NAME)),
  ];
}

export function listReplicationChecks(
  {proposedValue}: ReplicationChange,
  topic: Topic,
): RunbookBlock[] {
  return [
    buildParagraph`Expect \`ReplicationFactor: ${proposedValue}\` and ${formatCount(proposedValue, 'broker')} in every \`Isr\`.`,
    createCommandBlock(KAFKA_SCRIPTS.buildDescribeTopic(topic.name)),
  ];
}

/** Returns the instructions for a topic whose placement is unknown. */
export function createManualBlocks(
  change: ReplicationChange,
  topic: Topic,
  data: ResidentData,
): StepBlocks {
  const currentState =
    change.currentValue === null
      ? buildText`a \`ReplicationFactor\` below ${change.proposedValue}`
      : buildText`\`ReplicationFactor: ${change.currentValue}\``;
  return {
    checkBefore: [
      buildParagraph`Expect ${currentState}, every replica in \`Isr\` and no reassignment in progress. ${describeReplicationPrerequisites(change, topic, data)}`,
      createCommandBlock(KAFKA_SCRIPTS.buildDescribeTopic(topic.name), LIST_REASSIGNMENTS_COMMAND),
    ],
    action: listReassignmentBlocks(change, topic),
    checkAfter: listReplicationChecks(change, topic),
    rollback: [buildParagraph`Execute and verify the saved assignment.`],
  };
}
