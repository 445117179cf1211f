import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {openEntityEditor, useAppNavigation} from '../../../app/routes';
import {
  createAcceptedLookup,
  getChangeState,
  listDecisionStates,
} from '../../../domain/decisions/changeStatus';
import type {ChangeState} from '../../../domain/decisions/changeStatus';
import {listHeldChanges} from '../../../domain/decisions/decisionStatus';
import type {Decision} from '../../../domain/schemas';
import {compareRecord, filterChangedRows} from '../../../presentation/comparison/compareRecord';
import {createChangeRow} from '../../../presentation/comparison/comparisonRows';
import type {ComparisonRow} from '../../../presentation/comparison/comparisonRows';
import {formatDateTime} from '../../../presentation/dateFormatting';
import {describeChangeEffect} from '../../../presentation/decisions/changeText';
import {describeStatusDetail, getStatusText} from '../../../presentation/decisions/decisionText';
import {formatCount} from '../../../presentation/formatting';
import {formatTarget} from '../../../presentation/recovery/timeText';
import {
  ExclusionBanners,
  findStreamsRole,
  ProposedAlerts,
  StreamsBanner,
} from '../../../records/changeNotices';
import {RiskChange} from '../../../records/risk';
import {StatusBadge} from '../../../records/StatusBadge';
import {useServices} from '../../../services/ServicesContext';
import type {WorkspaceQueries} from '../../../store/types';
import {MutedText} from '../../../ui/controls/Text';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {RowContent} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import {listGroupEffects} from './groupEffects';
import {ValueChangeRow} from './ValueChangeRow';

const EFFECT_METRICS: ComparisonRow['metric'][] = ['drainTime', 'headroom', 'disk'];
const MAX_GROUP_ROW_COUNT = 5;

type ChangesSectionProps = {
  title: string;
  /** Saved or not. */
  decision: Decision;
  queries: WorkspaceQueries;
};

/** Shows the status only where it differs from the disposition of `decision`. */
function ChangeRow({state, decision}: {state: ChangeState; decision: Decision}): ReactNode {
  const now = useServices().clock.getCurrentTime();
  const {change, status} = state;
  const notes = [
    change.entityId !== decision.entityId && change.entityName,
    describeChangeEffect(change),
  ];
  const showsStatus = status !== decision.disposition && status !== 'excluded';
  return (
    <>
      <ValueChangeRow
        row={createChangeRow(change)}
        note={notes.filter(Boolean).join(' · ') || undefined}
      />
      {showsStatus && (
        <Row gap="sm" isWrapping style={styles.status}>
          <StatusBadge status={status} {...getStatusText(state)} />
          <MutedText style={styles.statusDetail}>
            {describeStatusDetail(state, timestamp => formatDateTime(timestamp, now))}
          </MutedText>
        </Row>
      )}
    </>
  );
}

/** The changes of a decision, and their effects together with the accepted changes of others. */
export function ChangesSection({title, decision, queries}: ChangesSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const assumptions = queries.getAssumptions();
  const {entityId, entries} = decision;
  const finding = entityId === null ? undefined : queries.getFinding(entityId);
  const states = listDecisionStates(decision, queries);
  const effects = useMemo(() => {
    const changes = listHeldChanges({entries}).filter(
      change => getChangeState(change, queries).blocker === null,
    );
    if (finding === undefined || changes.length === 0) {
      return null;
    }
    const scenario = createAcceptedLookup(queries, changes);
    return {
      ...compareRecord(finding, scenario, assumptions),
      groupEffects:
        finding.entityType === 'topic'
          ? listGroupEffects(finding.id, changes, scenario, queries)
          : [],
    };
  }, [entries, finding, queries, assumptions]);
  const effectRows = filterChangedRows(effects?.rows ?? []).filter(row =>
    EFFECT_METRICS.includes(row.metric),
  );
  const hiddenGroupCount = (effects?.groupEffects.length ?? 0) - MAX_GROUP_ROW_COUNT;
  const targetText =
    finding?.entityType === 'group'
      ? `Target ${formatTarget(finding.recovery.verdict)}`
      : undefined;
  const streamsRole = findStreamsRole(listHeldChanges(decision), queries);

  const openAction = finding && {
    label: `Open ${finding.entityType}`,
    onPress: () => openEntityEditor(navigation, finding.entityType, finding.id),
  };

  return (
    <Section title={title} action={openAction}>
      <Column gap="sm">
        <CardList>
          {states.length === 0 && <CardNote text="No changes." />}
          {states.map((state, index) => (
            <ChangeRow key={index} state={state} decision={decision} />
          ))}
          {effectRows.map(row => (
            <ValueChangeRow
              key={row.metric}
              row={row}
              note={row.metric === 'drainTime' ? targetText : undefined}
            />
          ))}
          {effects?.groupEffects
            .slice(0, MAX_GROUP_ROW_COUNT)
            .map(({recordId, row, note, isRegression}) => (
              <ValueChangeRow key={recordId} row={row} note={note} isWarning={isRegression} />
            ))}
          {hiddenGroupCount > 0 && (
            <CardNote text={`Compare shows ${formatCount(hiddenGroupCount, 'more group')}.`} />
          )}
          {effects && (
            <RowContent
              title="Risk"
              trailing={
                <RiskChange
                  currentScore={effects.currentRisk.score}
                  proposedScore={effects.proposedRisk.score}
                  hasAlerts={effects.proposedAlerts.length > 0}
                />
              }
            />
          )}
          {effects && effects.proposedAlerts.length > 0 && (
            <ProposedAlerts alerts={effects.proposedAlerts} style={styles.alerts} />
          )}
        </CardList>
        <ExclusionBanners states={states} />
        {streamsRole && <StreamsBanner streamsRole={streamsRole} />}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  statusDetail: {flexShrink: 1},
  alerts: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
