import {createAcceptedLookup} from '../../domain/decisions/changeStatus';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {ConsumerGroup, KafkaPlatform} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {formatCount} from '../../presentation/formatting';
import {describeVerdict} from '../../presentation/recovery/verdictText';
import {getAdminTool} from '../commands/adminTool';
import {describeRetentionDeadline} from '../exportText';
import {buildParagraph, buildText} from './blocks';
import type {RichText, RunbookBlock, RunbookSource} from './types';

/** Applies the accepted changes, and no other proposal. */
function describeOutcome(group: ConsumerGroup, {data, lookup}: RunbookSource): RichText {
  const scenario = createAcceptedLookup(lookup);
  const recovery = summarizeRecovery(
    scenario.getGroup(group.id) ?? group,
    scenario,
    data.assumptions,
    'proposed',
  );
  const {idleConsumerCount, verdict} = recovery;
  const sentences = [describeVerdict(verdict)];
  if (idleConsumerCount > 0) {
    sentences.push(`Expect ${formatCount(idleConsumerCount, 'idle consumer')}.`);
  }
  if (verdict.expiry !== null) {
    sentences.push(describeRetentionDeadline(verdict.expiry.deadlineSeconds));
  }
  return buildText`Group \`${group.groupId}\`: ${sentences.join(' ')}`;
}

export function sortGroups(groups: readonly ConsumerGroup[]): ConsumerGroup[] {
  return groups.slice().sort((left, right) => compareCodeUnits(left.groupId, right.groupId));
}

export function createOffsetCommands(
  groups: readonly ConsumerGroup[],
  platform: KafkaPlatform,
): RunbookBlock {
  return {
    kind: 'commands',
    commands: sortGroups(groups).map(({groupId}) =>
      getAdminTool(platform).buildDescribeGroup(groupId, 'offsets'),
    ),
  };
}

/** Returns the blocks that tell the operator how to measure lag and which outcome to expect. */
export function listLagCheckBlocks(
  groups: readonly ConsumerGroup[],
  source: RunbookSource,
): RunbookBlock[] {
  if (groups.length === 0) {
    return [];
  }
  return [
    buildParagraph`Run this twice, a minute apart, and compare \`LAG\`.`,
    createOffsetCommands(groups, source.platform),
    buildParagraph`Estimate once every accepted change is made:`,
    {kind: 'list', items: sortGroups(groups).map(group => describeOutcome(group, source))},
  ];
}
