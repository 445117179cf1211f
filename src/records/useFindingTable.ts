import {
  columnFilteringFeature,
  globalFilteringFeature,
  rowSortingFeature,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import type {ColumnDef, ReactTable, SortingState} from '@tanstack/react-table';
import {useDeferredValue, useMemo, useState} from 'react';
import type {Finding} from '../domain/findings/findings';
import type {RiskBand, RiskFactor} from '../domain/findings/risk';
import {createFindingSearch, sortFindings} from './findingRows';
import type {SortValue} from './findingRows';

/** A numeric column between the name and the risk score. */
export type ValueColumn<F extends Finding> = {
  /** The column's accessible name. */
  id: string;
  header: string;
  width: number;
  getValue: (finding: F) => number | null;
  formatCell: (finding: F) => string;
  /** The cell is highlighted when the finding has this factor. */
  riskFactor?: RiskFactor;
};

const FEATURES = tableFeatures({rowSortingFeature, columnFilteringFeature, globalFilteringFeature});

export type FindingTableModel<F extends Finding> = ReactTable<typeof FEATURES, F>;

type SortColumn<F> = {id: string; header: string; getValue: (finding: F) => SortValue};

const TEXT_COLUMNS: SortColumn<Finding>[] = [
  {id: 'name', header: 'Name', getValue: finding => finding.lowercaseName},
  {id: 'owner', header: 'Owner', getValue: finding => finding.owner.toLowerCase() || null},
];
const RISK_COLUMN: SortColumn<Finding> = {
  id: 'risk',
  header: 'Risk',
  getValue: finding => finding.risk.score,
};

type FindingTableState<F extends Finding> = {
  table: FindingTableModel<F>;
  rows: readonly F[];
  /** Identifies the sort and the filters of `rows`, which follow `searchText` in a deferred render. */
  rowsKey: string;
  searchText: string;
};

/**
 * react-table holds the columns and the sort and search state. Sorting and filtering are manual,
 * because its row models take a second at 20,000 rows on Hermes.
 * `findings` must be in Review order, which is the default sort and orders the ties of the others.
 */
export function useFindingTable<F extends Finding>(
  findings: readonly F[],
  valueColumns: readonly ValueColumn<F>[],
  band: RiskBand | null,
): FindingTableState<F> {
  const [sorting, setSorting] = useState<SortingState>([{id: 'risk', desc: true}]);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  const sortColumns = useMemo(
    (): SortColumn<F>[] => [...TEXT_COLUMNS, ...valueColumns, RISK_COLUMN],
    [valueColumns],
  );
  const columns = useMemo(
    () =>
      sortColumns.map(({id, header, getValue}, index): ColumnDef<typeof FEATURES, F> => ({
        id,
        header,
        accessorFn: getValue,
        sortDescFirst: index >= TEXT_COLUMNS.length,
      })),
    [sortColumns],
  );

  const searchFindings = useMemo(() => {
    const {getValue} = sortColumns.find(({id}) => id === sorting[0]?.id) ?? RISK_COLUMN;
    const isDescending = sorting[0]?.desc ?? true;
    const isReviewOrder = getValue === RISK_COLUMN.getValue && isDescending;
    return createFindingSearch(
      isReviewOrder ? findings : sortFindings(findings, getValue, isDescending),
    );
  }, [findings, sortColumns, sorting]);
  const rows = useMemo(
    () => searchFindings({searchText: deferredSearchText, band}),
    [searchFindings, deferredSearchText, band],
  );

  const table = useTable({
    features: FEATURES,
    columns,
    data: rows,
    manualSorting: true,
    manualFiltering: true,
    enableSortingRemoval: false,
    state: {sorting, globalFilter: searchText},
    onSortingChange: setSorting,
    onGlobalFilterChange: setSearchText,
  });

  return {table, rows, rowsKey: JSON.stringify([sorting, deferredSearchText, band]), searchText};
}
