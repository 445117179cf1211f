import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GroupFinding} from '../../domain/findings/findings';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import {isGreenVerdict} from '../../domain/recovery/verdict';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {useServices} from '../../services/ServicesContext';
import type {WorkspaceQueries} from '../../store/types';
import {Button} from '../../ui/controls/Button';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {CaptionText} from '../../ui/controls/Text';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {Column} from '../../ui/layout/flex';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {SPACING} from '../../ui/theme';
import {AdjustSegment} from './adjust/AdjustSegment';
import {MissingValuesSegment} from './adjust/MissingValuesSegment';
import {useMissingValuesForm} from './adjust/useMissingValuesForm';
import {ConsumersSegment} from './consumers/ConsumersSegment';
import {describeEstimateBasis} from './estimateText';
import {FixesSegment} from './fixes/FixesSegment';
import {buildIncidentSummary} from './incidentSummary';
import {PlanActions} from './PlanActions';
import {ProgressActions} from './progress/ProgressActions';
import {ProgressCard, ProgressChartCard} from './progress/ProgressCard';
import {ProgressSegment} from './progress/ProgressSegment';
import {useIncidentRecords} from './progress/useIncidentRecords';
import {RecoveryHeader} from './RecoveryHeader';
import {ResultCard} from './result/ResultCard';
import {ResultChart} from './result/ResultChart';
import {TrafficCard} from './TrafficCard';
import {usePinnedLayout} from './usePinnedLayout';
import type {PlanDrafts} from './usePlanDrafts';
import {useRecoverySession} from './useRecoverySession';

const SEGMENTS = [
  {value: 'fixes', label: 'Fixes'},
  {value: 'adjust', label: 'Adjust'},
  {value: 'consumers', label: 'Consumers'},
  {value: 'progress', label: 'Progress'},
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

type RecoveryPlannerProps = {
  finding: GroupFinding;
  drafts: PlanDrafts;
  queries: WorkspaceQueries;
  onOpenPicker: () => void;
};

function getDefaultSegment({verdict, workload}: RecoveryEstimate): Segment {
  const forecast = verdict.targetAt === undefined ? null : workload.group.incident?.forecast;
  const isMeasuredSincePlan = forecast && forecast.startedAt !== verdict.startedAt;
  if (isMeasuredSincePlan && isGreenVerdict(verdict)) {
    return 'progress';
  }
  return isGreenVerdict(verdict) || verdict.state.kind === 'needsData' ? 'adjust' : 'fixes';
}

export function RecoveryPlanner({
  finding,
  drafts,
  queries,
  onOpenPicker,
}: RecoveryPlannerProps): ReactNode {
  const {group} = finding;
  const {clock, shareService} = useServices();
  const requestConfirmation = useConfirmation();
  const layout = usePinnedLayout();
  const session = useRecoverySession(group, queries, drafts);
  const records = useIncidentRecords(group.id);
  const missingValues = useMissingValuesForm(session.workload);
  const [hasInvalidEntry, setHasInvalidEntry] = useState(false);
  const [selectedSegment, setSelectedSegment] = useState<Segment | null>(null);
  const segment = selectedSegment ?? getDefaultSegment(session.currentEstimate);
  const asksForValues = segment === 'adjust' && missingValues.fields.length > 0;
  const sharesFromFooter = segment !== 'adjust' && segment !== 'progress' && !session.isUnsaved;
  const progressProps = {
    currentEstimate: session.currentEstimate,
    history: records.history,
    layout,
  };

  const {runAction: shareSummary} = useAsyncAction('Could not share the summary', () =>
    shareService.shareText(buildIncidentSummary(session, clock.getCurrentTime(), records.history)),
  );

  const openAdjustSegment = useStableCallback(() => setSelectedSegment('adjust'));
  const clearSavedEdits = useStableCallback((savedPlan: RecoveryPlan) =>
    drafts.clearSavedEdits(group.id, savedPlan),
  );

  const discardMessage = `The values that you typed for ${group.groupId} have not been saved.`;
  useDiscardConfirmation(missingValues.isDirty, discardMessage);

  function confirmGroupChange(): void {
    requestConfirmation({
      title: 'Choose another group?',
      message: discardMessage,
      actions: [{label: 'Choose another group', variant: 'danger', onPress: onOpenPicker}],
      cancelLabel: 'Keep editing',
    });
  }

  function renderSegment(): ReactNode {
    switch (segment) {
      case 'fixes':
        return <FixesSegment session={session} onEnterValues={openAdjustSegment} />;
      case 'adjust':
        return asksForValues ? (
          <MissingValuesSegment workload={session.workload} missingValues={missingValues} />
        ) : (
          <AdjustSegment session={session} onErrorChange={setHasInvalidEntry} />
        );
      case 'consumers':
        return <ConsumersSegment session={session} />;
      case 'progress':
        return <ProgressSegment group={group} records={records} queries={queries} />;
    }
  }

  function renderFooter(): ReactNode {
    if (segment === 'progress') {
      return <ProgressActions group={group} records={records} queries={queries} />;
    }
    return asksForValues && missingValues.isTypable ? (
      <Button
        label="Save and estimate"
        isLoading={missingValues.isPending}
        onPress={missingValues.submitForm}
      />
    ) : (
      <PlanActions
        session={session}
        isDisabled={hasInvalidEntry}
        onShare={sharesFromFooter ? shareSummary : undefined}
        onSaved={clearSavedEdits}
      />
    );
  }

  return (
    <Screen
      header={
        <RecoveryHeader
          finding={finding}
          onOpenPicker={missingValues.isDirty ? confirmGroupChange : onOpenPicker}
          onShare={sharesFromFooter ? undefined : shareSummary}
        />
      }
      footer={renderFooter()}
    >
      <Column isFlexible onLayout={layout.onBodyLayout}>
        <View style={styles.pinnedResult}>
          {segment === 'progress' ? (
            <ProgressCard {...progressProps} />
          ) : (
            <ResultCard session={session} layout={layout} />
          )}
        </View>
        <ScrollContent contentContainerStyle={styles.scrollContent}>
          <SegmentedControl
            label="View"
            options={SEGMENTS}
            value={segment}
            onChange={setSelectedSegment}
          />
          {!layout.isChartPinned && segment === 'progress' && (
            <ProgressChartCard {...progressProps} />
          )}
          {renderSegment()}
          {!layout.isChartPinned && segment !== 'progress' && (
            <ResultChart session={session} width={layout.cardWidth} isStandalone />
          )}
          <TrafficCard session={session} />
          <CaptionText align="center">
            {describeEstimateBasis(session.estimate)} {SHORT_DISCLAIMER}
          </CaptionText>
        </ScrollContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedResult: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  scrollContent: {paddingTop: 0, gap: SPACING.sm},
});
