import fc from 'fast-check';
import {parseInput} from '../../test/support/kafkaSamples';
import {GROUP_PRINTERS, TOPIC_PRINTERS} from '../../test/support/printToolOutput';
import {ImportError} from './ImportError';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 15};

const LOG_MESSAGE =
  '[2026-06-03 14:59:13,207] WARN Connection to node 2 failed. (org.apache.kafka)';

const nameArbitrary = fc
  .array(fc.constantFrom('orders', 'v2', 'eu-west', 'dlq', 'shipment_events', 'x'), {
    minLength: 1,
    maxLength: 4,
  })
  .map(words => words.join('.'));

const topicsArbitrary = fc.uniqueArray(
  fc.record({
    name: nameArbitrary,
    partitions: fc.integer({min: 1, max: 14}),
    replicationFactor: fc.integer({min: 1, max: 5}),
    retentionHours: fc.constantFrom(24, 72, 168, 336),
    retentionBytes: fc.constantFrom(-1, 1_073_741_824),
    cleanupPolicy: fc.constantFrom('delete', 'compact', 'compact,delete'),
  }),
  {minLength: 1, maxLength: 4, selector: topic => topic.name},
);

const groupsArbitrary = fc.uniqueArray(
  fc.record({
    groupId: nameArbitrary,
    topicName: nameArbitrary,
    rows: fc.array(
      fc.record({
        currentOffset: fc.nat(),
        lag: fc.nat(9_000_000),
        memberNumber: fc.integer({min: 1, max: 3}),
      }),
      {minLength: 2, maxLength: 12},
    ),
  }),
  {minLength: 1, maxLength: 3, selector: group => group.groupId},
);

/** Returns each known value of `records` as text. */
function listValues({topics, groups}, fields) {
  const listFields = (record, key) => fields.map(field => [`${key} ${field}`, record[field]]);
  return [
    ...topics.flatMap(topic => listFields(topic, topic.name)),
    ...groups.flatMap(({groupId, topicName, partitionLags, ...group}) => [
      ...listFields(group, `${groupId} ${topicName}`),
      ...Object.entries(partitionLags).map(([partition, lag]) => [
        `${groupId} ${topicName} ${partition}`,
        lag,
      ]),
    ]),
  ]
    .filter(([, value]) => (value ?? null) !== null)
    .map(entry => entry.join('='));
}

function summarizeGroup({groupId, topicName, rows}) {
  const consumers = new Set(rows.map(row => row.memberNumber)).size;
  return {groupId, topicName, consumers, partitionLags: rows.map(row => row.lag)};
}

const FORMATS = [
  ...Object.entries(TOPIC_PRINTERS).map(([formatName, {print, fields}]) => ({
    formatName,
    fields,
    outputArbitrary: topicsArbitrary.map(topics => ({
      text: print(topics),
      records: {topics, groups: []},
    })),
  })),
  ...Object.entries(GROUP_PRINTERS).map(([formatName, {print, fields}]) => ({
    formatName,
    fields,
    outputArbitrary: groupsArbitrary.map(groups => ({
      text: print(groups),
      records: {topics: [], groups: groups.map(summarizeGroup)},
    })),
  })),
];

function mapLines(text, transformLine) {
  return `${text.slice(0, -1).split('\n').map(transformLine).join('\n')}\n`;
}

/** Returns null when the text is refused. */
function parseUnlessRefused(text) {
  try {
    return parseInput(text);
  } catch (error) {
    if (error instanceof ImportError) {
      return null;
    }
    throw error;
  }
}

const widthArbitrary = fc.noBias(fc.integer({min: 40, max: 240}));
const fractionArbitrary = fc.noBias(fc.nat(9_999)).map(value => value / 10_000);

const prefixArbitrary = fc.constantFrom(
  () => '',
  () => '# ',
  () => '// ',
  () => '  -- ',
  () => ' * ',
  () => '> # ',
  () => '+',
  () => 'lag-check-28871234-x7kqp kafka-tools ',
  () => '\u001b[32mkafka-0\u001b[0m \u001b[36mkafka\u001b[0m ',
  () => 'broker  | ',
  () => 'capture.txt:',
  () => '\u200e',
  index => `${index + 1}:`,
  index => `${`${index + 1}`.padStart(6)}\t`,
  index => `Jun  3 15:00:${10 + (index % 50)} admin-1 check.sh[4121]: `,
  index => `2026-06-03 15:00:01,${100 + index} INFO  [main] `,
  index => `deploy\tDescribe topics\t2026-06-03T15:00:01.${1000000 + index}Z `,
);

