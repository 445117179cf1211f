import {isDecrease} from '../../domain/decisions/changeDirection';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {Assignor, ConsumerGroup} from '../../domain/schemas';
import {formatCount, formatMessageRate, formatNumber} from '../../presentation/formatting';
import {getAdminTool} from '../commands/adminTool';
import {buildParagraph, buildText, createCommandBlock} from './blocks';
import {createOffsetCommands, listLagCheckBlocks} from './lagCheck';
import type {RunbookBlock, RunbookSource, RunbookStep} from './types';

const ASSIGNOR_SETTINGS: Record<Assignor, {javaClassName: string; protocolName: string}> = {
  range: {javaClassName: 'RangeAssignor', protocolName: 'range'},
  roundrobin: {javaClassName: 'RoundRobinAssignor', protocolName: 'roundrobin'},
  sticky: {javaClassName: 'CooperativeStickyAssignor', protocolName: 'cooperative-sticky'},
};

const AUTO_COMMIT_WARNING = buildParagraph`With librdkafka and the clients built on it, auto-commit can commit a record before it is processed, so a consumer that stops loses it. Check that \`enable.auto.offset.store=false\`, and that the application stores each offset after processing.`;

function createStateCommand({groupId}: ConsumerGroup, {platform}: RunbookSource): RunbookBlock {
  return createCommandBlock(getAdminTool(platform).buildDescribeGroup(groupId, 'state'));
}

function describeExpectedState(memberCount: number | null): RunbookBlock {
  return memberCount === null
    ? buildParagraph`Note the member count, which the plan does not know. The group must not be rebalancing.`
    : buildParagraph`Expect the state \`${memberCount === 0 ? 'Empty' : 'Stable'}\` with ${formatCount(memberCount, 'member')}.`;
}

export function createScalingStep(
  state: ChangeState<'consumers'>,
  group: ConsumerGroup,
  source: RunbookSource,
): RunbookStep {
  const {currentValue, proposedValue} = state.change;
  const targetText = formatCount(proposedValue, 'consumer');
  const fromText = currentValue === null ? '' : ` from ${formatNumber(currentValue)}`;
  const earlierCountText =
    currentValue === null ? 'the count that you noted' : formatCount(currentValue, 'consumer');
  return {
    title: buildText`Scale \`${group.groupId}\`${fromText} to ${targetText}`,
    changes: [state],
    reducesHeadroom: isDecrease(state.change),
    checkBefore: [
      describeExpectedState(currentValue),
      createStateCommand(group, source),
      AUTO_COMMIT_WARNING,
    ],
    action: [
      buildParagraph`Run ${targetText} in total. Kafka has no command for this: change the instance or thread count where the application is deployed. Do it in one change, since each change of members causes a rebalance.`,
    ],
    checkAfter: [
      describeExpectedState(proposedValue),
      createStateCommand(group, source),
      ...listLagCheckBlocks([group], source),
    ],
    rollback: [buildParagraph`Return to ${earlierCountText}. This causes another rebalance.`],
  };
}

export function createAssignorStep(
  state: ChangeState<'assignor'>,
  group: ConsumerGroup,
  source: RunbookSource,
): RunbookStep {
  const {proposedValue} = state.change;
  const {javaClassName, protocolName} = ASSIGNOR_SETTINGS[proposedValue];
  const {labels} = getAdminTool(source.platform);
  const restartText = [group.assignor, proposedValue].includes('sticky')
    ? ' It cannot list a cooperative and an eager assignor together, so stop every consumer before you start the first one.'
    : '';
  return {
    title: buildText`Change the assignor of \`${group.groupId}\` from ${group.assignor} to ${proposedValue}`,
    changes: [state],
    reducesHeadroom: false,
    checkBefore: [
      buildParagraph`Note the group's \`${labels.assignor}\`. Stop if the application joins topics by partition number: only \`range\` gives equal numbers to one consumer.`,
      createStateCommand(group, source),
      AUTO_COMMIT_WARNING,
    ],
    action: [
      buildParagraph`With the Java client, put \`org.apache.kafka.clients.consumer.${javaClassName}\` first in \`partition.assignment.strategy\`, keep the present assignor after it, and do a rolling restart. The group switches once every member supports it.`,
      buildParagraph`librdkafka calls it \`${protocolName}\`.${restartText} With \`group.protocol=consumer\`, set \`group.remote.assignor\` to \`${proposedValue === 'range' ? 'range' : 'uniform'}\` instead.`,
    ],
    checkAfter: [
      buildParagraph`Expect the state \`Stable\` with the new \`${labels.assignor}\`.`,
      createStateCommand(group, source),
      ...listLagCheckBlocks([group], source),
    ],
    rollback: [buildParagraph`Restore the earlier setting in the same way.`],
  };
}

export function createConsumerRateStep(
  state: ChangeState<'perConsumerRate'>,
  group: ConsumerGroup,
  source: RunbookSource,
): RunbookStep {
  const {change} = state;
  const targetRate = formatMessageRate(change.proposedValue);
  const expectation =
    change.currentValue === null ? '' : ` Expect about ${formatMessageRate(change.currentValue)}.`;
  return {
    title: buildText`${isDecrease(change) ? 'Lower' : 'Raise'} each consumer of \`${group.groupId}\` to ${targetRate}`,
    changes: [state],
    reducesHeadroom: isDecrease(change),
    checkBefore: [
      buildParagraph`Run this twice, 60 seconds apart. For a consumer that has lag, add up the growth of its \`CURRENT-OFFSET\` values and divide by 60.${expectation}`,
      createOffsetCommands([group], source.platform),
      AUTO_COMMIT_WARNING,
    ],
    action: [
      buildParagraph`Deploy the application change that makes each consumer process ${targetRate}. Kafka has no command for this.`,
    ],
    checkAfter: listLagCheckBlocks([group], source),
    rollback: [buildParagraph`Deploy the earlier version or configuration.`],
  };
}
