import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {getPlannedPartitionCount} from '../../../domain/recovery/plannedRuns';
import type {Suggestion} from '../../../domain/recovery/suggestions';
import type {Verdict} from '../../../domain/recovery/verdict';
import {getConsumersPerInstance} from '../../../domain/recovery/workload';
import {sumBy} from '../../../domain/sumBy';
import {describeRetentionCost} from '../../../presentation/cluster/retentionText';
import {
  formatCount,
  formatDuration,
  formatMessageRate,
  formatNumber,
  formatPercent,
} from '../../../presentation/formatting';
import {
  ASSIGNOR_LABELS,
  describeTopicChanges,
  formatConsumerCount,
} from '../../../presentation/recovery/planText';
import {describeSlowestMember} from '../../../presentation/recovery/slowMemberText';
import {formatVerdict} from '../../../presentation/recovery/verdictText';

type SuggestionText = {title: string; description: string};

function describeRetentionGain(base: Verdict, {expiry}: Verdict): string {
  if (expiry !== null) {
    return `buys ${formatDuration(expiry.deadlineSeconds - (base.expiry?.deadlineSeconds ?? 0))}`;
  }
  return base.expiry?.deadlineSeconds === 0 ? 'keeps what is left' : 'nothing expires';
}

function describeThrottle({plan, workload}: RecoveryEstimate, produceRate: number): SuggestionText {
  const baseRate = plan.produceRate ?? 0;
  const topicCount = workload.topics.length;
  const description =
    topicCount > 1
      ? `All ${formatCount(topicCount, 'topic')}`
      : `From ${formatMessageRate(baseRate)}`;
  if (produceRate === 0) {
    return {title: 'Pause the producers', description};
  }
  const title =
    topicCount > 1
      ? `Throttle producers by ${formatPercent(1 - produceRate / baseRate)}`
      : `Throttle to ${formatMessageRate(produceRate)}`;
  return {title, description};
}

function describeChange(base: RecoveryEstimate, {field, plan}: Suggestion): SuggestionText {
  const {workload} = base;
  const perInstance = getConsumersPerInstance(workload);
  const consumersText = formatConsumerCount(plan.consumerCount ?? 0, perInstance);
  const baseCount = base.plan.consumerCount ?? 0;
  const baseCountText =
    baseCount % perInstance === 0
      ? formatNumber(baseCount / perInstance)
      : formatCount(baseCount, 'consumer');
  const slowCount = workload.group.slowMembers.length;
  const replacementText =
    plan.replacesSlowConsumers && !base.plan.replacesSlowConsumers ? ', none of them slow' : '';
  switch (field) {
    case 'replacesSlowConsumers':
      return {
        title:
          slowCount === 1
            ? 'Replace the slow consumer'
            : `Replace ${formatNumber(slowCount)} slow consumers`,
        description: describeSlowestMember(workload) ?? '',
      };
    case 'consumerCount':
      return {
        title: `${baseCount === 0 ? 'Start' : 'Run'} ${consumersText}${replacementText}`,
        description: `From ${baseCountText}`,
      };
    case 'assignor':
      return {
        title: `${ASSIGNOR_LABELS[plan.assignor]} on ${consumersText}`,
        description: `From ${ASSIGNOR_LABELS[base.plan.assignor].toLowerCase()} on ${baseCountText} · rolling restart`,
      };
    case 'perConsumerRate':
      return {
        title: `Reach ${formatMessageRate(plan.perConsumerRate ?? 0)} each`,
        description: `From ${formatMessageRate(base.plan.perConsumerRate ?? 0)}`,
      };
    case 'produceRate':
      return describeThrottle(base, plan.produceRate ?? 0);
    case 'retentionLimits':
      return {
        title: 'Keep the data: raise retention',
        description: `${describeTopicChanges(workload, plan, field)} · ${describeRetentionCost(workload, plan)}`,
      };
    case 'partitionCounts': {
      const partitionCount = sumBy(workload.topics, topic => getPlannedPartitionCount(topic, plan));
      return {
        title: `Run ${consumersText} on ${formatCount(partitionCount, 'partition')}${replacementText}`,
        description: `Permanent · ${describeTopicChanges(workload, plan, field)}`,
      };
    }
  }
}

/** Describes `suggestion` as a change from the plan of `base`, followed by its result. */
export function describeSuggestion(base: RecoveryEstimate, suggestion: Suggestion): SuggestionText {
  const {title, description} = describeChange(base, suggestion);
  const result =
    suggestion.field === 'retentionLimits'
      ? describeRetentionGain(base.verdict, suggestion.verdict)
      : formatVerdict(suggestion.verdict).figure.toLowerCase();
  return {title, description: `${description} · ${result}`};
}