/** Damage that keeps every character, so that any loss can be noticed. */
const LOSSLESS_DAMAGE = {
  wrapped: widthArbitrary.map(
    width => text =>
      mapLines(text, line => line.match(new RegExp(`.{1,${width}}`, 'g'))?.join('\n') ?? ''),
  ),
  joined: fc
    .array(fc.boolean(), {minLength: 1})
    .map(
      joins => text =>
        text
          .split('\n')
          .reduce(
            (result, line, index) => result + (joins[index % joins.length] ? ' ' : '\n') + line,
          ),
    ),
  'interrupted by a log message': fractionArbitrary.map(fraction => text => {
    const index = Math.floor(fraction * text.length);
    return `${text.slice(0, index)}${LOG_MESSAGE}\n${text.slice(index)}`;
  }),
};

const LOSSY_DAMAGE = {
  clipped: widthArbitrary.map(width => text => mapLines(text, line => line.slice(0, width))),
  'cut off at its end': fractionArbitrary.map(
    fraction => text => text.slice(0, fraction * text.length),
  ),
  'cut off at its start': fractionArbitrary.map(
    fraction => text => text.slice(fraction * text.length),
  ),
};

describe.each(FORMATS)('$formatName', ({fields, outputArbitrary}) => {
  test('gives every value behind a line prefix', () => {
    fc.assert(
      fc.property(outputArbitrary, prefixArbitrary, ({text, records}, getPrefix) => {
        const parsed = parseInput(mapLines(text, (line, index) => getPrefix(index) + line));

        expect(listValues(parsed, fields)).toEqual(listValues(records, fields));
        expect(parsed.rowErrors).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(Object.entries({...LOSSLESS_DAMAGE, ...LOSSY_DAMAGE}))(
    '%s gives no wrong value without a warning about its record',
    (damageName, damageArbitrary) => {
      // The rows that remain of a table can have fewer consumers.
      const checkedFields =
        damageName in LOSSY_DAMAGE ? fields.filter(field => field !== 'consumers') : fields;
      fc.assert(
        fc.property(
          outputArbitrary,
          damageArbitrary,
          fc.context(),
          ({text, records}, damageText, context) => {
            context.log(damageText(text));
            const parsed = parseUnlessRefused(damageText(text)) ?? {
              topics: [],
              groups: [],
              warnings: [],
            };
            const trueValues = listValues(records, checkedFields);
            const reportedText = [
              ...parsed.warnings,
              ...(parsed.rowErrors ?? []).map(error => error.name),
            ].join(' ');
            const wrongValues = listValues(parsed, checkedFields).filter(
              value =>
                // The preview asks for a missing group id.
                !trueValues.some(
                  trueValue =>
                    trueValue === value || `null ${trueValue.replace(/^\S+ /, '')}` === value,
                ) && !reportedText.split(/[ ,]/).includes(value.split(' ')[0]),
            );

            expect(wrongValues).toEqual([]);
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );

  test.each(Object.entries(LOSSLESS_DAMAGE))(
    '%s loses no value without a report',
    (_damageName, damageArbitrary) => {
      fc.assert(
        fc.property(
          outputArbitrary,
          damageArbitrary,
          fc.context(),
          ({text, records}, damageText, context) => {
            context.log(damageText(text));
            const parsed = parseUnlessRefused(damageText(text));
            const usualWarnings = parseInput(text).warnings;
            const isReported =
              parsed === null ||
              parsed.table !== undefined ||
              parsed.rowErrors.length > 0 ||
              parsed.warnings.some(warning => !usualWarnings.includes(warning));
            const values = isReported ? [] : listValues(parsed, fields);

            expect(values).toEqual(isReported ? [] : listValues(records, fields));
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );
});
