import {getRackCount} from '../../domain/cluster/brokers';
import {createCluster} from '../../domain/schemas';
import {formatCount} from '../../presentation/formatting';
import {getAdminTool} from '../commands/adminTool';
import {buildParagraph, buildText, createCommandBlock, createRefusalBlocks} from './blocks';
import type {RunbookBlock, StepBuilder} from './types';

function listAdditionBlocks(addedCount: number, rackCount: number): RunbookBlock[] {
  const rackText =
    rackCount > 1
      ? buildText` Set \`broker.rack\` so that the ${rackCount} racks end up with equal numbers.`
      : '';
  return [
    buildParagraph`Start ${formatCount(addedCount, 'broker')} with your platform's own tools, each with an unused id and the same disk size as the others.${rackText}`,
    buildParagraph`Kafka moves no data to a new broker. Unless your platform rebalances by itself, reassign partitions afterwards.`,
  ];
}

function listRemovalBlocks(removedCount: number): RunbookBlock[] {
  return [
    buildParagraph`Reassign every replica away from the ${formatCount(removedCount, 'broker')} first. Kafka does not check for remaining replicas.`,
    buildParagraph`Then stop one broker at a time with your platform's own tools. On KRaft, unregister each one afterwards.`,
  ];
}

export const createBrokerCountSteps: StepBuilder<'brokerCount'> = (states, {data, platform}) =>
  states.map(state => {
    const {proposedValue} = state.change;
    const currentValue = state.change.currentValue ?? 0;
    const isAddition = proposedValue > currentValue;
    const listCommand = createCommandBlock(getAdminTool(platform).listBrokersCommand);
    const rackCount = getRackCount(data.clusters[0] ?? createCluster());
    return {
      title: buildText`Change the cluster from ${currentValue} to ${formatCount(proposedValue, 'broker')}`,
      changes: [state],
      reducesHeadroom: !isAddition,
      checkBefore: [
        buildParagraph`Expect ${formatCount(currentValue, 'broker')}.`,
        listCommand,
        ...(isAddition
          ? []
          : [
              buildParagraph`Stop if a topic has more than ${formatCount(proposedValue, 'replica')}, or if the data does not fit on the remaining disks.`,
            ]),
      ],
      action: isAddition
        ? listAdditionBlocks(proposedValue - currentValue, rackCount)
        : listRemovalBlocks(currentValue - proposedValue),
      checkAfter: [buildParagraph`Expect ${formatCount(proposedValue, 'broker')}.`, listCommand],
      rollback: [
        isAddition
          ? buildParagraph`Reassign any replicas away from the new brokers, then stop them.`
          : buildParagraph`Start the brokers again, and reassign partitions to them.`,
      ],
      ...(platform === 'confluentCloud' &&
        createRefusalBlocks('Confluent Cloud runs the brokers itself.')),
    };
  });
