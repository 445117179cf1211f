import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ImportKind} from '../../../domain/schemas';
import type {ImportPlan} from '../../../importers/plan/types';
import {CaptionText, NameText, Text} from '../../../ui/controls/Text';
import {CardSegment} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {Section} from '../../../ui/layout/Section';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {createStyleHook, SPACING} from '../../../ui/theme';
import {formatCell, formatRowDetails, formatRowName, PREVIEW_COLUMNS} from './previewColumns';
import type {PreviewColumn} from './previewColumns';
import {listPreviewItems} from './previewItems';
import type {PreviewRow} from './previewItems';

/** Formats whose `lineNumber` is a position in a list. */
const DOCUMENT_KINDS: ImportKind[] = ['planningJson', 'kcatMetadata', 'strimziYaml'];

const POSITION_WIDTH = 34;
const MAX_CELL_WIDTH = 72;

type PreviewTableProps = {
  plan: ImportPlan;
  kind: ImportKind;
  scrollResetKey: string;
  /** The content above the table. It scrolls with the rows. */
  children: ReactNode;
};

export function PreviewTable({plan, kind, scrollResetKey, children}: PreviewTableProps): ReactNode {
  const styles = useStyles();

  const items = useMemo(() => listPreviewItems(plan), [plan]);
  const positionLabel = DOCUMENT_KINDS.includes(kind) ? 'Entry' : 'Line';

  return (
    <VirtualList
      data={items}
      getItemType={item => item.type}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={
        <Column gap="xs" style={styles.listHeader}>
          <Column gap="md">{children}</Column>
          {items.length > 0 && <Section title="Preview" />}
        </Column>
      }
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {item.type === 'header' ? (
            <HeaderRow
              nameLabel={item.entityType === 'topic' ? 'Topic' : 'Group'}
              positionLabel={positionLabel}
              columns={PREVIEW_COLUMNS[item.entityType]}
            />
          ) : (
            <RecordRow
              row={item}
              positionLabel={positionLabel}
              columns={PREVIEW_COLUMNS[item.entityType]}
            />
          )}
        </CardSegment>
      )}
    />
  );
}

type RowProps = {positionLabel: string; columns: PreviewColumn[]};

function HeaderRow({nameLabel, positionLabel, columns}: RowProps & {nameLabel: string}): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.header}>
      <Text variant="captionStrong" color="muted" isCompact style={styles.position}>
        {positionLabel}
      </Text>
      <Text variant="captionStrong" color="muted" isCompact isFlexible>
        {nameLabel}
      </Text>
      {columns.map(({accessorKey, header, meta}) => (
        <Text
          key={accessorKey}
          variant="captionStrong"
          color="muted"
          align="right"
          isCompact
          style={[styles.cell, {minWidth: meta?.width}]}
        >
          {String(header)}
        </Text>
      ))}
    </Row>
  );
}

function RecordRow({row, positionLabel, columns}: RowProps & {row: PreviewRow}): ReactNode {
  const styles = useStyles();
  const name = formatRowName(row);
  const note = row.error?.message ?? formatRowDetails(row);
  const warning = !row.error && typeof row.values.warning === 'string' ? row.values.warning : null;
  const accessibilityLabel = [
    `${positionLabel} ${row.lineNumber}`,
    name,
    ...columns.map(column => `${column.meta?.label} ${formatCell(column, row)}`),
    row.error ? `Error: ${note}` : note,
    ...(warning === null ? [] : [`Warning: ${warning}`]),
  ].join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, row.error && styles.failedRow]}
    >
      <Row gap="xs" align="baseline">
        <CaptionText isNumeric isCompact style={styles.position}>
          {row.lineNumber}
        </CaptionText>
        {/* A long name takes the whole line, and the values wrap below it. */}
        <Row isFlexible isWrapping style={styles.record}>
          <NameText isCompact style={styles.name}>
            {name}
          </NameText>
          <Row gap="xs" style={styles.values}>
            {columns.map(column => {
              const isInvalid = column.accessorKey === row.error?.field;
              return (
                <Text
                  key={column.accessorKey}
                  variant={isInvalid ? 'bodyStrong' : 'body'}
                  color={isInvalid ? 'critical' : 'default'}
                  align="right"
                  numberOfLines={1}
                  isNumeric
                  isCompact
                  style={[styles.cell, {minWidth: column.meta?.width}]}
                >
                  {formatCell(column, row)}
                </Text>
              );
            })}
          </Row>
        </Row>
      </Row>
      {note !== '' && (
        <Text
          variant="caption"
          color={row.error ? 'critical' : 'muted'}
          isCompact={!row.error}
          style={styles.note}
        >
          {note}
        </Text>
      )}
      {warning !== null && (
        <Text variant="caption" color="medium" style={styles.note}>
          {warning}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  listHeader: {paddingTop: SPACING.xs},
  header: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  row: {paddingHorizontal: SPACING.md, paddingVertical: 10},
  failedRow: {backgroundColor: colors.tones.critical.background},
  position: {minWidth: POSITION_WIDTH, flexShrink: 0},
  record: {columnGap: SPACING.xs},
  name: {maxWidth: '100%'},
  values: {marginLeft: 'auto'},
  cell: {maxWidth: MAX_CELL_WIDTH, flexShrink: 0},
  note: {paddingLeft: POSITION_WIDTH + SPACING.xs},
}));
