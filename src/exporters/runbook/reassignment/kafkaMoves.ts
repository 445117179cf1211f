import {BYTES_PER_MEGABYTE} from '../../../domain/limits';
import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import type {KafkaPlatform} from '../../../domain/schemas';
import {formatNumber} from '../../../presentation/formatting';
import {PLATFORM_LABELS} from '../../../presentation/platformText';
import {formatBrokerIds} from '../../../presentation/reassignment/failureText';
import {BOOTSTRAP_OPTION, KAFKA_SCRIPTS} from '../../commands/kafkaCommands';
import {
  buildCancelCommand,
  buildDescribeLogDirsCommand,
  buildExecuteCommand,
  buildPlacementTest,
  buildVerifyCommand,
  ELECT_LEADERS_COMMAND,
  LIST_REASSIGNMENTS_COMMAND,
  LIST_UNDER_REPLICATED_COMMAND,
} from '../../commands/reassignmentCommands';
import {buildParagraph, buildText, createCommandBlock} from '../blocks';
import type {RunbookBlock, StepBlocks} from '../types';
import {listDoneBatchBlocks, listFileBlocks} from './batchFiles';
import type {RunbookBatch} from './batchFiles';
import {describeBrokerPrerequisites} from './brokerText';

const MSK_NOTE = buildParagraph`AWS advises no reassignment above 70% CPU, and at most 10 partitions in a batch: plan again if one below has more. On Express brokers, pause intelligent rebalancing first. A Standard broker should end with at most 300 replicas on \`t3.small\`, 1,000 on \`large\` and \`xlarge\`, 2,000 on \`2xlarge\` and 4,000 above.`;

function listStartBlocks(batch: RunbookBatch, throttle: number): RunbookBlock[] {
  const {number, heading, moves, file, rollbackFile} = batch;
  const executeCommand = buildExecuteCommand(file.fileName, throttle);
  if (batch.status === 'started') {
    return [
      buildParagraph`${heading} It had started at the latest import. Execute it again only if \`--verify\` finds partitions that are neither complete nor in progress.`,
      ...listFileBlocks(batch),
      createCommandBlock(executeCommand),
    ];
  }
  const placementTest = buildPlacementTest(rollbackFile.fileName, moves.length);
  return [
    buildParagraph`${heading}`,
    ...listFileBlocks(batch),
    createCommandBlock(
      `${placementTest} && ${executeCommand} || echo 'Stop: batch ${number} did not start.'`,
    ),
  ];
}

function listBatchBlocks(batch: RunbookBatch, throttle: number): RunbookBlock[] {
  const blocks =
    batch.status === 'done'
      ? [
          ...listDoneBatchBlocks(batch),
          buildParagraph`Its throttle stays until \`--verify\` has run.`,
        ]
      : listStartBlocks(batch, throttle);
  return [...blocks, createCommandBlock(buildVerifyCommand(batch.file.fileName))];
}

function listRemovalBlocks(brokerIds: readonly number[], platform: KafkaPlatform): RunbookBlock[] {
  if (brokerIds.length === 0) {
    return [];
  }
  const removalText =
    platform === 'kafka'
      ? buildText`stop each one and, with KRaft, run \`kafka-cluster.sh unregister ${BOOTSTRAP_OPTION} --id\` with its id. Unregistering does not check for replicas`
      : `remove them through ${PLATFORM_LABELS[platform]}`;
  return [
    buildParagraph`Expect no partition on ${formatBrokerIds(brokerIds)}; a topic or partition that is created meanwhile can still land there. Only when the brokers are empty, ${removalText}.`,
    createCommandBlock(buildDescribeLogDirsCommand(brokerIds)),
  ];
}

/** Runs `batches` with Kafka's scripts. */
export function createKafkaMoveBlocks(
  accepted: AcceptedPlan,
  batches: readonly RunbookBatch[],
  platform: KafkaPlatform,
): StepBlocks {
  const throttle = Math.round(accepted.throttleMBps * BYTES_PER_MEGABYTE);
  const hasRates = batches.every(({moves}) =>
    moves.every(move => move.writeBytesPerSecond !== null),
  );
  const rateNote = hasRates
    ? ''
    : buildText` Some write rates are unknown: unless the throttle is above the highest \`BytesInPerSec\` of any broker, a copy may never finish.`;
  return {
    checkBefore: [
      buildParagraph`Expect no reassignment in progress and no under-replicated partition, except on a broker that this step removes.${describeBrokerPrerequisites(accepted)}`,
      createCommandBlock(
        LIST_REASSIGNMENTS_COMMAND,
        LIST_UNDER_REPLICATED_COMMAND,
        KAFKA_SCRIPTS.listBrokersCommand,
      ),
      ...(platform === 'msk' ? [MSK_NOTE] : []),
    ],
    action: [
      buildParagraph`Run the batches in order, in the directory of the attached files. The first command of a batch starts it only if its partitions are still where the plan found them. If it prints \`Stop\`, fix any error above that line; with none, import the topics and plan again.`,
      buildParagraph`Repeat \`--verify\` until every partition is complete. Its last run removes the throttle, which otherwise never expires. Then wait a minute, so that the old replicas are deleted before the next batch needs their space.`,
      buildParagraph`The throttle is ${formatNumber(accepted.throttleMBps)} MB/s for each broker. To change it during a batch, run its \`--execute\` again with \`--additional\`.${rateNote}`,
      ...batches.flatMap(batch => listBatchBlocks(batch, throttle)),
      buildParagraph`After the last batch, elect the preferred leaders.`,
      createCommandBlock(ELECT_LEADERS_COMMAND),
    ],
    checkAfter: [
      buildParagraph`Expect no reassignment in progress and no under-replicated partition. Import the topics again to record the result.`,
      createCommandBlock(LIST_REASSIGNMENTS_COMMAND, LIST_UNDER_REPLICATED_COMMAND),
      ...listRemovalBlocks(accepted.goal.removedBrokerIds, platform),
    ],
    rollback: [
      buildParagraph`To stop a running batch, set \`BATCH_FILE\` to its file. That reverts only its unfinished partitions.`,
      createCommandBlock(buildCancelCommand('"${BATCH_FILE:?}"')),
      buildParagraph`Then undo each batch that has started, the latest first, with \`ROLLBACK_FILE\` set to its rollback file. Repeat \`--verify\` and wait a minute as before. Elect the preferred leaders at the end.`,
      createCommandBlock(
        buildExecuteCommand('"${ROLLBACK_FILE:?}"', throttle),
        buildVerifyCommand('"${ROLLBACK_FILE:?}"'),
      ),
    ],
  };
}
