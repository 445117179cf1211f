import {createColumnHelper, tableFeatures, useTable} from '@tanstack/react-table';
import type {ReactNode} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {ComparisonRow} from '../../presentation/comparison/comparisonRows';
import {MutedText, Text} from '../../ui/controls/Text';
import type {TextProps} from '../../ui/controls/Text';
import {Row} from '../../ui/layout/flex';
import {createStyleHook, SPACING, useIsLargeText} from '../../ui/theme';

/** Below this screen width each label gets a line of its own, above the values. */
const MIN_SINGLE_LINE_WIDTH = 375;
/** Keeps the last column on the right when it wraps to a second line. */
const LAST_COLUMN_STYLE = {marginLeft: 'auto'} as const;
/** A longer value fits its column only in the caption size. */
const MAX_FULL_SIZE_LENGTH = 9;
const NO_ROWS: ComparisonRow[] = [];

function useIsStacked(): boolean {
  const isLargeText = useIsLargeText();
  return useSafeAreaFrame().width < MIN_SINGLE_LINE_WIDTH || isLargeText;
}

function hasLongValue({currentText, proposedText, deltaText}: ComparisonRow): boolean {
  return [currentText, proposedText, deltaText].some(text => text.length > MAX_FULL_SIZE_LENGTH);
}

type ValueTextProps = TextProps & {isSmall?: boolean; isStrong?: boolean};

function ValueText({style, isSmall, isStrong, ...textProps}: ValueTextProps): ReactNode {
  const size = isSmall ? 'caption' : 'secondary';
  const styles = useStyles();
  const columnStyle = useIsStacked() ? styles.stackedValue : styles.value;
  return (
    <Text
      variant={isStrong ? `${size}Strong` : size}
      align="right"
      isNumeric
      isCompact
      {...textProps}
      style={[columnStyle, style]}
    />
  );
}

const FEATURES = tableFeatures({});
const columnHelper = createColumnHelper<typeof FEATURES, ComparisonRow>();
const VALUE_COLUMNS = columnHelper.columns([
  columnHelper.accessor('currentText', {
    header: 'Current',
    cell: ({getValue, row}) => (
      <ValueText isSmall={hasLongValue(row.original)}>{getValue()}</ValueText>
    ),
  }),
  columnHelper.accessor('proposedText', {
    header: 'Proposed',
    cell: ({getValue, row}) =>
      row.original.isChanged ? (
        <ValueText isSmall={hasLongValue(row.original)} isStrong>
          {getValue()}
        </ValueText>
      ) : (
        <ValueText isSmall={hasLongValue(row.original)} color="muted">
          {getValue()}
        </ValueText>
      ),
  }),
  columnHelper.accessor('deltaText', {
    header: 'Change',
    cell: ({getValue, row}) => (
      <ValueText isSmall={hasLongValue(row.original)} color="muted" style={LAST_COLUMN_STYLE}>
        {getValue()}
      </ValueText>
    ),
  }),
]);

function describeRow({label, currentText, proposedText, deltaText}: ComparisonRow): string {
  const currentPart = currentText === '' ? '' : `current ${currentText}, `;
  const deltaPart = deltaText === '' ? '' : `, change ${deltaText}`;
  return `${label}: ${currentPart}proposed ${proposedText}${deltaPart}`;
}

/** The column titles that all cards share. Screen readers get them from each row's label. */
export function ComparisonTableHeader(): ReactNode {
  const styles = useStyles();
  const table = useTable({features: FEATURES, columns: VALUE_COLUMNS, data: NO_ROWS});
  return (
    <Row aria-hidden justify="flex-end" style={styles.header}>
      {table.getLeafHeaders().map(header => (
        <ValueText key={header.id} isSmall isStrong color="muted">
          <table.FlexRender header={header} />
        </ValueText>
      ))}
    </Row>
  );
}

/** `rows` must keep its identity between renders, or the table rebuilds its row model. */
export function ComparisonTable({rows}: {rows: ComparisonRow[]}): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const table = useTable({features: FEATURES, columns: VALUE_COLUMNS, data: rows});
  return table.getRowModel().rows.map(row => (
    <Row
      key={row.id}
      accessible
      role="group"
      aria-label={describeRow(row.original)}
      isWrapping
      justify="flex-end"
      style={styles.row}
    >
      <MutedText isCompact style={styles.label}>
        {row.original.label}
      </MutedText>
      <Row style={isStacked ? styles.stackedValues : styles.values}>
        {row.getAllCells().map(cell => (
          <table.FlexRender key={cell.id} cell={cell} />
        ))}
      </Row>
    </Row>
  ));
}

const useStyles = createStyleHook(colors => ({
  // The extra point is the border of a card.
  header: {paddingHorizontal: SPACING.md + 1},
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: {flexGrow: 1, flexBasis: 72},
  values: {flexShrink: 1},
  // A long number widens its cell, because a fixed width would break it between digits.
  value: {minWidth: 72, maxWidth: 124, paddingLeft: SPACING.xs},
  stackedValues: {width: '100%', flexWrap: 'wrap', paddingTop: 2},
  stackedValue: {minWidth: '33.3%', paddingLeft: SPACING.xs},
}));
