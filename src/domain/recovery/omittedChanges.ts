import {isRunnable, listRecordStates} from '../decisions/changeStatus';
import type {DecisionLookup} from '../decisions/decisionLookup';
import {UNLIMITED_RETENTION} from '../schemas';
import type {Change} from '../schemas';
import type {RecoveryPlan} from './recoveryPlan';
import type {Workload} from './workload';

/** Returns `plan` itself when it sets the value of `change` already, or cannot set it. */
function addChange(plan: RecoveryPlan, change: Change, workload: Workload): RecoveryPlan {
  function fillField<Field extends keyof RecoveryPlan>(
    field: Field,
    value: RecoveryPlan[Field],
  ): RecoveryPlan {
    return plan[field] === workload.currentPlan[field] && plan[field] !== value
      ? {...plan, [field]: value}
      : plan;
  }

  function fillRetention(unit: 'hours' | 'bytes', value: number): RecoveryPlan {
    const current = workload.topics.find(({topic}) => topic?.id === change.entityId)?.retention;
    const planned = plan.retentionLimits.get(change.entityId) ?? current;
    if (planned === undefined || planned[unit] !== current?.[unit]) {
      return plan;
    }
    const limits = {...planned, [unit]: value === UNLIMITED_RETENTION ? null : value};
    return {...plan, retentionLimits: new Map(plan.retentionLimits).set(change.entityId, limits)};
  }

  function fillPartitions(count: number): RecoveryPlan {
    const isRead = workload.topics.some(({topic}) => topic?.id === change.entityId);
    return isRead && !plan.partitionCounts.has(change.entityId)
      ? {...plan, partitionCounts: new Map(plan.partitionCounts).set(change.entityId, count)}
      : plan;
  }

  switch (change.field) {
    case 'consumers':
      return fillField('consumerCount', change.proposedValue);
    case 'assignor':
    case 'perConsumerRate':
    case 'produceRate':
      return fillField(change.field, change.proposedValue);
    case 'partitions':
      return fillPartitions(change.proposedValue);
    case 'retentionHours':
      return fillRetention('hours', change.proposedValue);
    case 'retentionBytes':
      return fillRetention('bytes', change.proposedValue);
    default:
      return plan;
  }
}

/** Returns the accepted changes of the group and its topics that saving `plan` would withdraw. */
export function listOmittedChanges(
  plan: RecoveryPlan,
  workload: Workload,
  lookup: DecisionLookup,
): Change[] {
  return listRecordStates({entityType: 'group', entityId: workload.group.id}, lookup)
    .filter(isRunnable)
    .map(({change}) => change)
    .filter(change => addChange(plan, change, workload) !== plan);
}

/** Adds each of `changes` whose value `plan` leaves as it is now. */
export function addOmittedChanges(
  plan: RecoveryPlan,
  changes: readonly Change[],
  workload: Workload,
): RecoveryPlan {
  return changes.reduce((result, change) => addChange(result, change, workload), plan);
}
