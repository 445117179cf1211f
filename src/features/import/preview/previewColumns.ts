import {createColumnHelper} from '@tanstack/react-table';
import type {EntityType} from '../../../domain/schemas';
import {attachUnits, truncateText} from '../../../domain/text';
import {
  formatBytes,
  formatCompactNumber,
  formatMessageRate,
  formatNumber,
  formatRetention,
  UNKNOWN_VALUE_TEXT,
} from '../../../presentation/formatting';
import type {PreviewRow, PreviewValues} from './previewItems';

/** `label` is the unabbreviated header, for screen readers. */
type ColumnMeta = {label: string; width: number; formatValue: (value: number) => string};

/** Longer than any valid name. It bounds the text that a failed row renders. */
const MAX_CELL_LENGTH = 512;
const MIN_PRINTED_THROUGHPUT = 0.01;

type PreviewFeatures = {columnMeta: ColumnMeta};
const columnHelper = createColumnHelper<PreviewFeatures, PreviewValues>();

function formatThroughput(value: number): string {
  if (value > 0 && value < MIN_PRINTED_THROUGHPUT) {
    return `<${MIN_PRINTED_THROUGHPUT}`;
  }
  return value < 100 ? formatNumber(value) : formatCompactNumber(value);
}

const TOPIC_COLUMNS = [
  columnHelper.accessor('partitions', {
    header: 'Parts',
    meta: {label: 'partitions', width: 42, formatValue: formatNumber},
  }),
  columnHelper.accessor('replicationFactor', {
    header: 'RF',
    meta: {label: 'replication factor', width: 26, formatValue: formatNumber},
  }),
  columnHelper.accessor('peakMBps', {
    header: 'MB/s',
    meta: {label: 'peak MB/s', width: 48, formatValue: formatThroughput},
  }),
];

const GROUP_COLUMNS = [
  columnHelper.accessor('consumers', {
    header: 'Cons.',
    meta: {label: 'consumers', width: 42, formatValue: formatNumber},
  }),
  columnHelper.accessor('lag', {
    header: 'Lag',
    meta: {label: 'lag', width: 58, formatValue: formatCompactNumber},
  }),
];

export type PreviewColumn = (typeof TOPIC_COLUMNS)[number];

/** The list reads each visible row through these. A row model of 20,000 rows takes a second. */
export const PREVIEW_COLUMNS: Record<EntityType, PreviewColumn[]> = {
  topic: TOPIC_COLUMNS,
  group: GROUP_COLUMNS,
};

export function formatCell(column: PreviewColumn, row: PreviewRow): string {
  const value = row.values[column.accessorKey];
  if (typeof value === 'number' && column.accessorKey !== row.error?.field) {
    return column.meta?.formatValue(value) ?? String(value);
  }
  return value === undefined || value === null
    ? UNKNOWN_VALUE_TEXT
    : truncateText(typeof value === 'object' ? '…' : String(value), MAX_CELL_LENGTH);
}

/** A failed row without a name is identified by its source text. */
export function formatRowName({values, error}: PreviewRow): string {
  const name = error ? (error.name ?? error.sourceText) : (values.name ?? values.groupId);
  return typeof name === 'string' && name !== ''
    ? truncateText(name, MAX_CELL_LENGTH)
    : UNKNOWN_VALUE_TEXT;
}

/** Lists the known values that have no column. */
export function formatRowDetails({values}: PreviewRow): string {
  const {
    topicName,
    perConsumerRate,
    produceRate,
    retentionHours,
    retentionBytes,
    messageSizeBytes,
    owner,
  } = values;
  return [
    topicName,
    typeof produceRate === 'number' && `${attachUnits(formatMessageRate(produceRate))}\u00a0in`,
    typeof perConsumerRate === 'number' &&
      `${attachUnits(formatMessageRate(perConsumerRate))} per\u00a0consumer`,
    typeof retentionHours === 'number' && `${formatRetention(retentionHours)} retention`,
    typeof retentionBytes === 'number' &&
      retentionBytes >= 0 &&
      `${formatBytes(retentionBytes)} per partition`,
    typeof messageSizeBytes === 'number' && `${formatBytes(messageSizeBytes)} per message`,
    owner,
  ]
    .filter(Boolean)
    .join(' · ');
}
