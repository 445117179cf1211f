import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {openEntityEditor, useAppNavigation} from '../../../app/routes';
import {listChangeBlockers} from '../../../domain/decisions/changeBlockers';
import {findMovedKeyFraction} from '../../../domain/decisions/entityChanges';
import type {Finding} from '../../../domain/findings/findings';
import type {Change, Topic} from '../../../domain/schemas';
import {listLinkedTopics} from '../../../domain/workspace/subscriptions';
import {compareRecord, filterChangedRows} from '../../../presentation/comparison/compareRecord';
import {createFieldRow} from '../../../presentation/comparison/comparisonRows';
import type {ComparisonRow} from '../../../presentation/comparison/comparisonRows';
import {CHANGE_BLOCKER_DETAILS} from '../../../presentation/decisions/changeText';
import {formatDuration, formatPercent} from '../../../presentation/formatting';
import {RiskChange} from '../../../records/risk';
import type {WorkspaceQueries} from '../../../store/types';
import {PlateBanner} from '../../../ui/layout/Banner';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {RowContent} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {ValueChangeRow} from './ValueChangeRow';

const EFFECT_METRICS: ComparisonRow['metric'][] = ['drainTime', 'headroom', 'disk'];

type ChangesSectionProps = {
  title: string;
  changes: readonly Change[];
  /** The linked entity. Without it, the section lists only `changes`. */
  finding: Finding | undefined;
  queries: WorkspaceQueries;
  /** Effects describe the entity's present proposal, so set this only when `changes` match it. */
  showsEffects?: boolean;
};

function describeMovedKeys(change: Change): string | undefined {
  const fraction = findMovedKeyFraction(change);
  return fraction === null ? undefined : `Moves ${formatPercent(fraction)} of keys`;
}

function findAffectedTopic(finding: Finding, queries: WorkspaceQueries): Topic | null {
  return finding.entityType === 'topic'
    ? finding.topic
    : (listLinkedTopics(finding.group, queries)[0] ?? null);
}

export function ChangesSection({
  title,
  changes,
  finding,
  queries,
  showsEffects = false,
}: ChangesSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const assumptions = queries.getAssumptions();
  const comparison = useMemo(
    () => (showsEffects && finding ? compareRecord(finding, queries, assumptions) : null),
    [showsEffects, finding, queries, assumptions],
  );
  const effectRows = filterChangedRows(comparison?.rows ?? []).filter(row =>
    EFFECT_METRICS.includes(row.metric),
  );
  const topic = finding && findAffectedTopic(finding, queries);
  const blockers = topic ? listChangeBlockers(changes, topic) : [];
  const targetText = `Target ${formatDuration(assumptions.recoveryTargetMinutes * 60)}`;

  const openAction = finding && {
    label: `Open ${finding.entityType}`,
    onPress: () => openEntityEditor(navigation, finding.entityType, finding.id),
  };

  return (
    <Section title={title} action={openAction}>
      <Column gap="sm">
        <CardList>
          {changes.length === 0 && <CardNote text="No changes." />}
          {changes.map(change => (
            <ValueChangeRow
              key={change.field}
              row={createFieldRow(change.field, change.currentValue, change.proposedValue)}
              note={describeMovedKeys(change)}
            />
          ))}
          {effectRows.map(row => (
            <ValueChangeRow
              key={row.metric}
              row={row}
              note={row.metric === 'drainTime' ? targetText : undefined}
            />
          ))}
          {comparison && (
            <RowContent
              title="Risk"
              trailing={
                <RiskChange
                  currentScore={comparison.currentRisk.score}
                  proposedScore={comparison.proposedRisk.score}
                  hasAlerts={finding?.alerts.includes('needsData')}
                />
              }
            />
          )}
        </CardList>
        {blockers.map(blocker => (
          <PlateBanner
            key={blocker}
            tone="critical"
            title={CHANGE_BLOCKER_DETAILS[blocker].label}
            message="Left out of the runbook, even if accepted."
            plateId={CHANGE_BLOCKER_DETAILS[blocker].plateId}
          />
        ))}
      </Column>
    </Section>
  );
}
