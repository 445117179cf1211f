import Check from 'lucide-react-native/icons/check';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {memo, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {isOverTarget} from '../../../domain/recovery/drainFormula';
import {estimateRecovery} from '../../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../../domain/recovery/estimateRecovery';
import {listChangedFields} from '../../../domain/recovery/recoveryPlan';
import type {PlanField} from '../../../domain/recovery/recoveryPlan';
import type {Suggestion} from '../../../domain/recovery/suggestions';
import {isGreenVerdict} from '../../../domain/recovery/verdict';
import {removeIncidentTarget} from '../../../domain/recovery/workload';
import {attachUnits} from '../../../domain/text';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {Icon} from '../../../ui/controls/Icon';
import type {IconComponent} from '../../../ui/controls/Icon';
import {Touchable} from '../../../ui/controls/Touchable';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {RowContent} from '../../../ui/layout/ListRow';
import {PlanNoticeList} from '../PlanNoticeList';
import {TargetRow} from '../progress/TargetRow';
import type {RecoverySession} from '../useRecoverySession';
import {NextStepRow} from './NextStepRow';
import {findStartStep, listNextSteps} from './nextSteps';
import type {NextStep} from './nextSteps';
import {RowAction} from './RowAction';
import {offersSkip, SkipRow} from './SkipRow';
import {describeSuggestion} from './suggestionText';
import {useSuggestions} from './useSuggestions';

const FIELD_ICONS: Record<PlanField, IconComponent> = {
  replacesSlowConsumers: RefreshCw,
  consumerCount: ENTITY_ICONS.group,
  assignor: Shuffle,
  perConsumerRate: Gauge,
  produceRate: Funnel,
  retentionLimits: Hourglass,
  partitionCounts: ENTITY_ICONS.topic,
};

const SCALING_FIELDS: readonly PlanField[] = [
  'replacesSlowConsumers',
  'consumerCount',
  'assignor',
  'partitionCounts',
];

const FALLBACK_STEP: NextStep = {
  title: 'Try other values',
  description: 'There is no fix to suggest',
  action: {kind: 'enterValues'},
};

/** Fixes build on a plan that is late when the segment opens, and otherwise on the current state. */
function useBaseEstimate({workload, currentEstimate, estimate}: RecoverySession): RecoveryEstimate {
  const {isPlan, drain, targetSeconds} = estimate.verdict;
  const [latePlan] = useState(isPlan && isOverTarget(drain, targetSeconds) ? estimate.plan : null);
  const [initialWorkload] = useState(workload);
  // New data outdates the values in that plan.
  const basePlan = workload === initialWorkload ? latePlan : null;
  return useMemo(
    () => (basePlan ? estimateRecovery(workload, basePlan) : currentEstimate),
    [basePlan, workload, currentEstimate],
  );
}

/** No plan can meet a target that has passed, so fixes then aim for that of the assumptions. */
function replacePassedTarget(estimate: RecoveryEstimate): RecoveryEstimate {
  const {workload, plan} = estimate;
  return workload.targetSeconds > 0
    ? estimate
    : estimateRecovery(removeIncidentTarget(workload), plan);
}

type FixesSegmentProps = {session: RecoverySession; onEnterValues: () => void};

function UnmemoizedFixesSegment({session, onEnterValues}: FixesSegmentProps): ReactNode {
  const {workload, currentEstimate, estimate, queries, changePlan} = session;
  const base = useBaseEstimate(session);
  const {maxPartitionsPerTopic} = queries.getAssumptions();
  const searchBase = useMemo(() => replacePassedTarget(base), [base]);
  const suggestions = useSuggestions(searchBase, maxPartitionsPerTopic);
  const startStep = findStartStep(currentEstimate);
  const steps = listNextSteps(currentEstimate, useCurrentTime());
  const isLate =
    base.verdict.state.kind === 'neverDrains' || base.verdict.state.kind === 'missesTarget';
  const cannotScale =
    isLate &&
    base.missingInputs.length === 0 &&
    base.plan.perConsumerRate !== null &&
    suggestions?.every(({field}) => !SCALING_FIELDS.includes(field));

  function renderStep(step: NextStep): ReactNode {
    return (
      <NextStepRow
        key={step.title}
        step={step}
        group={workload.group}
        onEnterValues={onEnterValues}
      />
    );
  }

  function renderSuggestion(suggestion: Suggestion): ReactNode {
    const {title, description} = describeSuggestion(base, suggestion);
    const isApplied = listChangedFields(suggestion.plan, estimate.plan).length === 0;
    return (
      <Touchable
        key={suggestion.field}
        role="checkbox"
        aria-label={title}
        accessibilityHint={description}
        aria-checked={isApplied}
        onPress={() => changePlan(isApplied ? base.plan : suggestion.plan)}
      >
        <RowContent
          icon={FIELD_ICONS[suggestion.field]}
          title={title}
          description={attachUnits(description)}
          trailing={isApplied ? <Icon icon={Check} color="accent" /> : <RowAction label="Try" />}
        />
      </Touchable>
    );
  }

  const rows = [
    workload.targetAt && workload.targetSeconds <= 0 && (
      <TargetRow key="target" recordId={workload.group.id} targetAt={workload.targetAt} />
    ),
    startStep && renderStep(startStep),
    ...(suggestions?.map(renderSuggestion) ?? [
      <CardNote key="searching" text="Looking for fixes…" />,
    ]),
    cannotScale && (
      <RowContent
        key="cannotScale"
        icon={ENTITY_ICONS.group}
        color="muted"
        title="No consumer count is enough"
        description="One partition needs more than one consumer can read"
      />
    ),
    isLate &&
      base.plan.perConsumerRate === null &&
      renderStep({
        title: 'Enter the consumers and their rate',
        description: 'A plan needs them',
        action: {kind: 'enterValues'},
      }),
    suggestions?.length === 0 && isGreenVerdict(base.verdict) && (
      <CardNote key="nothingToFix" text="Nothing to fix. Try other values under Adjust." />
    ),
    ...steps.map(renderStep),
    offersSkip(currentEstimate) && <SkipRow key="skip" session={session} />,
  ];

  return (
    <>
      <CardList>{rows.some(Boolean) ? rows : renderStep(FALLBACK_STEP)}</CardList>
      <PlanNoticeList session={session} />
    </>
  );
}

export const FixesSegment = memo(UnmemoizedFixesSegment);
