import type {SortDirection} from '@tanstack/react-table';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {memo} from 'react';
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

type SortButtonProps = {
  column: {id: string; columnDef: {header?: unknown}; toggleSorting: () => void};
  direction: SortDirection | false;
  width: number | undefined;
};

function UnmemoizedSortButton({column, direction, width}: SortButtonProps): ReactNode {
  const styles = useStyles();
  const stateText = direction ? `, ${direction === 'asc' ? 'ascending' : 'descending'}` : '';
  return (
    <Touchable
      aria-label={`Sort by ${column.id}${stateText}`}
      onPress={() => column.toggleSorting()}
      style={[styles.button, width === undefined ? styles.textButton : {width}]}
    >
      <Text
        variant="captionStrong"
        color={direction ? 'accent' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
      >
        {String(column.columnDef.header)}
      </Text>
      {direction && (
        <Icon icon={direction === 'asc' ? ArrowUp : ArrowDown} size={12} color="accent" />
      )}
    </Touchable>
  );
}

const SortButton = memo(UnmemoizedSortButton);

type FindingTableHeaderProps<F extends Finding> = {
  table: FindingTableModel<F>;
  valueColumns: readonly ValueColumn<F>[];
};

export function FindingTableHeader<F extends Finding>({
  table,
  valueColumns,
}: FindingTableHeaderProps<F>): ReactNode {
  const styles = useStyles();

  function renderSortButton(columnId: string, width?: number): ReactNode {
    const column = table.getColumn(columnId);
    return (
      column && (
        <SortButton key={columnId} column={column} direction={column.getIsSorted()} width={width} />
      )
    );
  }

  return (
    <DataTable.Header style={styles.header}>
      <Row gap="xs" isFlexible>
        {renderSortButton('name')}
        {renderSortButton('owner')}
      </Row>
      {valueColumns.map(({id, width}) => renderSortButton(id, width))}
      {renderSortButton('risk', RISK_COLUMN_WIDTH)}
    </DataTable.Header>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
  textButton: {justifyContent: 'flex-start'},
  header: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
