import {useState} from 'react';
import type {ReactNode} from 'react';
import type {SpreadsheetOptions} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import {hasUnnamedGroup} from '../../../importers/plan/planImport';
import type {ImportPlan} from '../../../importers/plan/types';
import {formatCount} from '../../../presentation/formatting';
import {Button} from '../../../ui/controls/Button';
import {Card} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {Screen} from '../../../ui/layout/Screen';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';
import {
  describeChanges,
  describeDeletions,
  describeNewWorkspace,
  formatAcceptedCounts,
  formatDeletedCounts,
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
import {PlanNotices} from './PlanNotices';
import {PreviewTable} from './PreviewTable';
import {useImportPlan} from './useImportPlan';

type PreviewStepProps = {
  header: ReactNode;
  source: ImportSource;
  /** The import with the default options. */
  defaultRequest: ImportRequest;
  /** True during a save, and while `defaultRequest` predates a change of the column mapping. */
  isBusy: boolean;
  target: ImportTarget;
  onRemapColumns: (options: SpreadsheetOptions) => void;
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

export function PreviewStep({
  header,
  source,
  defaultRequest,
  isBusy,
  target,
  onRemapColumns,
  onSave,
}: PreviewStepProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const {values, errors, updateValues, options, updateOptions, request, isPlanning} = useImportPlan(
    defaultRequest,
    target,
  );
  const {parsed, plan} = request;
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);
  const visibleErrors = blockedSubmitCount > 0 ? errors : {};
  const {acceptedCount} = plan;
  const openQuestion =
    parsed.table && hasOpenNumberQuestion(parsed.table)
      ? 'Choose what the number means'
      : plan.openQuestions[0];
  const sectionProps = {parsed, plan, options, onChangeOptions: updateOptions};
  const hasRecordRows = plan.acceptedTopics.length + plan.acceptedGroups.length > 0;

  function submitImport(): void {
    const deletedCounts = formatDeletedCounts(plan);
    if ((errors.groupId ?? errors.interval) !== undefined) {
      setBlockedSubmitCount(count => count + 1);
    } else if (deletedCounts === '') {
      onSave(request);
    } else {
      requestConfirmation({
        title: `Delete ${deletedCounts}?`,
        message: describeDeletions(plan),
        actions: [{label: 'Delete and import', variant: 'danger', onPress: () => onSave(request)}],
      });
    }
  }

  const footer = (
    <Button
      label={openQuestion ?? getSubmitLabel(plan, target)}
      isDisabled={acceptedCount === 0 || openQuestion !== undefined}
      isLoading={isBusy || isPlanning}
      onPress={submitImport}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <PreviewTable plan={plan} kind={parsed.kind} scrollResetKey={String(blockedSubmitCount)}>
        <Card>
          <SourceSummary
            fileName={source.fileName}
            kind={parsed.kind}
            detail={formatCount(acceptedCount + plan.rowErrors.length, 'row')}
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
            onChangeText={groupIdText => updateValues({groupIdText})}
          />
        )}
        {(plan.needsInterval || values.intervalText !== '') && (
          <IntervalField
            value={values.intervalText}
            error={visibleErrors.interval}
            onChangeText={intervalText => updateValues({intervalText})}
          />
        )}
        {parsed.table && <NumberQuestions table={parsed.table} onChange={onRemapColumns} />}
        <ConflictQuestions {...sectionProps} />
        <PlanNotices plan={plan} parsed={parsed} hasOpenQuestion={openQuestion !== undefined} />
        {parsed.table && <ColumnSection table={parsed.table} onChange={onRemapColumns} />}
        <PartSections {...sectionProps} />
        {!target.isNewWorkspace && plan.missingTopicNames.length > 0 && (
          <MissingTopicsField
            names={plan.missingTopicNames}
            isChecked={options.createsMissingTopics}
            onChange={createsMissingTopics => updateOptions({createsMissingTopics})}
          />
        )}
        {!target.isNewWorkspace && hasRecordRows && (
          <Column gap="sm">
            {!target.isIncident && (
              <ModeField value={options.mode} onChange={mode => updateOptions({mode})} />
            )}
            <OutcomeText text={describeChanges(plan, options.mode, parsed.kind)} />
          </Column>
        )}
      </PreviewTable>
    </Screen>
  );
}
