import {
  buildPlacementTest,
  buildReadOnlyVerifyCommand,
  buildUnthrottledExecuteCommand,
  ELECT_LEADERS_COMMAND,
  LIST_REASSIGNMENTS_COMMAND,
  LIST_UNDER_REPLICATED_COMMAND,
} from '../../commands/reassignmentCommands';
import {buildParagraph, createCommandBlock} from '../blocks';
import type {RunbookBlock, StepBlocks} from '../types';
import {listDoneBatchBlocks, listFileBlocks} from './batchFiles';
import type {RunbookBatch} from './batchFiles';

function listBatchBlocks(batch: RunbookBatch): RunbookBlock[] {
  const {number, heading, moves, file, rollbackFile, status} = batch;
  if (status === 'done') {
    return listDoneBatchBlocks(batch);
  }
  const executeCommand = buildUnthrottledExecuteCommand(file.fileName);
  const placementTest = buildPlacementTest(rollbackFile.fileName, moves.length);
  return [
    status === 'started'
      ? buildParagraph`${heading} It had started at the latest import. Execute it again only if its partitions are still on the brokers in its file.`
      : buildParagraph`${heading}`,
    ...listFileBlocks(batch),
    createCommandBlock(
      status === 'started'
        ? executeCommand
        : `${placementTest} && ${executeCommand} || echo 'Stop: batch ${number} did not start.'`,
      buildReadOnlyVerifyCommand(file.fileName),
    ),
  ];
}

/** Runs `batches`, which only reorder replicas. They need no throttle, so no operator is paused. */
export function createLeaderReorderBlocks(batches: readonly RunbookBatch[]): StepBlocks {
  return {
    checkBefore: [
      buildParagraph`Expect no reassignment in progress and no under-replicated partition: only a replica that is in sync can be elected.`,
      createCommandBlock(LIST_REASSIGNMENTS_COMMAND, LIST_UNDER_REPLICATED_COMMAND),
    ],
    action: [
      buildParagraph`Run the batches in the directory of the attached files. They only reorder replicas, so they copy nothing and need no throttle. A batch starts only if its partitions are still as the plan found them. If it prints \`Stop\`, fix any error above that line; with none, import the topics and plan again.`,
      ...batches.flatMap(listBatchBlocks),
      buildParagraph`A new order changes no leader by itself. After the last batch, elect the preferred leaders.`,
      createCommandBlock(ELECT_LEADERS_COMMAND),
    ],
    checkAfter: [
      buildParagraph`Expect the leader of each partition to be its first replica. Import the topics again to record the result.`,
    ],
    rollback: [
      buildParagraph`Undo each batch that has run, with \`ROLLBACK_FILE\` set to its rollback file. Then elect the preferred leaders.`,
      createCommandBlock(
        buildUnthrottledExecuteCommand('"${ROLLBACK_FILE:?}"'),
        ELECT_LEADERS_COMMAND,
      ),
    ],
  };
}
