import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {openEntityEditor, useAppNavigation} from '../../app/routes';
import {findChangeDecision} from '../../domain/decisions/decisionCoverage';
import {listEntityChanges} from '../../domain/decisions/entityChanges';
import type {Finding} from '../../domain/findings/findings';
import {
  compareRecord,
  filterChangedRows,
  isChangedRecord,
} from '../../presentation/comparison/compareRecord';
import {CHANGE_BLOCKER_DETAILS} from '../../presentation/decisions/changeText';
import {DispositionBadge} from '../../records/DispositionBadge';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {RiskChange} from '../../records/risk';
import type {WorkspaceQueries} from '../../store/types';
import {LinkButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {NameText, Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {PlateBanner} from '../../ui/layout/Banner';
import {Card, Divider} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING, useIsLargeText} from '../../ui/theme';
import {ComparisonTable} from './ComparisonTable';

type RecordProps = {finding: Finding; queries: WorkspaceQueries};

function DecisionFooter({finding: {entityType, id, name}, queries}: RecordProps): ReactNode {
  const navigation = useAppNavigation();
  const decisions = listEntityChanges(entityType, id, queries).map(change =>
    findChangeDecision(change, queries),
  );
  const [decision] = decisions;

  if (decision && decisions.every(otherDecision => otherDecision === decision)) {
    return (
      <Row justify="space-between" style={styles.footer}>
        <DispositionBadge disposition={decision.disposition} />
        <LinkButton
          label="Open decision"
          accessibilityLabel={`Open decision for ${name}`}
          onPress={() => navigation.navigate('DecisionEditor', {recordId: decision.id})}
        />
      </Row>
    );
  }
  return (
    <Row justify="space-between" style={styles.footer}>
      <Text variant="secondary" color="muted" isCompact>
        {decisions.some(Boolean) ? 'Decisions differ' : 'Undecided'}
      </Text>
      <LinkButton
        label="Log decision"
        accessibilityLabel={`Log decision for ${name}`}
        onPress={() => navigation.navigate('DecisionEditor', {entity: {entityType, entityId: id}})}
      />
    </Row>
  );
}

export function ComparisonCard({
  finding,
  queries,
  showsAllRows,
}: RecordProps & {showsAllRows: boolean}): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const {currentRisk, proposedRisk, rows, blockers} = useMemo(
    () => compareRecord(finding, queries, queries.getAssumptions()),
    [finding, queries],
  );
  const visibleRows = useMemo(
    () => (showsAllRows ? rows : filterChangedRows(rows)),
    [rows, showsAllRows],
  );
  const needsData = finding.alerts.includes('needsData');

  function openEditor(): void {
    openEntityEditor(navigation, finding.entityType, finding.id);
  }

  return (
    <Card>
      <Touchable
        aria-label={`${finding.name}, risk score from ${currentRisk.score} to ${proposedRisk.score}`}
        onPress={openEditor}
      >
        <Row gap="sm" justify="flex-end" isWrapping={isLargeText} style={styles.title}>
          <Icon icon={ENTITY_ICONS[finding.entityType]} size={16} />
          <Column isFlexible style={isLargeText && styles.wideName}>
            <NameText isCompact>{finding.name}</NameText>
            {needsData && (
              <Text variant="caption" color="muted">
                Needs data
              </Text>
            )}
          </Column>
          <RiskChange
            currentScore={currentRisk.score}
            proposedScore={proposedRisk.score}
            hasAlerts={needsData}
          />
        </Row>
      </Touchable>
      {/* Not an accessibility element, so that a screen reader reaches each row. */}
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={openEditor}
        style={styles.table}
      >
        <ComparisonTable rows={visibleRows} />
      </Touchable>
      {blockers.map(blocker => (
        <View key={blocker} style={styles.banner}>
          <PlateBanner
            tone="critical"
            title={CHANGE_BLOCKER_DETAILS[blocker].label}
            message="Left out of the change plan."
            plateId={CHANGE_BLOCKER_DETAILS[blocker].plateId}
          />
        </View>
      ))}
      {isChangedRecord(finding, queries) && (
        <>
          <Divider />
          <DecisionFooter finding={finding} queries={queries} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  wideName: {minWidth: '80%'},
  table: {minHeight: 0},
  banner: {paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm},
  footer: {paddingHorizontal: SPACING.md},
});
