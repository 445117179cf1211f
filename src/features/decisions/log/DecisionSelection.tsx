import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {isOpenDecision} from '../../../domain/decisions/decisionStatus';
import {formatCount, formatNumber} from '../../../presentation/formatting';
import {DecisionCard} from '../../../records/DecisionCard';
import type {WorkspaceQueries} from '../../../store/types';
import {Button} from '../../../ui/controls/Button';
import {SearchField} from '../../../ui/controls/SearchField';
import {NoMatchState} from '../../../ui/layout/EmptyState';
import {Column} from '../../../ui/layout/flex';
import {Header} from '../../../ui/layout/Header';
import {Screen} from '../../../ui/layout/Screen';
import {Section} from '../../../ui/layout/Section';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {SPACING} from '../../../ui/theme';
import {BulkDispositionForm} from './BulkDispositionForm';
import type {BulkDispositionValues} from './BulkDispositionForm';
import type {DecisionLog} from './useDecisionLog';
import {useHardwareBack} from './useHardwareBack';

type DecisionSelectionProps = {
  /** Filtered to open decisions. */
  log: DecisionLog;
  queries: WorkspaceQueries;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  onClose: () => void;
};

/** The log's selection mode: select open decisions, then give them one owner and disposition. */
export function DecisionSelection({
  log,
  queries,
  selectedIds,
  onSelectionChange,
  onClose,
}: DecisionSelectionProps): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  // Held here, so that returning to the list keeps the typed owner.
  const [values, setValues] = useState<BulkDispositionValues>({disposition: null, owner: ''});
  const selectedDecisions = useMemo(
    () =>
      queries
        .listDecisions()
        .filter(decision => selectedIds.has(decision.id) && isOpenDecision(decision)),
    [queries, selectedIds],
  );
  const areAllSelected = log.decisions.every(decision => selectedIds.has(decision.id));

  useHardwareBack(isFormOpen ? () => setIsFormOpen(false) : onClose);

  function setSelected(decisions: DecisionLog['decisions'], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    decisions.forEach(({id}) => (isSelected ? ids.add(id) : ids.delete(id)));
    onSelectionChange(ids);
  }

  if (isFormOpen && selectedDecisions.length > 0) {
    return (
      <BulkDispositionForm
        decisions={selectedDecisions}
        values={values}
        onValuesChange={setValues}
        onBack={() => setIsFormOpen(false)}
        onSaved={onClose}
      />
    );
  }
  return (
    <Screen
      header={
        <Header
          title={`${formatNumber(selectedDecisions.length)} selected`}
          overline="Decisions"
          backButton="close"
          onBack={onClose}
        />
      }
      footer={
        <Button
          label="Set owner and disposition"
          isDisabled={selectedDecisions.length === 0}
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SearchField
          label="Search open decisions"
          value={log.searchText}
          onChangeText={log.setSearchText}
        />
        {log.decisions.length > 0 && (
          <Section
            title={formatCount(log.decisions.length, 'open decision')}
            action={{
              label: areAllSelected ? 'Deselect all' : 'Select all',
              onPress: () => setSelected(log.decisions, !areAllSelected),
            }}
          />
        )}
      </Column>
      {log.decisions.length === 0 ? (
        <NoMatchState noun="open decisions" onClear={() => log.setSearchText('')} />
      ) : (
        <VirtualList
          data={log.decisions}
          keyExtractor={decision => decision.id}
          scrollResetKey={log.filterKey}
          renderItem={({item}) => (
            <DecisionCard
              decision={item}
              lookup={queries}
              isSelected={selectedIds.has(item.id)}
              onPress={() => setSelected([item], !selectedIds.has(item.id))}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
