import {memo} from 'react';
import type {ReactNode} from 'react';
import {DataTable} from 'react-native-paper';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {openEntityEditor, useAppNavigation} from '../app/routes';
import type {Finding} from '../domain/findings/findings';
import {ALERT_DETAILS} from '../presentation/findings/findingLabels';
import {CaptionText, NameText, Text} from '../ui/controls/Text';
import {Column, Row} from '../ui/layout/flex';
import {createStyleHook, MAX_CONTENT_WIDTH, SPACING, useColors, useIsLargeText} from '../ui/theme';
import {ALERT_STYLES} from './alertStyles';
import {ScoreBadge} from './risk';
import type {ValueColumn} from './useFindingTable';

export const RISK_COLUMN_WIDTH = 48;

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

type FindingTableRowProps<F extends Finding> = {
  finding: F;
  valueColumns: readonly ValueColumn<F>[];
};

function UnmemoizedFindingTableRow<F extends Finding>({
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
  // Without this color, Paper derives two from the theme at each render of each row.
  const pressedColor = `${useColors().text}1F`;
  const ownerLine = <CaptionText numberOfLines={1}>{ownerText}</CaptionText>;

  return (
    <DataTable.Row
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => openEntityEditor(navigation, finding.entityType, finding.id)}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      style={styles.row}
    >
      <Column isFlexible style={styles.content}>
        {isStacked && <NameText>{name}</NameText>}
        {isLargeText && ownerLine}
        <Row>
          <Column isFlexible>
            {!isStacked && <NameText>{name}</NameText>}
            {!isLargeText && ownerLine}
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
                style={[styles.valueCell, {minWidth: width}]}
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
          <Text variant="caption" color={ALERT_STYLES[firstAlert].tone} style={styles.alert}>
            {alerts.map(alert => ALERT_DETAILS[alert].label).join(' · ')}
          </Text>
        )}
      </Column>
    </DataTable.Row>
  );
}

export const FindingTableRow = memo(UnmemoizedFindingTableRow) as typeof UnmemoizedFindingTableRow;

const useStyles = createStyleHook(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface},
  valueCell: {flexShrink: 0, paddingLeft: SPACING.sm},
  content: {paddingVertical: SPACING.sm},
  riskCell: {width: RISK_COLUMN_WIDTH},
  alert: {paddingTop: 2},
}));
