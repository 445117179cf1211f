import Gavel from 'lucide-react-native/icons/gavel';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {DecisionCategory} from '../../domain/decisions/decisionLog';
import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {formatCount, formatNumber} from '../../domain/formatting';
import {useAppNavigation} from '../../navigation/routes';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button, IconButton} from '../../ui/Button';
import {EmptyState, NoMatchState} from '../../ui/EmptyState';
import {FilterChips} from '../../ui/FilterChips';
import {FloatingButton} from '../../ui/FloatingButton';
import {Header} from '../../ui/Header';
import {Column} from '../../ui/layout';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {SPACING} from '../../ui/theme';
import {VirtualList} from '../../ui/VirtualList';
import {DecisionCard} from './DecisionCard';
import {DecisionSelection} from './DecisionSelection';
import {useDecisionLog} from './useDecisionLog';

function NoDecisionsState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Gavel}
      title="No decisions yet"
      message="Record who accepted or rejected each change. Only accepted changes reach the runbook."
    >
      <Button label="Log decision" onPress={() => navigation.navigate('DecisionEditor')} />
      <Button
        label="See proposed changes"
        variant="secondary"
        onPress={() => navigation.navigate('Compare')}
      />
    </EmptyState>
  );
}

export function DecisionsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const [category, setCategory] = useState<DecisionCategory | null>(null);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const log = useDecisionLog(queries, selectedIds === null ? category : 'open');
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
        <Button
          label="Select"
          accessibilityLabel="Select decisions"
          variant="text"
          onPress={() => setSelectedIds(new Set())}
        />
      )}
      <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </Header>
  );

  if (decisionCount === 0) {
    return (
      <Screen header={header}>
        <NoDecisionsState />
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
  controls: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
});
