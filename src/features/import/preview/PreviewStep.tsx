import {useState} from 'react';
import type {ReactNode} from 'react';
import {sumBy} from '../../../domain/sumBy';
import type {SpreadsheetOptions} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import {hasUnnamedGroup} from '../../../importers/plan/planImport';
import type {ImportOptions, ImportPlan} from '../../../importers/plan/types';
import {formatCount} from '../../../presentation/formatting';
import {Button} from '../../../ui/controls/Button';
import {Banner} from '../../../ui/layout/Banner';
import {Card} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {Screen} from '../../../ui/layout/Screen';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {hideToast} from '../../../ui/overlays/toast';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';
import {
  describeChanges,
  describeNewWorkspace,
  describeRemovals,
  formatAcceptedCounts,
} from '../importText';
import {SourceSummary} from '../SourceSummary';
import type {ImportSource} from '../useImportReader';
import {ColumnSection} from './ColumnSection';
import {ConflictQuestions} from './ConflictQuestions';
import {hasOpenNumberQuestion, NumberQuestions} from './NumberQuestions';
import {
  GroupIdField,
  IntervalField,
  MissingTopicsField,
  ModeField,
  OutcomeText,
} from './optionFields';
import {PartSections} from './PartSections';
import {PlanningNotice} from './PlanningNotice';
import {PlanNotices} from './PlanNotices';
import {PreviewTable} from './PreviewTable';
import {RemovalSheet} from './RemovalSheet';
import {useImportPlan} from './useImportPlan';
import type {PlanningStatus} from './usePlannedRequest';

type PreviewStepProps = {
  header: ReactNode;
  source: ImportSource;
  /** The import with the default options. */
  defaultRequest: ImportRequest;
  /** Not ready while `defaultRequest` predates a change of the column mapping. */
  remapStatus: PlanningStatus;
  isSaving: boolean;
  /** Saves that were refused because the workspace changed after their preview. */
  outdatedSaveCount: number;
  target: ImportTarget;
  onRemapColumns: (options: SpreadsheetOptions) => void;
  onCancelRemap: () => void;
  onSave: (request: ImportRequest) => void;
};

function getSubmitLabel(plan: ImportPlan, target: ImportTarget): string {
  if (!target.isIncident) {
    return `Import ${formatAcceptedCounts(plan)}`.trim();
  }
  const {topic, group} = plan.summaries;
  return topic.resultingCount > 0 && group.resultingCount > 0
    ? 'Estimate recovery'
    : 'Create workspace';
}

/** Includes the conflicting descriptions that the plan leaves out. */
function countRows({parsed, plan}: ImportRequest): number {
  const conflictOptions = (parsed.topicConflicts ?? []).flatMap(conflict => conflict.options);
  const topicRowCount = parsed.topics.length + sumBy(conflictOptions, ({topics}) => topics.length);
  return Math.max(
    topicRowCount + parsed.groups.length + parsed.rowErrors.length,
    plan.acceptedCount + plan.rowErrors.length,
  );
}

