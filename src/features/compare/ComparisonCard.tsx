import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {openEntityEditor, useAppNavigation} from '../../app/routes';
import {listRecordStates} from '../../domain/decisions/changeStatus';
import type {Finding} from '../../domain/findings/findings';
import {compareRecord, filterChangedRows} from '../../presentation/comparison/compareRecord';
import {
  ExclusionBanners,
  findStreamsRole,
  ProposedAlerts,
  StreamsBanner,
} from '../../records/changeNotices';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {RiskChange} from '../../records/risk';
import type {WorkspaceQueries} from '../../store/types';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText, NameText} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Card, Divider} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';
import {ChangeStatusList} from './ChangeStatusList';
import {ComparisonTable} from './ComparisonTable';

type RecordProps = {finding: Finding; queries: WorkspaceQueries};

export function ComparisonCard({
  finding,
  queries,
  showsAllRows,
}: RecordProps & {showsAllRows: boolean}): ReactNode {
  const navigation = useAppNavigation();
  const {currentRisk, proposedRisk, proposedAlerts, rows} = useMemo(
    () => compareRecord(finding, queries, queries.getAssumptions()),
    [finding, queries],
  );
  const visibleRows = useMemo(
    () => (showsAllRows ? rows : filterChangedRows(rows)),
    [rows, showsAllRows],
  );
  const states = listRecordStates({entityType: finding.entityType, entityId: finding.id}, queries);
  const needsData = finding.alerts.includes('needsData');
  const changes = states.map(state => state.change);
  const streamsRole = finding.entityType === 'topic' ? findStreamsRole(changes, queries) : null;

  function openEditor(): void {
    openEntityEditor(navigation, finding.entityType, finding.id);
  }

  return (
    <Card>
      <Touchable
        aria-label={`${finding.name}, risk score from ${currentRisk.score} to ${proposedRisk.score}`}
        onPress={openEditor}
      >
        {/* A long name takes the whole line, and the scores wrap below it. */}
        <Row justify="flex-end" isWrapping style={styles.title}>
          <Row gap="sm" style={styles.name}>
            <Icon icon={ENTITY_ICONS[finding.entityType]} size={16} />
            <Column style={styles.nameText}>
              <NameText isCompact>{finding.name}</NameText>
              {needsData && <CaptionText>Needs data</CaptionText>}
            </Column>
          </Row>
          <RiskChange
            currentScore={currentRisk.score}
            proposedScore={proposedRisk.score}
            hasAlerts={needsData || proposedAlerts.length > 0}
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
      {states.length > 0 && proposedAlerts.length > 0 && (
        <>
          <Divider />
          <ProposedAlerts alerts={proposedAlerts} style={styles.title} />
        </>
      )}
      {(streamsRole !== null || states.some(({blocker}) => blocker !== null)) && (
        <Column gap="sm" style={styles.banner}>
          <ExclusionBanners states={states} />
          {streamsRole && <StreamsBanner streamsRole={streamsRole} />}
        </Column>
      )}
      <ChangeStatusList finding={finding} states={states} lookup={queries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  name: {flexGrow: 1, maxWidth: '100%'},
  nameText: {flexShrink: 1},
  table: {minHeight: 0},
  banner: {paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm},
});
