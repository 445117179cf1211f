import {isDecrease} from '../../domain/decisions/changeDirection';
import {
  findActiveThrottle,
  getChangeState,
  hasField,
  isRunnable,
} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {listChanges} from '../../domain/decisions/entityChanges';
import {groupByKey} from '../../domain/groupByKey';
import type {Decision, KafkaPlatform, TopicValue} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {formatMessageRate} from '../../presentation/formatting';
import {getAdminTool} from '../commands/adminTool';
import {buildParagraph, buildText, createCommandBlock, joinNames} from './blocks';
import {createOffsetCommands, listLagCheckBlocks} from './lagCheck';
import type {RichText, RunbookBlock, RunbookSource, RunbookStep} from './types';

/** The rate that one group's accepted change sets for one topic. */
type TopicTarget = TopicValue & {state: ChangeState<'produceRate'>};

type Instructions = Pick<RunbookStep, 'title' | 'action' | 'rollback'>;

function listLiftBlocks(throttledRate: number, platform: KafkaPlatform): RunbookBlock[] {
  if (throttledRate === 0) {
    return [buildParagraph`Start the producers again.`];
  }
  return platform === 'confluentCloud'
    ? [buildParagraph`Lift the limit.`]
    : [
        buildParagraph`Lift the limit. If you set a quota, restore the earlier value. Delete the quota only if there was none before:`,
        createCommandBlock(getAdminTool(platform).quotaCommands.delete),
      ];
}

/** The runbook changes only topics on Confluent Cloud. */
function listQuotaBlocks(platform: KafkaPlatform): RunbookBlock[] {
  const {quotaCommands, quotaUserOption} = getAdminTool(platform);
  const strimziNote =
    platform === 'strimzi'
      ? buildText` For a user that a KafkaUser manages, set its \`spec.quotas.producerByteRate\` instead.`
      : '';
  return platform === 'confluentCloud'
    ? []
    : [
        buildParagraph`If they have no such setting, use a quota. First list the user quotas: a client-id quota has no effect under any of them, the default user's included. In that case, add \`${quotaUserOption}\` and the producer's user to each quota command of this step.${strimziNote}`,
        createCommandBlock(...quotaCommands.listUserQuotas),
        buildParagraph`A quota counts bytes per broker and covers every topic that the client id writes to, and throttled sends can time out. Set \`CLIENT_ID\`, and set \`QUOTA_BYTES_PER_SECOND\` to that client's share of the rate × its bytes per message ÷ the brokers that lead the topic. Note any quota that the first command prints.`,
        createCommandBlock(quotaCommands.describe, quotaCommands.set),
      ];
}

function createInstructions(
  {topicName, proposedValue, state}: TopicTarget,
  platform: KafkaPlatform,
): Instructions {
  const producers = buildText`the producers of \`${topicName}\``;
  const targetRate = formatMessageRate(proposedValue);
  if (!isDecrease(state.change)) {
    return {
      title: buildText`Let ${producers} rise to ${targetRate}`,
      action: [
        buildParagraph`Raise the traffic in stages to ${targetRate} in total, with any quota that caps it.`,
      ],
      rollback: [buildParagraph`Return the producers to their earlier rate.`],
    };
  }
  if (proposedValue === 0) {
    return {
      title: buildText`Pause ${producers}`,
      action: [
        buildParagraph`Stop the producing applications, once you know that their input can wait.`,
      ],
      rollback: listLiftBlocks(proposedValue, platform),
    };
  }
  return {
    title: buildText`Throttle ${producers} to ${targetRate}`,
    action: [
      buildParagraph`Limit the producing applications to ${targetRate} in total, once you know that their input can wait.`,
      ...listQuotaBlocks(platform),
    ],
    rollback: listLiftBlocks(proposedValue, platform),
  };
}

function listTopicTargets(state: ChangeState<'produceRate'>): TopicTarget[] {
  return state.change.topicValues
    .filter(({currentValue, proposedValue}) => currentValue !== proposedValue)
    .map(topicValue => ({...topicValue, state}));
}

/** `targets` are those of one topic. The lowest rate satisfies every group's plan. */
function createProducerStep(targets: readonly TopicTarget[], source: RunbookSource): RunbookStep {
  const target = targets.reduce((lowest, other) =>
    other.proposedValue < lowest.proposedValue ? other : lowest,
  );
  const {change} = target.state;
  const groups = targets.flatMap(({state}) => source.lookup.getGroup(state.change.entityId) ?? []);
  const currentRate =
    source.lookup
      .getGroup(change.entityId)
      ?.subscriptions.find(({topicName}) => topicName === target.topicName)?.produceRate ?? null;
  const expectation =
    currentRate === null ? '' : ` Expect about ${formatMessageRate(currentRate)}.`;
  const sharingNote =
    targets.length > 1
      ? ' Several groups accepted a rate for this topic, and the step uses the lowest.'
      : '';
  return {
    ...createInstructions(target, source.platform),
    changes: targets.map(({state}) => state),
    reducesHeadroom: !isDecrease(change),
    isTemporary: isDecrease(change),
    checkBefore: [
      buildParagraph`Run this twice, 60 seconds apart. For the produce rate, add up the growth of \`LOG-END-OFFSET\` over the topic's partitions and divide by 60.${expectation}${sharingNote}`,
      createOffsetCommands(groups, source.platform),
    ],
    checkAfter: [
      buildParagraph`Measure the produce rate again. Expect at most ${formatMessageRate(target.proposedValue)}.`,
      ...listLagCheckBlocks(groups, source),
    ],
  };
}

/** Returns one step for each topic of `states`, which every group of that topic shares. */
export function createProducerSteps(
  states: readonly ChangeState<'produceRate'>[],
  source: RunbookSource,
): RunbookStep[] {
  const topicNames = new Set(states.flatMap(listTopicTargets).map(({topicName}) => topicName));
  const targets = source.data.groups
    .filter(group => group.proposedProduceRate !== null)
    .flatMap(group => listChanges('group', group))
    .map(change => getChangeState(change, source.lookup))
    .filter(isRunnable)
    .filter(state => hasField(state, 'produceRate'))
    .flatMap(listTopicTargets)
    .filter(({topicName}) => topicNames.has(topicName))
    .sort(
      (left, right) =>
        compareCodeUnits(left.topicName, right.topicName) ||
        compareCodeUnits(left.state.change.entityName, right.state.change.entityName),
    );
  return Array.from(groupByKey(targets, ({topicName}) => topicName).values(), topicTargets =>
    createProducerStep(topicTargets, source),
  );
}

/** The instructions that end an applied throttle. */
export type LiftStep = {title: RichText; blocks: RunbookBlock[]};

/** Returns null unless `decision` has an applied throttle that is not marked as lifted. */
export function createLiftStep(decision: Decision, platform: KafkaPlatform): LiftStep | null {
  const throttle = findActiveThrottle(decision);
  if (throttle === undefined) {
    return null;
  }
  const topicNames = joinNames(throttle.topicValues.map(({topicName}) => topicName));
  return {
    title: buildText`Lift the limit of ${formatMessageRate(throttle.proposedValue)} on the producers of ${topicNames}`,
    blocks: listLiftBlocks(throttle.proposedValue, platform),
  };
}