export function PreviewStep({
  header,
  source,
  defaultRequest,
  remapStatus,
  isSaving,
  outdatedSaveCount,
  target,
  onRemapColumns,
  onCancelRemap,
  onSave,
}: PreviewStepProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const {values, errors, updateValues, options, request, status, cancelPlanning} = useImportPlan(
    defaultRequest,
    target,
    outdatedSaveCount,
  );
  const [isRemovalListOpen, setIsRemovalListOpen] = useState(false);
  const {parsed, plan} = request;
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);
  const visibleErrors = blockedSubmitCount > 0 ? errors : {};
  const {acceptedCount} = plan;
  const openQuestion =
    parsed.table && hasOpenNumberQuestion(parsed.table)
      ? 'Choose what the number means'
      : plan.openQuestions[0];
  const hasRecordRows = plan.acceptedTopics.length + plan.acceptedGroups.length > 0;
  const removals = describeRemovals(plan);

  /** A running save, or the Retry button of a failed one, must not differ from the preview. */
  function guardChange<Change>(applyChange: (change: Change) => void): (change: Change) => void {
    return change => {
      if (!isSaving) {
        hideToast();
        applyChange(change);
      }
    };
  }

  const changeValues = guardChange(updateValues);
  const changeColumns = guardChange(onRemapColumns);
  const changeOptions = (patch: Partial<ImportOptions>): void =>
    changeValues({changedOptions: {...values.changedOptions, ...patch}});
  const sectionProps = {parsed, plan, options, onChangeOptions: changeOptions};
  const openRemovalList = (): void => setIsRemovalListOpen(true);

  function submitImport(): void {
    if ((errors.groupId ?? errors.interval) !== undefined) {
      setBlockedSubmitCount(count => count + 1);
    } else if (removals === null) {
      onSave(request);
    } else {
      requestConfirmation({
        title: removals.question,
        message: removals.details,
        actions: [
          {label: removals.confirmLabel, variant: 'danger', onPress: () => onSave(request)},
          {label: 'Show the full list', variant: 'neutral', onPress: openRemovalList},
        ],
      });
    }
  }

  const isRemapping = remapStatus.kind !== 'ready';
  const footer = (
    <>
      <PlanningNotice
        status={isRemapping ? remapStatus : status}
        onCancel={isRemapping ? onCancelRemap : cancelPlanning}
        onRetry={() => updateValues({})}
      />
      <Button
        label={openQuestion ?? getSubmitLabel(plan, target)}
        isDisabled={acceptedCount === 0 || openQuestion !== undefined || status.kind === 'failed'}
        isLoading={isSaving || isRemapping || status.kind === 'planning'}
        onPress={submitImport}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PreviewTable plan={plan} kind={parsed.kind} scrollResetKey={String(blockedSubmitCount)}>
        <Card>
          <SourceSummary
            fileName={source.fileName}
            kind={parsed.kind}
            detail={
              parsed.metrics
                ? formatCount(
                    sumBy(parsed.metrics.series, ({partCount}) => partCount),
                    'series',
                    'series',
                  )
                : formatCount(countRows(request), 'row')
            }
            acceptedCount={acceptedCount}
            acceptedLabel="ready"
            errorCount={plan.rowErrors.length}
          />
        </Card>
        {target.isNewWorkspace && acceptedCount > 0 && (
          <OutcomeText text={describeNewWorkspace(plan)} />
        )}
        {hasUnnamedGroup(parsed) && (
          <GroupIdField
            value={values.groupIdText}
            error={visibleErrors.groupId}
            onChangeText={groupIdText => changeValues({groupIdText})}
          />
        )}
        {(plan.needsInterval || values.intervalText !== '') && (
          <IntervalField
            value={values.intervalText}
            error={visibleErrors.interval}
            onChangeText={intervalText => changeValues({intervalText})}
          />
        )}
        {parsed.table && <NumberQuestions table={parsed.table} onChange={changeColumns} />}
        <ConflictQuestions {...sectionProps} />
        <PlanNotices plan={plan} parsed={parsed} hasOpenQuestion={openQuestion !== undefined} />
        {parsed.table && <ColumnSection table={parsed.table} onChange={changeColumns} />}
        <PartSections {...sectionProps} />
        {!target.isNewWorkspace && plan.missingTopicNames.length > 0 && (
          <MissingTopicsField
            names={plan.missingTopicNames}
            isChecked={options.createsMissingTopics}
            onChange={createsMissingTopics => changeOptions({createsMissingTopics})}
          />
        )}
        {!target.isNewWorkspace && hasRecordRows && (
          <Column gap="sm">
            {!target.isIncident && (
              <ModeField value={options.mode} onChange={mode => changeOptions({mode})} />
            )}
            <OutcomeText text={describeChanges(plan, request.options.mode, parsed.kind)} />
            {removals && (
              <Banner
                tone="critical"
                title={removals.summary}
                action={{
                  label: 'List',
                  accessibilityLabel: 'List what Replace removes',
                  onPress: openRemovalList,
                }}
              />
            )}
          </Column>
        )}
      </PreviewTable>
      {isRemovalListOpen && (
        <RemovalSheet plan={plan} onClose={() => setIsRemovalListOpen(false)} />
      )}
    </Screen>
  );
}
