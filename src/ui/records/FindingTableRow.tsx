import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactNode} from 'react';
import {DataTable} from 'react-native-paper';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ALERT_DETAILS} from '../../domain/alerts';
import type {Finding} from '../../domain/findings';
import {openEntityEditor, useAppNavigation} from '../../navigation/routes';
import {Icon} from '../Icon';
import {Column, Row} from '../layout';
import {ScoreBadge} from '../risk';
import {NameText, Text} from '../Text';
import {createStyleHook, MAX_CONTENT_WIDTH, SPACING, useIsLargeText} from '../theme';
import {Touchable} from '../Touchable';
import {ALERT_STYLES} from './alertStyles';
import type {FindingTableModel, ValueColumn} from './useFindingTable';

const RISK_COLUMN_WIDTH = 48;

/** The advance width of one character of `NameText`. */
const NAME_CHARACTER_WIDTH = 8.4;

/** Below this screen width every name gets a line of its own, above the values. */
const MIN_SINGLE_LINE_WIDTH = 375;

/** Returns true when `name` fits beside the value columns without truncation. */
function canFitName(
  name: string,
  columns: readonly {width: number}[],
  screenWidth: number,
): boolean {
  const valuesWidth = columns.reduce((sum, {width}) => sum + width, RISK_COLUMN_WIDTH);
  const nameWidth = Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg - valuesWidth;
  return screenWidth >= MIN_SINGLE_LINE_WIDTH && name.length * NAME_CHARACTER_WIDTH <= nameWidth;
}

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
    <DataTable.Header style={[styles.row, styles.header]}>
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

type FindingTableRowProps<F extends Finding> = {
  finding: F;
  valueColumns: readonly ValueColumn<F>[];
};

export function FindingTableRow<F extends Finding>({
  finding,
  valueColumns,
}: FindingTableRowProps<F>): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const screenWidth = useSafeAreaFrame().width;
  const isStacked = isLargeText || !canFitName(finding.name, valueColumns, screenWidth);
  const {name, risk, alerts} = finding;
  const ownerText = finding.owner || 'No owner';
  const [firstAlert] = alerts;
  const accessibilityLabel = [
    name,
    ownerText,
    ...valueColumns.map(column => `${column.id} ${column.formatCell(finding)}`),
    `score ${risk.score}`,
    risk.band,
    ...alerts.map(alert => ALERT_DETAILS[alert].label),
  ].join(', ');

  return (
    <DataTable.Row
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => openEntityEditor(navigation, finding.entityType, finding.id)}
      style={styles.row}
    >
      <Column isFlexible style={styles.content}>
        {isStacked && <NameText>{name}</NameText>}
        <Row>
          <Column isFlexible>
            {!isStacked && <NameText>{name}</NameText>}
            <Text variant="caption" color="muted" numberOfLines={1}>
              {ownerText}
            </Text>
          </Column>
          {valueColumns.map(({id, width, riskFactor, formatCell}) => {
            const isFlagged = riskFactor !== undefined && risk.factors.includes(riskFactor);
            return (
              <Text
                key={id}
                variant={isFlagged ? 'secondaryStrong' : 'secondary'}
                color={isFlagged ? 'high' : 'default'}
                align="right"
                isNumeric
                isCompact
                style={{width}}
              >
                {formatCell(finding)}
              </Text>
            );
          })}
          <Column align="flex-end" style={styles.riskCell}>
            <ScoreBadge score={risk.score} hasAlerts={firstAlert !== undefined} />
          </Column>
        </Row>
        {firstAlert && (
          <Row gap="xs" style={styles.alert}>
            <Icon
              icon={ALERT_STYLES[firstAlert].icon}
              size={12}
              color={ALERT_STYLES[firstAlert].tone}
            />
            <Text variant="caption" color={ALERT_STYLES[firstAlert].tone}>
              {alerts.map(alert => ALERT_DETAILS[alert].label).join(' · ')}
            </Text>
          </Row>
        )}
      </Column>
    </DataTable.Row>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface},
  header: {borderTopWidth: 1, borderTopColor: colors.border},
  content: {paddingVertical: SPACING.sm},
  riskCell: {width: RISK_COLUMN_WIDTH},
  alert: {paddingTop: 2},
}));
