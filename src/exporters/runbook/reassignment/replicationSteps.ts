import {isDecrease} from '../../../domain/decisions/changeDirection';
import type {ChangeState} from '../../../domain/decisions/changeStatus';
import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import {needsReplicationPlan} from '../../../domain/reassignment/goals';
import {getManagingResource} from '../../../domain/schemas';
import type {Topic, TopicResource} from '../../../domain/schemas';
import {describeChange} from '../../../presentation/decisions/changeText';
import {formatCount} from '../../../presentation/formatting';
import {describePlanFailure} from '../../../presentation/reassignment/failureText';
import {RPK} from '../../commands/rpkCommands';
import {buildParagraph, buildText, createCommandBlock, createRefusalBlocks} from '../blocks';
import {listManifestBlocks, listResourceChecks} from '../resourceBlocks';
import type {RichText, RunbookSource, RunbookStep, StepBlocks} from '../types';
import {
  createManualBlocks,
  describeReplicationPrerequisites,
  listReplicationChecks,
} from './manualReplication';
import {createPlanBlocks, listReplicationStates} from './moveSteps';
import {addOperatorBlocks} from './operatorBlocks';

type ReplicationState = ChangeState<'replicationFactor'>;

function formatTitle({change}: ReplicationState): RichText {
  const fromText = change.currentValue === null ? '' : ` from ${change.currentValue}`;
  return buildText`Change the replication factor of \`${change.entityName}\`${fromText} to ${change.proposedValue}`;
}

function createRedpandaBlocks(
  {change}: ReplicationState,
  topic: Topic,
  {data}: RunbookSource,
): StepBlocks {
  const describeCommand = createCommandBlock(
    RPK.buildDescribeTopic(topic.name),
    'rpk cluster partitions move-status',
  );
  const prerequisites = isDecrease(change)
    ? ''
    : describeReplicationPrerequisites(change, topic, data);
  return {
    checkBefore: [
      buildParagraph`Note \`REPLICAS\`, and expect no movement in progress. ${prerequisites}`,
      describeCommand,
    ],
    action: [
      buildParagraph`Redpanda chooses the brokers itself.${change.proposedValue % 2 === 0 ? ' It needs an odd factor, so expect it to refuse this one.' : ''}`,
      createCommandBlock(
        RPK.buildSetTopicConfig(topic.name, 'replication.factor', change.proposedValue),
      ),
    ],
    checkAfter: [
      buildParagraph`Expect \`REPLICAS ${change.proposedValue}\` once no movement is listed.`,
      describeCommand,
    ],
    rollback: [buildParagraph`Set \`replication.factor\` to its earlier value.`],
  };
}

function createOperatorBlocks(
  {change}: ReplicationState,
  topic: Topic,
  resource: TopicResource,
  {data, platform}: RunbookSource,
): StepBlocks {
  return {
    checkBefore: [
      buildParagraph`${describeReplicationPrerequisites(change, topic, data)}`,
      ...listResourceChecks(topic, platform),
    ],
    action: listManifestBlocks(resource, {kind: 'replicationFactor', value: change.proposedValue}),
    checkAfter: listReplicationChecks(change, topic),
    rollback: [buildParagraph`Restore the earlier value in the manifest.`],
  };
}

/** Returns the instructions for a change that no plan carries out. */
function createTopicBlocks(
  state: ReplicationState,
  topic: Topic,
  source: RunbookSource,
): StepBlocks {
  const {platform, plans, data} = source;
  const resource = getManagingResource(topic);
  const failure = plans.failures.get(topic.id);
  if (platform === 'confluentCloud') {
    return createRefusalBlocks('Confluent Cloud sets the replication factor itself.');
  }
  if (platform === 'redpanda') {
    return createRedpandaBlocks(state, topic, source);
  }
  if (resource !== null && !needsReplicationPlan(topic, platform)) {
    return createOperatorBlocks(state, topic, resource, source);
  }
  if (
    failure === undefined ||
    (failure.kind === 'notReady' && failure.problem.kind === 'incompletePlacement')
  ) {
    const blocks = createManualBlocks(state.change, topic, data);
    return addOperatorBlocks(
      blocks,
      [{topic, replicationFactor: state.change.proposedValue}],
      platform,
    );
  }
  const {title, reason, remedy} = describePlanFailure(failure);
  return createRefusalBlocks(`${title}. ${reason} ${remedy}`);
}

function createPlanStep(plan: AcceptedPlan, source: RunbookSource): RunbookStep {
  const states = listReplicationStates(plan.goal, source);
  const [firstState] = states;
  const items = states.map(
    ({change}) => buildText`\`${change.entityName}\`: ${describeChange(change)}.`,
  );
  const blocks = createPlanBlocks(plan, 'replication', source);
  const isSingle = firstState !== undefined && states.length === 1;
  return {
    title: isSingle
      ? formatTitle(firstState)
      : buildText`Change the replication factor of ${formatCount(states.length, 'topic')}`,
    changes: states,
    reducesHeadroom: states.every(({change}) => isDecrease(change)),
    runsPlan: true,
    ...blocks,
    action: isSingle ? blocks.action : [{kind: 'list', items}, ...blocks.action],
  };
}

/** Returns one step for all of `states` that share a plan, and one for each of the others. */
export function createReplicationSteps(
  states: readonly ReplicationState[],
  source: RunbookSource,
): RunbookStep[] {
  const {savedPlan, replicationPlan} = source.plans;

  function collectTopicIds(plan: AcceptedPlan | null): Set<string> {
    return new Set(
      plan && listReplicationStates(plan.goal, source).map(({change}) => change.entityId),
    );
  }

  const savedIds = collectTopicIds(savedPlan);
  const plannedIds = collectTopicIds(replicationPlan);
  const topicSteps = states.flatMap(state => {
    const topic = source.lookup.getTopic(state.change.entityId);
    return topic === undefined || savedIds.has(topic.id) || plannedIds.has(topic.id)
      ? []
      : {
          title: formatTitle(state),
          changes: [state],
          reducesHeadroom: isDecrease(state.change),
          ...createTopicBlocks(state, topic, source),
        };
  });
  return replicationPlan && states.some(({change}) => plannedIds.has(change.entityId))
    ? [createPlanStep(replicationPlan, source), ...topicSteps]
    : topicSteps;
}
