import {calculateDiskBytes} from '../../domain/capacity/capacity';
import {isDecrease} from '../../domain/decisions/changeDirection';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {getStrimziResource} from '../../domain/schemas';
import type {AssumptionValues, Change, Topic} from '../../domain/schemas';
import {formatBytes, formatCount} from '../../presentation/formatting';
import {
  buildDescribeTopicCommand,
  buildPatchResourceCommand,
  buildPauseReconciliationCommand,
  buildResumeReconciliationCommand,
  EXECUTE_REASSIGNMENT_COMMAND,
  LIST_REASSIGNMENTS_COMMAND,
  REASSIGNMENT_FILE_NAME,
  VERIFY_REASSIGNMENT_COMMAND,
} from '../commands/kafkaCommands';
import type {StrimziResource} from '../commands/kafkaCommands';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import {describeResourcePatch, listResourceChecks} from './strimziText';
import type {RichText, RunbookBlock, RunbookSource, RunbookStep} from './types';

type ReplicationChange = Change<'replicationFactor'>;

function describePrerequisites(
  change: ReplicationChange,
  topic: Topic,
  assumptions: AssumptionValues,
): RichText {
  const {currentValue, proposedValue} = change;
  if (isDecrease(change)) {
    return buildText`Check \`min.insync.replicas\`: unless it is below ${proposedValue}, losing one broker stops writes with \`acks=all\`.`;
  }
  const addedReplicaCount = currentValue === null ? null : proposedValue - currentValue;
  const addedBytes = calculateDiskBytes(topic, addedReplicaCount, assumptions);
  const diskText =
    addedBytes === null ? '' : ` (up to ${formatBytes(addedBytes)} at sustained peak)`;
  return buildText`The cluster needs at least ${formatCount(proposedValue, 'broker')} and free disk for the new replicas${diskText}.`;
}

/** The Topic Operator removes the throttled-replica lists of a topic that it reconciles. */
function addStrimziBlocks(
  reassignmentBlocks: RunbookBlock[],
  resource: StrimziResource | null,
  replicas: number,
): RunbookBlock[] {
  if (resource === null) {
    return reassignmentBlocks;
  }
  return [
    buildParagraph`With Cruise Control (Strimzi 0.41 and later), run only \`kubectl patch\` below, which then performs the reassignment. Otherwise pause reconciliation first, or Strimzi removes the throttle within two minutes.`,
    createCommandBlock(buildPauseReconciliationCommand(resource)),
    ...reassignmentBlocks,
    describeResourcePatch('spec.replicas'),
    createCommandBlock(buildPatchResourceCommand(resource, {replicas})),
    buildParagraph`Resume reconciliation.`,
    createCommandBlock(buildResumeReconciliationCommand(resource)),
  ];
}

/** Names no broker ids: the step knows neither brokers nor racks. */
function listReassignmentBlocks(change: ReplicationChange, topic: Topic): RunbookBlock[] {
  const replicaEdit = isDecrease(change)
    ? 'remove brokers from the end'
    : 'append other brokers, on other racks where possible,';
  return [
    buildParagraph`The plan knows neither brokers nor racks, so write \`${REASSIGNMENT_FILE_NAME}\` yourself, with an entry for every partition in the output above. Keep the order of \`Replicas\`, since the first is the preferred leader, and ${replicaEdit} until each list has ${change.proposedValue}.`,
    {
      kind: 'listing',
      language: 'text',
      text: `{"version":1,"partitions":[{"topic":"${topic.name}","partition":0,"replicas":[BROKER_IDS]}]}`,
    },
    buildParagraph`Set \`THROTTLE_BYTES_PER_SECOND\` above the highest \`BytesInPerSec\` of any broker, or the copy may never finish. Run \`--execute\` once, and save the current assignment that it prints.`,
    createCommandBlock(EXECUTE_REASSIGNMENT_COMMAND),
    buildParagraph`Repeat \`--verify\` until every partition is complete. The last run removes the throttle.`,
    createCommandBlock(VERIFY_REASSIGNMENT_COMMAND),
  ];
}

export function createReplicationStep(
  state: ChangeState<'replicationFactor'>,
  topic: Topic,
  {data}: RunbookSource,
): RunbookStep {
  const {change} = state;
  const {currentValue, proposedValue} = change;
  const resource = getStrimziResource(topic);
  const describeCommand = buildDescribeTopicCommand(topic.name);
  const fromText = currentValue === null ? '' : ` from ${currentValue}`;
  const currentState =
    currentValue === null
      ? buildText`a \`ReplicationFactor\` below ${proposedValue}`
      : buildText`\`ReplicationFactor: ${currentValue}\``;

  return {
    title: buildText`Change the replication factor of \`${topic.name}\`${fromText} to ${proposedValue}`,
    changes: [state],
    reducesHeadroom: isDecrease(change),
    checkBefore: [
      buildParagraph`Expect ${currentState}, every replica in \`Isr\` and no reassignment in progress. ${describePrerequisites(change, topic, data.assumptions)}`,
      createCommandBlock(describeCommand, LIST_REASSIGNMENTS_COMMAND),
      ...listResourceChecks(resource),
    ],
    action: addStrimziBlocks(listReassignmentBlocks(change, topic), resource, proposedValue),
    checkAfter: [
      buildParagraph`Expect \`ReplicationFactor: ${proposedValue}\` and ${formatCount(proposedValue, 'broker')} in every \`Isr\`.`,
      createCommandBlock(describeCommand),
    ],
    rollback: [
      resource === null
        ? buildParagraph`Execute and verify the saved assignment.`
        : buildParagraph`With reconciliation paused, execute and verify the saved assignment, unless Cruise Control made the change. Then restore \`spec.replicas\`.`,
    ],
  };
}
