import {BYTES_PER_MEGABYTE} from '../../../domain/limits';
import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import {formatNumber} from '../../../presentation/formatting';
import {formatBrokerIds} from '../../../presentation/reassignment/failureText';
import {buildRpkCommand, listRpkMoveCommands} from '../../commands/rpkCommands';
import {buildParagraph, buildText, createCommandBlock} from '../blocks';
import type {RunbookBlock, StepBlocks} from '../types';
import {listDoneBatchBlocks, listFileBlocks} from './batchFiles';
import type {RunbookBatch} from './batchFiles';
import {describeBrokerPrerequisites} from './brokerText';

const STATUS_COMMAND = 'rpk cluster partitions move-status';
const HEALTH_COMMAND = 'rpk cluster health';

function listBatchBlocks(batch: RunbookBatch): RunbookBlock[] {
  if (batch.status === 'done') {
    return listDoneBatchBlocks(batch);
  }
  const topicNames = Array.from(new Set(batch.moves.map(({topic}) => topic)));
  const startedText =
    batch.status === 'started' ? ', or that this batch has already given them' : '';
  return [
    buildParagraph`${batch.heading} Stop unless its partitions have the \`REPLICAS\` that the rollback file lists${startedText}.`,
    ...listFileBlocks(batch),
    createCommandBlock(
      ...topicNames.map(name => buildRpkCommand('topic describe', name, '--print-partitions')),
    ),
    createCommandBlock(...listRpkMoveCommands(batch.moves, 'targetReplicas')),
    createCommandBlock(STATUS_COMMAND),
  ];
}

/** Runs `batches` with rpk. Redpanda ignores Kafka's throttles, and balances leaders itself. */
export function createRedpandaMoveBlocks(
  accepted: AcceptedPlan,
  batches: readonly RunbookBatch[],
): StepBlocks {
  const {removedBrokerIds} = accepted.goal;
  const removalText =
    removedBrokerIds.length === 0
      ? ''
      : buildText` Then decommission ${formatBrokerIds(removedBrokerIds)}, which also moves Redpanda's internal partitions.`;
  return {
    checkBefore: [
      buildParagraph`Expect a healthy cluster and no movement in progress.${describeBrokerPrerequisites(accepted)} Note the two settings, which this step changes.`,
      createCommandBlock(
        HEALTH_COMMAND,
        STATUS_COMMAND,
        'rpk cluster config get partition_autobalancing_mode',
        'rpk cluster config get raft_learner_recovery_rate',
      ),
    ],
    action: [
      buildParagraph`Turn off the balancer, which could undo the moves, and set the throttle of ${formatNumber(accepted.throttleMBps)} MB/s.`,
      createCommandBlock(
        'rpk cluster config set partition_autobalancing_mode off',
        `rpk cluster config set raft_learner_recovery_rate ${Math.round(accepted.throttleMBps * BYTES_PER_MEGABYTE)}`,
      ),
      buildParagraph`Run the batches in order. After each, repeat \`move-status\` until it lists no movement.`,
      ...batches.flatMap(listBatchBlocks),
      buildParagraph`After the last batch, set \`BALANCING_MODE\` and \`RECOVERY_RATE\` to the values that you noted, and restore them.`,
      createCommandBlock(
        'rpk cluster config set partition_autobalancing_mode "${BALANCING_MODE:?}"',
        'rpk cluster config set raft_learner_recovery_rate "${RECOVERY_RATE:?}"',
      ),
    ],
    checkAfter: [
      buildParagraph`Expect a healthy cluster. Import the topics again to record the result.${removalText}`,
      createCommandBlock(HEALTH_COMMAND),
    ],
    rollback: [
      buildParagraph`\`rpk cluster partitions move-cancel\` stops every running movement. With the balancer off, undo each batch that has started, in this order, and wait for each to finish.`,
      ...batches
        .slice()
        .reverse()
        .flatMap(({number, moves}) => [
          buildParagraph`Batch ${number}:`,
          createCommandBlock(...listRpkMoveCommands(moves, 'replicas')),
        ]),
    ],
  };
}
