import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Share from 'lucide-react-native/icons/share';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {listRecordStates} from '../../domain/decisions/changeStatus';
import type {Finding} from '../../domain/findings/findings';
import {CLUSTER_ID} from '../../domain/schemas';
import {compareWorkspace} from '../../presentation/comparison/compareWorkspace';
import type {WorkspaceComparison} from '../../presentation/comparison/compareWorkspace';
import {formatNumber} from '../../presentation/formatting';
import {createFindingSearch} from '../../records/findingRows';
import {NoRecordsState} from '../../records/NoRecordsState';
import {useWorkspaceQueries} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {IconButton} from '../../ui/controls/Button';
import {SearchField} from '../../ui/controls/SearchField';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {NoMatchState} from '../../ui/layout/EmptyState';
import {Column} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import {ClusterComparisonCard} from './ClusterComparisonCard';
import {ComparisonCard} from './ComparisonCard';
import {ComparisonTableHeader} from './ComparisonTable';
import {NothingProposedState} from './NothingProposedState';
import {TotalsCard} from './TotalsCard';

type Scope = 'all' | 'changed';

/** A shorter list has no search field. */
const MIN_SEARCHABLE_COUNT = 10;

type ComparisonListProps = {
  findings: readonly Finding[];
  comparison: WorkspaceComparison;
  queries: WorkspaceQueries;
  showsAllRows: boolean;
  clusterCard: ReactNode;
};

function ComparisonList({
  findings,
  comparison,
  queries,
  showsAllRows,
  clusterCard,
}: ComparisonListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const searchFindings = useMemo(() => createFindingSearch(findings), [findings]);
  const matchingFindings = useMemo(
    () => searchFindings({searchText: deferredSearchText, band: null}),
    [searchFindings, deferredSearchText],
  );
  const showsTotals = deferredSearchText === '' && (clusterCard || comparison.totalRows.length > 0);
  const renderCard = useCallback(
    ({item}: {item: Finding}) => (
      <View style={styles.card}>
        <ComparisonCard finding={item} queries={queries} showsAllRows={showsAllRows} />
      </View>
    ),
    [queries, showsAllRows],
  );

  return (
    <>
      <Column gap="md" style={styles.controls}>
        {(findings.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
          <SearchField
            label="Search topics and groups"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {matchingFindings.length > 0 && <ComparisonTableHeader />}
      </Column>
      {matchingFindings.length === 0 ? (
        <NoMatchState
          noun="records"
          message="Try another name or owner."
          onClear={() => setSearchText('')}
        />
      ) : (
        <VirtualList
          data={matchingFindings}
          keyExtractor={finding => finding.id}
          getItemType={finding => finding.entityType}
          scrollResetKey={deferredSearchText}
          ListHeaderComponent={
            showsTotals ? (
              <Column gap="md" style={styles.card}>
                {clusterCard}
                {comparison.totalRows.length > 0 && <TotalsCard comparison={comparison} />}
              </Column>
            ) : null
          }
          renderItem={renderCard}
        />
      )}
    </>
  );
}

export function CompareScreen(): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const [scope, setScope] = useState<Scope>('changed');
  const allFindings = queries.listReviewFindings();
  const comparison = useMemo(
    () => compareWorkspace(allFindings, queries, queries.getAssumptions()),
    [allFindings, queries],
  );
  const findings = scope === 'all' ? allFindings : comparison.changedFindings;
  const clusterStates = useMemo(
    () => listRecordStates({entityType: 'cluster', entityId: CLUSTER_ID}, queries),
    [queries],
  );
  const clusterCard = clusterStates.length > 0 && (
    <ClusterComparisonCard states={clusterStates} queries={queries} />
  );
  const clusterCount = clusterCard ? 1 : 0;

  const header = (
    <Header title="Compare" overline={queries.getWorkspace().name}>
      <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </Header>
  );

  if (allFindings.length === 0 && !clusterCard) {
    return (
      <Screen header={header}>
        <NoRecordsState
          entityType="topic"
          icon={GitCompareArrows}
          title="Nothing to compare yet"
          message="Import or add topics and groups, then propose changes to them."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.scope}>
        <SegmentedControl
          label="Records to compare"
          options={[
            {value: 'all', label: `All ${formatNumber(allFindings.length + clusterCount)}`},
            {
              value: 'changed',
              label: `Changed ${formatNumber(comparison.changedFindings.length + clusterCount)}`,
            },
          ]}
          value={scope}
          onChange={setScope}
        />
      </View>
      {findings.length === 0 &&
        (clusterCard ? (
          <ScrollContent>
            <ComparisonTableHeader />
            {clusterCard}
          </ScrollContent>
        ) : (
          <NothingProposedState />
        ))}
      {findings.length > 0 && (
        <ComparisonList
          key={scope}
          findings={findings}
          comparison={comparison}
          queries={queries}
          showsAllRows={scope === 'all'}
          clusterCard={clusterCard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  controls: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
  card: {paddingBottom: SPACING.md},
});
