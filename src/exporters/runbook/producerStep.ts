import {isDecrease} from '../../domain/decisions/entityChanges';
import {formatMessageRate} from '../../presentation/formatting';
import {
  DELETE_QUOTA_COMMAND,
  DESCRIBE_QUOTA_COMMAND,
  SET_QUOTA_COMMAND,
} from '../commands/kafkaCommands';
import type {ProduceTarget, RecoveryEstimator} from './groupTargets';
import {formatOffsetCommands, listLagCheckBlocks} from './lagCheck';
import {formatCodeBlock, formatCodeSpan} from './markdown';
import type {RunbookStep} from './types';

type Instructions = Pick<RunbookStep, 'title' | 'action' | 'rollback'>;

function createInstructions({topicName, lowestChange}: ProduceTarget): Instructions {
  const producers = `the producers of ${formatCodeSpan(topicName)}`;
  const targetRate = formatMessageRate(lowestChange.proposedValue);
  if (!isDecrease(lowestChange)) {
    return {
      title: `Let ${producers} rise to ${targetRate}`,
      action: [
        `Raise the traffic in stages to ${targetRate} in total, with any quota that caps it.`,
      ],
      rollback: ['Return the producers to their earlier rate.'],
    };
  }
  if (lowestChange.proposedValue === 0) {
    return {
      title: `Pause ${producers}`,
      action: ['Stop the producing applications, once you know that their input can wait.'],
      rollback: ['Start the producers again.'],
    };
  }
  return {
    title: `Throttle ${producers} to ${targetRate}`,
    action: [
      `Limit the producing applications to ${targetRate} in total, once you know that their input can wait.`,
      'If they have no such setting, use a quota. It counts bytes per broker and covers every topic that the client id writes to, and throttled sends can time out. ' +
        "Set `CLIENT_ID`, and set `QUOTA_BYTES_PER_SECOND` to that client's share of the rate × its bytes per message ÷ the brokers that lead the topic. " +
        'Note any quota that the first command prints.',
      formatCodeBlock([DESCRIBE_QUOTA_COMMAND, SET_QUOTA_COMMAND]),
    ],
    rollback: [
      'Lift the limit. If you set a quota, restore the earlier value. Delete the quota only if there was none before:',
      formatCodeBlock([DELETE_QUOTA_COMMAND]),
    ],
  };
}

export function createProducerStep(
  target: ProduceTarget,
  estimateRecovery: RecoveryEstimator,
): RunbookStep {
  const {groupChanges, lowestChange} = target;
  const groups = groupChanges.map(({group}) => group);
  const {currentValue, proposedValue} = lowestChange;
  const expectation =
    currentValue === null ? '' : ` Expect about ${formatMessageRate(currentValue)}.`;
  return {
    ...createInstructions(target),
    changes: groupChanges.map(({change}) => change),
    reducesHeadroom: !isDecrease(lowestChange),
    isTemporary: isDecrease(lowestChange),
    checkBefore: [
      `Run this twice, 60 seconds apart. For the produce rate, add up the growth of \`LOG-END-OFFSET\` over the topic's partitions and divide by 60.${expectation}`,
      formatOffsetCommands(groups),
    ],
    checkAfter: [
      `Measure the produce rate again. Expect at most ${formatMessageRate(proposedValue)}.`,
      ...listLagCheckBlocks(groups, estimateRecovery),
    ],
    isReversible: true,
  };
}
