import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../app/routes';
import type {DecisionCategory} from '../../../domain/decisions/decisionLog';
import {isOpenDecision} from '../../../domain/decisions/decisionStatus';
import {formatCount, formatNumber} from '../../../presentation/formatting';
import {DecisionCard} from '../../../records/DecisionCard';
import {useWorkspaceQueries} from '../../../store/hooks';
import {IconButton, LinkButton} from '../../../ui/controls/Button';
import {FilterChips} from '../../../ui/controls/FilterChips';
import {FloatingButton} from '../../../ui/controls/FloatingButton';
import {SearchField} from '../../../ui/controls/SearchField';
import {Banner} from '../../../ui/layout/Banner';
import {NoMatchState} from '../../../ui/layout/EmptyState';
import {Column} from '../../../ui/layout/flex';
import {Header} from '../../../ui/layout/Header';
import {Screen} from '../../../ui/layout/Screen';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {SPACING} from '../../../ui/theme';
import {DecisionSelection} from './DecisionSelection';
import {NoDecisionsState} from './NoDecisionsState';
import {useDecisionLog} from './useDecisionLog';
import {useUndecidedProposals} from './useUndecidedProposals';
import type {UndecidedProposals} from './useUndecidedProposals';

function UndecidedBanner({proposalCount, logDecisions, isSaving}: UndecidedProposals): ReactNode {
  return (
    proposalCount > 0 && (
      <Column style={styles.banner}>
        <Banner
          tone="accent"
          title={`${formatCount(proposalCount, 'proposal has', 'proposals have')} no decision`}
          action={{label: isSaving ? 'Adding…' : 'Add to log', onPress: logDecisions}}
        />
      </Column>
    )
  );
}

export function DecisionsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const [category, setCategory] = useState<DecisionCategory | null>(null);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const log = useDecisionLog(queries, selectedIds === null ? category : 'open');
  const undecidedProposals = useUndecidedProposals(queries);
  const decisionCount = queries.listDecisions().length;

  function clearFilter(): void {
    setCategory(null);
    log.setSearchText('');
  }

  if (selectedIds !== null) {
    return (
      <DecisionSelection
        log={log}
        queries={queries}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        onClose={() => setSelectedIds(null)}
      />
    );
  }

  const header = (
    <Header title="Decisions" overline={queries.getWorkspace().name}>
      {log.counts.open > 0 && (
        <LinkButton
          label="Select"
          accessibilityLabel="Select decisions"
          onPress={() => setSelectedIds(new Set())}
        />
      )}
      <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </Header>
  );

  if (decisionCount === 0) {
    return (
      <Screen header={header}>
        <NoDecisionsState {...undecidedProposals} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Column gap="xs" style={styles.controls}>
        <SearchField
          label="Search decisions"
          placeholder={`Search ${formatCount(decisionCount, 'decision')}`}
          value={log.searchText}
          onChangeText={log.setSearchText}
        />
        <FilterChips<DecisionCategory | 'all'>
          options={[
            {value: 'all', label: 'All'},
            {value: 'open', label: `Open ${formatNumber(log.counts.open)}`},
            {value: 'accepted', label: `Accepted ${formatNumber(log.counts.accepted)}`},
            {value: 'rejected', label: `Rejected ${formatNumber(log.counts.rejected)}`},
          ]}
          value={category ?? 'all'}
          onChange={value => setCategory(value === 'all' ? null : value)}
        />
      </Column>
      {log.decisions.length === 0 ? (
        <NoMatchState noun="decisions" onClear={clearFilter} />
      ) : (
        <>
          <VirtualList
            data={log.decisions}
            keyExtractor={decision => decision.id}
            scrollResetKey={log.filterKey}
            hasFloatingButton
            ListHeaderComponent={<UndecidedBanner {...undecidedProposals} />}
            renderItem={({item}) => (
              <DecisionCard
                decision={item}
                lookup={queries}
                onPress={() => navigation.navigate('DecisionEditor', {recordId: item.id})}
                onLongPress={
                  isOpenDecision(item) ? () => setSelectedIds(new Set([item.id])) : undefined
                }
              />
            )}
          />
          <FloatingButton
            label="Log decision"
            onPress={() => navigation.navigate('DecisionEditor')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  banner: {paddingBottom: SPACING.md},
});
