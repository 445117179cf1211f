import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {ConsumerGroup, SkipTarget} from '../../domain/schemas';
import {listPendingTargets} from '../../domain/skip/skipTargets';
import {formatCount} from '../../presentation/formatting';
import {createSlug} from '../artifacts';
import {getAdminTool} from '../commands/adminTool';
import {buildForwardFilter, buildPartitionFilter, getOffsetTool} from '../commands/offsetCommands';
import type {OffsetTool} from '../commands/offsetCommands';
import {quoteShellArgument} from '../commands/shellQuoting';
import {formatUtcTime} from '../exportText';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import {listLagCheckBlocks} from './lagCheck';
import type {RunbookBlock, RunbookSource, RunbookStep} from './types';

/** Up to this many offsets are written by a command, which is quicker to copy than a file. */
const MAX_INLINE_TARGET_COUNT = 48;

function listTargetFileBlocks(
  targets: readonly SkipTarget[],
  fileName: string,
  {separator, mimeType}: OffsetTool,
): RunbookBlock[] {
  const lines = targets.map(({topicName, partition, offset}) =>
    [topicName, partition, offset].join(separator),
  );
  const countText = formatCount(targets.length, 'partition');
  return targets.length <= MAX_INLINE_TARGET_COUNT
    ? [
        buildParagraph`Write the approved offsets of ${countText} to a file.`,
        createCommandBlock(
          `printf '%s\\n' ${lines.map(quoteShellArgument).join(' ')} > ${fileName}`,
        ),
      ]
    : [
        buildParagraph`Put this file, with the approved offsets of ${countText}, in the working directory.`,
        {kind: 'file', file: {fileName, mimeType, content: `${lines.join('\n')}\n`}},
      ];
}

function createSkipStep(
  state: ChangeState<'skip'>,
  group: ConsumerGroup,
  stepNumber: number,
  source: RunbookSource,
): RunbookStep {
  const {groupId} = group;
  const skip = state.change.proposedValue;
  const targets = listPendingTargets(skip, group);
  const tool = getOffsetTool(source.platform);
  // The time keeps the backup of an earlier skip. `stepNumber` separates groups with equal slugs.
  const prefix = `skip${stepNumber}-${createSlug(groupId)}-${skip.capturedAt.slice(11, 19).replace(/:/g, '')}`;
  const targetFileName = `${prefix}.${tool.fileExtension}`;
  const backupFileName = `${prefix}-backup.${tool.fileExtension}`;
  const forwardFileName = `${prefix}-forward.${tool.fileExtension}`;
  const countText = formatCount(skip.messageCount, 'message');
  return {
    title: buildText`Skip ${countText} of \`${groupId}\``,
    changes: [state],
    reducesHeadroom: true,
    checkBefore: [
      buildParagraph`Stop every consumer of the group. Its state must be \`Empty\`.`,
      createCommandBlock(getAdminTool(source.platform).buildDescribeGroup(groupId, 'state')),
      ...listTargetFileBlocks(targets, targetFileName, tool),
      buildParagraph`Back up the committed offsets, and keep a copy: running this again replaces the file. Expect ${formatCount(targets.length, 'line')}. With none, the group is still active or is not on this cluster.`,
      createCommandBlock(
        `${tool.buildExport(groupId, targets)} | ${buildPartitionFilter(tool, targetFileName)} > ${backupFileName}`,
        `cat ${backupFileName}`,
      ),
      buildParagraph`Check that no partition would rewind. This leaves out each one that has already reached its offset, and prints the others.`,
      createCommandBlock(
        `${buildForwardFilter(tool, backupFileName, targetFileName)} > ${forwardFileName}`,
        `cat ${forwardFileName}`,
      ),
    ],
    action: [
      buildParagraph`This takes effect at once. Read its output, because a refusal may not fail the command.`,
      createCommandBlock(
        `test -s ${forwardFileName} && ${tool.buildApply(groupId, forwardFileName)}`,
      ),
      buildParagraph`Start the consumers again.`,
    ],
    checkAfter: [
      ...listLagCheckBlocks([group], source),
      buildParagraph`Only if you need the skipped messages back: stop the consumers and restore the backup. The group then also repeats everything that it has read since.`,
      createCommandBlock(tool.buildApply(groupId, backupFileName)),
    ],
    rollback: [
      buildParagraph`The group never processes up to ${countText}, counted at ${formatUtcTime(skip.capturedAt)}. Other groups are not affected. An application that stores its own offsets, such as Flink or Spark, ignores this change.`,
      buildParagraph`The backup below brings them back only until retention deletes them.`,
    ],
  };
}

export function createSkipSteps(
  states: readonly ChangeState<'skip'>[],
  source: RunbookSource,
): RunbookStep[] {
  return states.flatMap((state, index) => {
    const group = source.lookup.getGroup(state.change.entityId);
    return group ? createSkipStep(state, group, index + 1, source) : [];
  });
}
