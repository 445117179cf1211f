import {getChangeState, hasField, isRunnable} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {listHeldChanges} from '../../domain/decisions/decisionStatus';
import {findCurrentProposal} from '../../domain/decisions/entityChanges';
import {findPlanState} from '../../domain/reassignment/planState';
import type {ChangeField, ConsumerGroup, Decision, Topic} from '../../domain/schemas';
import {createBrokerCountSteps} from './brokerCountStep';
import {createAssignorStep, createConsumerRateStep, createScalingStep} from './consumerSteps';
import {createCreationStep} from './creationStep';
import {createPartitionStep} from './partitionStep';
import {createProducerSteps} from './producerStep';
import {createMoveStep} from './reassignment/moveSteps';
import {createReplicationSteps} from './reassignment/replicationSteps';
import {createRetentionStep} from './retentionStep';
import {createSkipSteps} from './skipStep';
import type {RunbookSource, RunbookStep, StepBuilder} from './types';

export const STEP_ORDER_TEXT =
  'Longer retention and throttles come first, because they protect unread data. Partitions come before the consumers that need them. ' +
  'Replica copies follow, because they compete with consumers for bandwidth, but a planned replication change precedes the new partitions of its topic. Anything that adds load, removes capacity or deletes data comes last.';

type CreateStep<Field extends ChangeField, Row> = (
  state: ChangeState<Field>,
  entity: Row,
  source: RunbookSource,
) => RunbookStep;

function createTopicStepBuilder<Field extends ChangeField>(
  createStep: CreateStep<Field, Topic>,
): StepBuilder<Field> {
  return (states, source) =>
    states.flatMap(state => {
      const topic = source.lookup.getTopic(state.change.entityId);
      return topic ? [createStep(state, topic, source)] : [];
    });
}

function createGroupStepBuilder<Field extends ChangeField>(
  createStep: CreateStep<Field, ConsumerGroup>,
): StepBuilder<Field> {
  return (states, source) =>
    states.flatMap(state => {
      const group = source.lookup.getGroup(state.change.entityId);
      return group ? [createStep(state, group, source)] : [];
    });
}

/** In the order that `STEP_ORDER_TEXT` explains. */
const STEP_BUILDERS: {[Field in ChangeField]: StepBuilder<Field>} = {
  retentionHours: createTopicStepBuilder<'retentionHours'>(createRetentionStep),
  retentionBytes: createTopicStepBuilder<'retentionBytes'>(createRetentionStep),
  produceRate: createProducerSteps,
  brokerCount: createBrokerCountSteps,
  creation: createTopicStepBuilder(createCreationStep),
  partitions: createTopicStepBuilder(createPartitionStep),
  skip: createSkipSteps,
  assignor: createGroupStepBuilder(createAssignorStep),
  consumers: createGroupStepBuilder(createScalingStep),
  perConsumerRate: createGroupStepBuilder(createConsumerRateStep),
  reassignment: (states, source) => states.map(state => createMoveStep(state, source)),
  replicationFactor: createReplicationSteps,
};

function buildFieldSteps<Field extends ChangeField>(
  field: Field,
  states: readonly ChangeState[],
  source: RunbookSource,
): RunbookStep[] {
  const fieldStates = states.filter(state => hasField(state, field));
  return fieldStates.length === 0 ? [] : STEP_BUILDERS[field](fieldStates, source);
}

/** A partition that is added before its topic's replication plan runs would keep the old factor. */
function movePlansBeforePartitions(steps: RunbookStep[]): RunbookStep[] {
  const planSteps = steps.filter(step => step.runsPlan);
  const plannedIds = new Set(
    planSteps.flatMap(step => step.changes).map(({change}) => change.entityId),
  );
  const index = steps.findIndex(step =>
    step.changes.some(
      ({change}) => change.field === 'partitions' && plannedIds.has(change.entityId),
    ),
  );
  return index < 0
    ? steps
    : [
        ...steps.slice(0, index),
        ...planSteps,
        ...steps.slice(index).filter(step => !step.runsPlan),
      ];
}

/** Returns the steps of the runnable changes among `states`, in the order in which to run them. */
export function listSteps(states: readonly ChangeState[], source: RunbookSource): RunbookStep[] {
  const runnableStates = states.filter(isRunnable);
  const steps = (Object.keys(STEP_BUILDERS) as ChangeField[]).flatMap(field =>
    buildFieldSteps(field, runnableStates, source),
  );
  return movePlansBeforePartitions([
    ...steps.filter(step => !step.reducesHeadroom),
    ...steps.filter(step => step.reducesHeadroom),
  ]);
}

/** Returns the steps that the runbook has for the changes of `decision`. */
export function listDecisionSteps(decision: Decision, source: RunbookSource): RunbookStep[] {
  const {lookup} = source;
  const states = listHeldChanges(decision)
    .flatMap(change => findCurrentProposal(change, lookup) ?? [])
    .map(change => getChangeState(change, lookup))
    .filter(state => state.decision?.id === decision.id);
  // A replication change is part of the saved plan, or starts from its result.
  const planState = states.some(state => hasField(state, 'replicationFactor') && isRunnable(state))
    ? findPlanState(lookup)
    : null;
  return listSteps(states.concat(planState ?? []), source);
}
