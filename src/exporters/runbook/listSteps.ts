import {isRunnableChange} from '../../domain/decisions/changePlan';
import {indexGroupsByTopicId} from '../../domain/workspace/subscriptions';
import type {ExportSource} from '../exportSource';
import {createConsumerRateStep, createScalingStep} from './consumerSteps';
import {resolveGroupTargets} from './groupTargets';
import {createPartitionStep} from './partitionStep';
import {createProducerStep} from './producerStep';
import {createReplicationStep} from './replicationStep';
import type {RunbookStep} from './types';

export const STEP_ORDER_TEXT =
  'Throttles come first, because they slow the growth of lag. Partitions come before the consumers that need them. ' +
  'Replica copies follow, because they compete with consumers for bandwidth. Anything that adds load or removes capacity comes last.';

/** Returns the steps of all accepted changes, in the order that `STEP_ORDER_TEXT` explains. */
export function listSteps(source: ExportSource): RunbookStep[] {
  const {data, lookup} = source;
  const acceptedChanges = source.changes.filter(isRunnableChange);
  const groupsByTopicId = indexGroupsByTopicId(data.groups);
  const {produceTargets, scalingTargets, consumerRateChanges, estimateRecovery} =
    resolveGroupTargets(acceptedChanges, source);

  const partitionSteps: RunbookStep[] = [];
  const replicationSteps: RunbookStep[] = [];
  for (const change of acceptedChanges) {
    const topic = lookup.getTopic(change.entityId);
    if (topic && change.field === 'partitions') {
      const groups = groupsByTopicId.get(topic.id) ?? [];
      partitionSteps.push(createPartitionStep(change, topic, groups, estimateRecovery));
    } else if (topic && change.field === 'replicationFactor') {
      replicationSteps.push(createReplicationStep(change, topic, data.assumptions));
    }
  }

  const steps = [
    ...produceTargets.map(target => createProducerStep(target, estimateRecovery)),
    ...partitionSteps,
    ...scalingTargets.map(target => createScalingStep(target, estimateRecovery)),
    ...consumerRateChanges.map(change => createConsumerRateStep(change, estimateRecovery)),
    ...replicationSteps,
  ];
  return [
    ...steps.filter(step => !step.reducesHeadroom),
    ...steps.filter(step => step.reducesHeadroom),
  ];
}
