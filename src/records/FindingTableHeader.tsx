import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactNode} from 'react';
import {DataTable} from 'react-native-paper';
import type {Finding} from '../domain/findings/findings';
import {Icon} from '../ui/controls/Icon';
import {Text} from '../ui/controls/Text';
import {Touchable} from '../ui/controls/Touchable';
import {Row} from '../ui/layout/flex';
import {createStyleHook} from '../ui/theme';
import {RISK_COLUMN_WIDTH} from './FindingTableRow';
import type {FindingTableModel, ValueColumn} from './useFindingTable';

type SortButtonProps<F extends Finding> = {
  table: FindingTableModel<F>;
  columnId: string;
  width?: number;
};

function SortButton<F extends Finding>({table, columnId, width}: SortButtonProps<F>): ReactNode {
  const column = table.getColumn(columnId);
  const direction = column?.getIsSorted();
  const stateText = direction ? `, ${direction === 'asc' ? 'ascending' : 'descending'}` : '';
  return (
    <Touchable
      aria-label={`Sort by ${columnId}${stateText}`}
      onPress={() => column?.toggleSorting()}
      style={{width}}
    >
      <Row justify={width === undefined ? 'flex-start' : 'flex-end'}>
        <Text
          variant="captionStrong"
          color={direction ? 'accent' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {String(column?.columnDef.header)}
        </Text>
        {direction && (
          <Icon icon={direction === 'asc' ? ArrowUp : ArrowDown} size={12} color="accent" />
        )}
      </Row>
    </Touchable>
  );
}

type FindingTableHeaderProps<F extends Finding> = {
  table: FindingTableModel<F>;
  valueColumns: readonly ValueColumn<F>[];
};

export function FindingTableHeader<F extends Finding>({
  table,
  valueColumns,
}: FindingTableHeaderProps<F>): ReactNode {
  const styles = useStyles();
  return (
    <DataTable.Header style={styles.header}>
      <Row gap="xs" isFlexible>
        <SortButton table={table} columnId="name" />
        <SortButton table={table} columnId="owner" />
      </Row>
      {valueColumns.map(({id, width}) => (
        <SortButton key={id} table={table} columnId={id} width={width} />
      ))}
      <SortButton table={table} columnId="risk" width={RISK_COLUMN_WIDTH} />
    </DataTable.Header>
  );
}

const useStyles = createStyleHook(colors => ({
  header: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
