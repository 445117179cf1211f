import fc from 'fast-check';
import Papa from 'papaparse';

/** Each spelling of a field has a header, the size of its unit in stored units, and a cell suffix. */
const SPELLINGS = {
  name: [['name'], ['Topic'], ['TOPIC NAME']],
  partitions: [
    ['partitions', 1],
    ['# Partitions', 1],
    ['Partition count', 1, ' partitions'],
  ],
  replicationFactor: [
    ['replication_factor', 1],
    ['RF', 1, 'x'],
  ],
  peakMBps: [
    ['peak_mbps', 1],
    ['Peak (kB/s)', 1 / 1_000],
    ['Throughput', 1 / 8, ' Mbit/s'],
  ],
  retentionHours: [
    ['retention_hours', 1],
    ['retention.ms', 1 / 3_600_000],
    ['Retention', 24, ' days'],
  ],
  retentionBytes: [
    ['retention.bytes', 1],
    ['Retention size', 1e9, ' GB'],
  ],
  messageSizeBytes: [
    ['message_size_bytes', 1],
    ['Avg message size (kB)', 1_000],
  ],
  groupId: [['group_id'], ['Consumer group']],
  topicName: [['topic'], ['Topic name']],
  consumers: [
    ['consumers', 1],
    ['Pods', 1],
  ],
  perConsumerRate: [
    ['per_consumer_rate', 1],
    ['Rate per consumer', 1 / 60, '/min'],
  ],
  produceRate: [
    ['produce_rate', 1],
    ['Produce rate (msgs/min)', 1 / 60],
    ['Incoming', 1_000, 'K msg/s'],
  ],
  lag: [
    ['lag', 1],
    ['Backlog', 1, ' msgs'],
    ['Lag (thousands)', 1_000],
  ],
  owner: [['owner'], ['Team']],
};

const NAMES = ['orders.v1', 'events', 'audit-log', 'ms', 'records', 'card_events', 'days'];

function createOptionalNumber(max, step = 1) {
  return fc.option(fc.integer({min: 1, max}).map(value => value * step));
}

const ownerArbitrary = fc.option(fc.constantFrom('payments', 'Risk, EU', 'sre; on call'));

const topicArbitrary = fc.record({
  name: fc.constantFrom(...NAMES),
  partitions: fc.integer({min: 1, max: 200}),
  replicationFactor: createOptionalNumber(5),
  peakMBps: createOptionalNumber(20_000, 1 / 8),
  retentionHours: createOptionalNumber(400, 24),
  retentionBytes: createOptionalNumber(500, 1e9),
  messageSizeBytes: createOptionalNumber(9_000),
  owner: ownerArbitrary,
});

const groupArbitrary = fc.record({
  groupId: fc.constantFrom(...NAMES),
  topicName: fc.constantFrom(...NAMES),
  consumers: createOptionalNumber(60),
  perConsumerRate: createOptionalNumber(20_000, 1 / 2),
  produceRate: createOptionalNumber(90_000),
  lag: createOptionalNumber(9_000_000),
  owner: ownerArbitrary,
});

/** Known records of one kind, and the choices with which a file spells them. */
export const planningFileArbitrary = fc
  .constantFrom(topicArbitrary, groupArbitrary)
  .chain(recordArbitrary =>
    fc
      .uniqueArray(recordArbitrary, {
        minLength: 2,
        maxLength: 5,
        selector: record => record.name ?? record.groupId,
      })
      .chain(records => {
        const fields = Object.keys(records[0]);
        return fc.record({
          records: fc.constant(records),
          fields: fc.oneof(
            fc.constant(fields),
            fc.shuffledSubarray(fields, {minLength: fields.length}),
          ),
          spellings: fc.record(
            Object.fromEntries(fields.map(field => [field, fc.constantFrom(...SPELLINGS[field])])),
          ),
          locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
          useGrouping: fc.boolean(),
          unknownText: fc.constantFrom('', 'N/A', '-', 'null'),
          delimiter: fc.constantFrom(',', ';', '\t'),
          newline: fc.constantFrom('\n', '\r\n'),
          hasTitle: fc.boolean(),
        });
      }),
  );

function formatValue(value, [, unitSize, suffix = ''], {locale, useGrouping, unknownText}) {
  return typeof value === 'number'
    ? (value / unitSize).toLocaleString(locale, {useGrouping, maximumFractionDigits: 4}) + suffix
    : (value ?? unknownText);
}

/** Returns the header row, then one row for each record. */
export function listCells(file) {
  const {records, fields, spellings} = file;
  return [
    fields.map(field => spellings[field][0]),
    ...records.map(record =>
      fields.map(field => formatValue(record[field], spellings[field], file)),
    ),
  ];
}

export function formatSpreadsheet({delimiter, newline, hasTitle}, rows) {
  return (
    (hasTitle ? `Kafka inventory${newline}${newline}` : '') +
    Papa.unparse(rows, {delimiter, newline})
  );
}

export function formatPlanningJson(file) {
  const [keys, ...rows] = listCells(file);
  const entries = rows.map(cells =>
    Object.fromEntries(keys.map((key, index) => [key, cells[index]])),
  );
  return JSON.stringify({[file.fields.includes('name') ? 'topics' : 'groups']: entries}, null, 2);
}
