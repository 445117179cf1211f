import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {openEntityEditor, useAppNavigation} from '../app/routes';
import {countBands} from '../domain/findings/findings';
import type {Finding} from '../domain/findings/findings';
import {RISK_BANDS} from '../domain/findings/risk';
import type {RiskBand} from '../domain/findings/risk';
import type {EntityType} from '../domain/schemas';
import {RISK_BAND_LABELS} from '../presentation/findings/findingLabels';
import {formatCount, formatNumber} from '../presentation/formatting';
import {useWorkspaceStore} from '../store/hooks';
import {FilterChips} from '../ui/controls/FilterChips';
import {FloatingButton} from '../ui/controls/FloatingButton';
import {SearchField} from '../ui/controls/SearchField';
import {useStableCallback} from '../ui/hooks/useStableCallback';
import {NoMatchState} from '../ui/layout/EmptyState';
import {Column} from '../ui/layout/flex';
import {VirtualList} from '../ui/layout/VirtualList';
import {SPACING} from '../ui/theme';
import {FindingTableHeader} from './FindingTableHeader';
import {FindingTableRow} from './FindingTableRow';
import {useFindingTable} from './useFindingTable';
import type {ValueColumn} from './useFindingTable';

export type FindingTableProps<F extends Finding> = {
  entityType: EntityType;
  /** In Review order. */
  findings: readonly F[];
  valueColumns: readonly ValueColumn<F>[];
};

type FindingRowsProps<F extends Finding> = FindingTableProps<F> & {scrollResetKey: string};

function UnmemoizedFindingRows<F extends Finding>({
  entityType,
  findings,
  valueColumns,
  scrollResetKey,
}: FindingRowsProps<F>): ReactNode {
  const navigation = useAppNavigation();
  const renderRow = useCallback(
    ({item}: {item: F}) => <FindingTableRow finding={item} valueColumns={valueColumns} />,
    [valueColumns],
  );
  return (
    <>
      <VirtualList
        data={findings}
        keyExtractor={finding => finding.id}
        renderItem={renderRow}
        scrollResetKey={scrollResetKey}
        isFullWidth
        hasFloatingButton
      />
      <FloatingButton
        label={`Add ${entityType}`}
        onPress={() => openEntityEditor(navigation, entityType)}
      />
    </>
  );
}

const FindingRows = memo(UnmemoizedFindingRows) as typeof UnmemoizedFindingRows;

function listBandOptions(findings: readonly Finding[]): {value: RiskBand | 'all'; label: string}[] {
  const bandCounts = countBands(findings);
  const bandOptions = RISK_BANDS.map(value => ({
    value,
    label: `${RISK_BAND_LABELS[value]} ${formatNumber(bandCounts[value])}`,
  }));
  return [{value: 'all', label: 'All'}, ...bandOptions];
}

export function FindingTable<F extends Finding>({
  entityType,
  findings,
  valueColumns,
}: FindingTableProps<F>): ReactNode {
  const [band, setBand] = useState<RiskBand | 'all'>('all');
  const {table, rows, rowsKey, searchText} = useFindingTable(
    findings,
    valueColumns,
    band === 'all' ? null : band,
  );
  const bandOptions = useMemo(() => listBandOptions(findings), [findings]);

  const clearFilters = useStableCallback(() => {
    table.setGlobalFilter('');
    setBand('all');
  });

  // A filter from before an import would hide the imported rows.
  const store = useWorkspaceStore();
  useEffect(
    () =>
      store.subscribe(() => {
        if (store.getUndoableCommit()?.importId) {
          clearFilters();
        }
      }),
    [store, clearFilters],
  );

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <SearchField
          label={`Search ${entityType}s`}
          placeholder={`Search ${formatCount(findings.length, entityType)}`}
          value={searchText}
          onChangeText={text => table.setGlobalFilter(text)}
        />
        <FilterChips options={bandOptions} value={band} onChange={setBand} />
      </Column>
      {rows.length === 0 ? (
        <NoMatchState noun={`${entityType}s`} onClear={clearFilters} />
      ) : (
        <>
          <FindingTableHeader table={table} valueColumns={valueColumns} />
          <FindingRows
            entityType={entityType}
            findings={rows}
            valueColumns={valueColumns}
            scrollResetKey={rowsKey}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
