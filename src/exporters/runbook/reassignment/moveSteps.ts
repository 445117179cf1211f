import {getHighestFactor} from '../../../domain/cluster/health';
import {getChangeState, hasField, isRunnable} from '../../../domain/decisions/changeStatus';
import type {ChangeState} from '../../../domain/decisions/changeStatus';
import {listEntityChanges} from '../../../domain/decisions/entityChanges';
import type {AcceptedPlan} from '../../../domain/reassignment/acceptedPlans';
import {isReorderOnly} from '../../../domain/reassignment/planFigures';
import {findConflictingPlatform} from '../../../domain/reassignment/proposal';
import {createCluster} from '../../../domain/schemas';
import type {ReassignmentGoal, Topic} from '../../../domain/schemas';
import {compareCodeUnits} from '../../../domain/text';
import {formatPlanTitle} from '../../../presentation/reassignment/goalText';
import {PLATFORM_CONFLICT_TEXTS} from '../../../presentation/reassignment/statusText';
import {buildParagraph, buildText, createRefusalBlocks, joinNames} from '../blocks';
import type {RunbookBlock, RunbookSource, RunbookStep, StepBlocks} from '../types';
import {listRunbookBatches} from './batchFiles';
import {createKafkaMoveBlocks} from './kafkaMoves';
import {createLeaderReorderBlocks} from './leaderReorder';
import {addOperatorBlocks} from './operatorBlocks';
import {createRedpandaMoveBlocks} from './redpandaMoves';

/** Names the topics that lose replicas, unless `min.insync.replicas` is known to allow a failure. */
function listMinInSyncChecks(
  movedTopics: readonly {topic: Topic; replicationFactor: number | undefined}[],
): RunbookBlock[] {
  const names = movedTopics
    .filter(
      ({topic, replicationFactor}) =>
        replicationFactor !== undefined &&
        replicationFactor < (getHighestFactor(topic) ?? 0) &&
        replicationFactor <= (topic.minInSyncReplicas ?? Infinity),
    )
    .map(({topic}) => topic.name);
  return names.length === 0
    ? []
    : [
        buildParagraph`Check \`min.insync.replicas\` of ${joinNames(names)}: unless it is below the new replication factor, losing one broker stops writes with \`acks=all\`.`,
      ];
}

/** Returns the instructions that run `accepted` on the workspace's platform. */
export function createPlanBlocks(
  accepted: AcceptedPlan,
  filePrefix: string,
  {data, lookup, platform}: RunbookSource,
): StepBlocks {
  const batches = listRunbookBatches(accepted, filePrefix, lookup.getCluster() ?? createCluster());
  if (platform === 'redpanda') {
    return createRedpandaMoveBlocks(accepted, batches);
  }
  if (isReorderOnly(accepted.plan)) {
    return createLeaderReorderBlocks(batches);
  }
  const movedNames = new Set(accepted.plan.batches.flatMap(moves => moves.map(({topic}) => topic)));
  const factors = new Map(
    accepted.goal.replicationChanges.map(change => [change.topicId, change.replicationFactor]),
  );
  const movedTopics = data.topics
    .filter(({name}) => movedNames.has(name))
    .sort((left, right) => compareCodeUnits(left.name, right.name))
    .map(topic => ({topic, replicationFactor: factors.get(topic.id)}));
  const blocks = createKafkaMoveBlocks(accepted, batches, platform);
  const checkBefore = [...blocks.checkBefore, ...listMinInSyncChecks(movedTopics)];
  return addOperatorBlocks({...blocks, checkBefore}, movedTopics, platform);
}

/** Returns the accepted changes that `goal` carries out. */
export function listReplicationStates(
  {replicationChanges}: ReassignmentGoal,
  {lookup}: RunbookSource,
): ChangeState<'replicationFactor'>[] {
  return replicationChanges.flatMap(({topicId, replicationFactor}) =>
    listEntityChanges({entityType: 'topic', entityId: topicId}, lookup)
      .map(change => getChangeState(change, lookup))
      .filter(state => hasField(state, 'replicationFactor'))
      .filter(state => isRunnable(state) && state.change.proposedValue === replicationFactor),
  );
}

function createSavedPlanBlocks(source: RunbookSource): StepBlocks {
  const {savedPlan} = source.plans;
  if (savedPlan === null) {
    return createRefusalBlocks('The saved batches cannot be read. Plan again.');
  }
  const conflict = findConflictingPlatform(savedPlan.goal, source.platform);
  return conflict === null
    ? createPlanBlocks(savedPlan, 'move', source)
    : createRefusalBlocks(PLATFORM_CONFLICT_TEXTS[conflict]);
}

/** Returns the step of the saved plan, whose change is `state`. */
export function createMoveStep(
  state: ChangeState<'reassignment'>,
  source: RunbookSource,
): RunbookStep {
  const summary = state.change.proposedValue;
  return {
    title: buildText`${formatPlanTitle(summary)}`,
    changes: [state, ...listReplicationStates(summary.goal, source)],
    // The plan for other replication changes starts from its result, so it must stay before that.
    reducesHeadroom: false,
    runsPlan: true,
    ...createSavedPlanBlocks(source),
  };
}
