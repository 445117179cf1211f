import {isDecrease} from '../../domain/decisions/entityChanges';
import {formatCount, formatMessageRate, formatNumber} from '../../presentation/formatting';
import {buildDescribeGroupCommand} from '../commands/kafkaCommands';
import type {GroupChange, RecoveryEstimator, ScalingTarget} from './groupTargets';
import {formatGroupName, formatOffsetCommands, listLagCheckBlocks} from './lagCheck';
import {formatCodeBlock, formatCodeSpan} from './markdown';
import type {RunbookStep} from './types';

function formatScalingTitle({kafkaGroupId, currentCount, targetCount}: ScalingTarget): string {
  const groupName = formatCodeSpan(kafkaGroupId);
  const targetText = formatCount(targetCount, 'consumer');
  if (currentCount === targetCount) {
    return `Keep ${groupName} at ${targetText}`;
  }
  const fromText = currentCount === null ? '' : ` from ${formatNumber(currentCount)}`;
  return `Scale ${groupName}${fromText} to ${targetText}`;
}

function describeExpectedState(memberCount: number | null): string {
  if (memberCount === null) {
    return 'Note the member count, which the plan does not know. The group must not be rebalancing.';
  }
  const state = memberCount === 0 ? 'Empty' : 'Stable';
  return `Expect the state \`${state}\` with ${formatCount(memberCount, 'member')}.`;
}

export function createScalingStep(
  target: ScalingTarget,
  estimateRecovery: RecoveryEstimator,
): RunbookStep {
  const {kafkaGroupId, groupChanges, currentCount, targetCount} = target;
  const groups = groupChanges.map(({group}) => group);
  const stateCommand = formatCodeBlock([buildDescribeGroupCommand(kafkaGroupId, 'state')]);
  const action = [
    `Run ${formatCount(targetCount, 'consumer')} in total. Kafka has no command for this: change the instance or thread count where the application is deployed. ` +
      'Do it in one change, since each change of members causes a rebalance.',
  ];
  const earlierCountText =
    currentCount === null ? 'the count that you noted' : formatCount(currentCount, 'consumer');
  return {
    title: formatScalingTitle(target),
    changes: groupChanges.map(({change}) => change),
    reducesHeadroom: currentCount !== null && targetCount < currentCount,
    checkBefore: [describeExpectedState(currentCount), stateCommand],
    action,
    checkAfter: [
      describeExpectedState(targetCount),
      stateCommand,
      ...listLagCheckBlocks(groups, estimateRecovery),
    ],
    isReversible: true,
    rollback: [`Return to ${earlierCountText}. This causes another rebalance.`],
  };
}

export function createConsumerRateStep(
  {change, group}: GroupChange,
  estimateRecovery: RecoveryEstimator,
): RunbookStep {
  const targetRate = formatMessageRate(change.proposedValue);
  const expectation =
    change.currentValue === null ? '' : ` Expect about ${formatMessageRate(change.currentValue)}.`;
  return {
    title: `${isDecrease(change) ? 'Lower' : 'Raise'} each consumer of ${formatGroupName(group)} to ${targetRate}`,
    changes: [change],
    reducesHeadroom: isDecrease(change),
    checkBefore: [
      `Run this twice, 60 seconds apart. For a consumer that has lag, add up the growth of its \`CURRENT-OFFSET\` values and divide by 60.${expectation}`,
      formatOffsetCommands([group]),
    ],
    action: [
      `Deploy the application change that makes each consumer process ${targetRate}. Kafka has no command for this.`,
    ],
    checkAfter: listLagCheckBlocks([group], estimateRecovery),
    isReversible: true,
    rollback: ['Deploy the earlier version or configuration.'],
  };
}
