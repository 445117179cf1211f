import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {calculateGroupRisk} from '../../domain/findings/risk';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {createWorkload} from '../../domain/recovery/workload';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {getTargetTone} from '../../presentation/recovery/chartSeries';
import {useServices} from '../../services/ServicesContext';
import type {WorkspaceQueries} from '../../store/types';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {PlateBanner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {SPACING} from '../../ui/theme';
import {createControlScales} from './controlScales';
import {DrainChart} from './DrainChart';
import {DrainFigures} from './DrainFigures';
import {EstimateDetailList} from './EstimateDetailList';
import {buildIncidentSummary} from './incidentSummary';
import {listWarnings} from './notices';
import {createPartitionNotice} from './partitionNotice';
import {PlanActions} from './PlanActions';
import type {TypedEntry} from './PlanControl';
import {PlanControls} from './PlanControls';
import {RateRow} from './RateRow';
import {RecoveryHeader} from './RecoveryHeader';
import {SuggestionList} from './SuggestionList';
import {useEstimate} from './useEstimate';
import {usePinnedLayout} from './usePinnedLayout';
import type {PlanDrafts} from './usePlanDrafts';
import {useScrollAnchor} from './useScrollAnchor';
import {createVerdict, selectVerdictRemark} from './verdict';
import {VerdictBar} from './VerdictBar';

type RecoveryPlannerProps = {
  group: ConsumerGroup;
  topic: Topic;
  lag: number;
  currentPlan: RecoveryPlan;
  plan: RecoveryPlan;
  drafts: PlanDrafts;
  queries: WorkspaceQueries;
  onOpenPicker: () => void;
};

export function RecoveryPlanner({
  group,
  topic,
  lag,
  currentPlan,
  plan,
  drafts,
  queries,
  onOpenPicker,
}: RecoveryPlannerProps): ReactNode {
  const {clock, shareService} = useServices();
  const {cardWidth, isChartPinned, showsRates, showsVerdict, onBodyLayout} = usePinnedLayout();
  const scrollAnchor = useScrollAnchor();
  const [typedEntry, setTypedEntry] = useState<TypedEntry | null>(null);

  const assumptions = queries.getAssumptions();
  const {recoveryTargetMinutes, maxPartitionsPerTopic} = assumptions;
  const workload = useMemo(() => createWorkload(group, topic, lag), [group, topic, lag]);
  const currentEstimate = useEstimate(workload, currentPlan);
  const estimate = useEstimate(workload, plan);
  const result = {estimate, currentEstimate, recoveryTargetMinutes};
  const verdict = createVerdict(estimate, recoveryTargetMinutes);
  const remark = selectVerdictRemark(estimate);
  const warnings = listWarnings(estimate, group).filter(
    ({title}) => title !== remark?.notice.title,
  );
  const otherGroupIds = useMemo(
    () =>
      queries
        .listTopicGroups(topic.id)
        .flatMap(other => (other.id === group.id ? [] : other.groupId)),
    [queries, topic.id, group.id],
  );

  // Suggestions and slider ranges keep the estimate from the start of a drag until its end.
  const [dragStartEstimate, setDragStartEstimate] = useState<RecoveryEstimate | null>(null);
  const settledEstimate = dragStartEstimate ?? estimate;
  const suggestionEstimate = useDeferredValue(settledEstimate);
  const scales = useMemo(
    () => createControlScales(currentEstimate.plan, settledEstimate.plan, maxPartitionsPerTopic),
    [currentEstimate, settledEstimate, maxPartitionsPerTopic],
  );

  const {runAction: shareSummary} = useAsyncAction('Could not share the summary', () =>
    shareService.shareText(buildIncidentSummary({...result, group, now: clock.getCurrentTime()})),
  );

  function changePlan(changedPlan: RecoveryPlan, isDragging = false): void {
    scrollAnchor.setAnchor();
    setTypedEntry(null);
    setDragStartEstimate(isDragging ? settledEstimate : null);
    drafts.setDraft(group, topic, changedPlan);
  }

  const applySuggestion = useStableCallback((suggestedPlan: RecoveryPlan) => {
    changePlan(suggestedPlan);
    scrollAnchor.clearAnchor();
  });
  const showControls = useStableCallback(scrollAnchor.scrollPastLeadingContent);

  const chart = <DrainChart {...result} width={cardWidth} />;
  const partitionNotice = createPartitionNotice(topic, plan.partitionCount, otherGroupIds);
  const hasUnsavedEdits = drafts.hasUnsavedEdits(group, topic);

  return (
    <Screen
      header={
        <RecoveryHeader
          group={group}
          risk={calculateGroupRisk(estimate, group.owner, assumptions)}
          onOpenPicker={onOpenPicker}
        />
      }
      footer={
        <PlanActions
          recordId={group.id}
          topic={topic}
          plan={plan}
          otherGroupIds={otherGroupIds}
          hasUnsavedEdits={hasUnsavedEdits}
          isDisabled={typedEntry?.error !== undefined}
          onSaved={savedPlan => drafts.clearSavedEdits(group, savedPlan)}
        />
      }
    >
      <Column isFlexible onLayout={onBodyLayout}>
        <View style={styles.pinnedResult}>
          <Card>
            <DrainFigures
              estimate={estimate}
              tone={getTargetTone(estimate, recoveryTargetMinutes)}
              width={cardWidth}
            />
            {isChartPinned && chart}
            {showsRates && <RateRow plan={plan} width={cardWidth} />}
            {showsVerdict && (
              <VerdictBar
                verdict={verdict}
                remark={remark}
                group={group}
                width={cardWidth}
                onShare={shareSummary}
              />
            )}
          </Card>
        </View>
        <ScrollContent {...scrollAnchor.scrollProps} contentContainerStyle={styles.scrollContent}>
          <Column gap="sm" onLayout={scrollAnchor.onLeadingLayout}>
            {warnings.map(warning => (
              <PlateBanner key={`${warning.plateId}-${warning.tone}`} {...warning} />
            ))}
            <SuggestionList
              estimate={suggestionEstimate}
              assumptions={assumptions}
              onApply={applySuggestion}
              onShowControls={showControls}
            />
          </Column>
          <PlanControls
            plan={plan}
            currentPlan={currentPlan}
            scales={scales}
            hasUnsavedEdits={hasUnsavedEdits}
            onChange={changePlan}
            typedEntry={typedEntry}
            onTypedEntryChange={setTypedEntry}
          />
          {partitionNotice && <PlateBanner {...partitionNotice} />}
          {!isChartPinned && <Card style={styles.chartCard}>{chart}</Card>}
          <EstimateDetailList estimate={estimate} group={group} topic={topic} />
        </ScrollContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedResult: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  scrollContent: {paddingTop: 0, gap: SPACING.sm},
  chartCard: {paddingTop: SPACING.md},
});
