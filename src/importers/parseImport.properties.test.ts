import fc from 'fast-check';
import {buildGroup, TEST_TIMESTAMP} from '../../test/support/builders';
import {
  getImportError,
  parseInput,
  readExpectedRecords,
  readSample,
  SAMPLE_NAMES,
  summarizeRecords,
} from '../../test/support/kafkaSamples';
import {groupSchema} from '../domain/schemas';
import {mergeToolRows} from './plan/mergeToolRows';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 1_000};

const GROUP_TABLE_NAMES = SAMPLE_NAMES.filter(name => /^(groups-describe|rpk-group)/.test(name));
const TEXT_TABLE_NAMES = SAMPLE_NAMES.filter(name => /\.(txt|prom)$/.test(name));
const TOOL_SAMPLE_NAMES = SAMPLE_NAMES.filter(name => !name.endsWith('.csv'));

function generateTruncatedSample(sampleNames) {
  return fc.constantFrom(...sampleNames).chain(sampleName =>
    fc.record({
      sampleName: fc.constant(sampleName),
      length: fc.noBias(fc.nat(readSample(sampleName).length)),
    }),
  );
}

function listPartitionValues(groups) {
  return groups.flatMap(group =>
    [group.snapshot, group.previousSnapshot]
      .flatMap(snapshot => snapshot?.partitions ?? [])
      .flatMap(({partition, ...values}) =>
        Object.entries(values)
          .filter(([key, value]) => key !== 'memberId' && value !== null)
          .map(
            ([key, value]) => `${group.groupId} ${group.topicName} ${partition} ${key}=${value}`,
          ),
      ),
  );
}

function listTopicValues(topics) {
  const keys = ['partitions', 'replicationFactor', 'retentionHours', 'cleanupPolicy'];
  return topics.flatMap(topic =>
    keys
      .filter(key => (topic[key] ?? null) !== null)
      .map(key => `${topic.name} ${key}=${topic[key]}`),
  );
}

/** Returns each length at which `text` ends between two digits of a row's offsets or lag. */
function listLengthsInsideNumbers(text) {
  return [...text.matchAll(/(?: +(?:-?\d+|-|unknown)){4,}(?=\s)/g)].flatMap(cells =>
    [...cells[0].matchAll(/[\d-](?=\d)/g)].map(digit => cells.index + digit.index + 1),
  );
}

test.each(GROUP_TABLE_NAMES)('a row of %s truncated inside a number is a row error', sampleName => {
  const text = readSample(sampleName);
  const lengths = listLengthsInsideNumbers(text);

  expect(lengths.length).toBeGreaterThan(0);
  for (const length of lengths) {
    for (const ending of ['', '\n', '...', '\n```\n', ' [truncated]']) {
      const truncatedText = text.slice(0, length);
      const {rowErrors} = parseInput(truncatedText + ending);

      expect(rowErrors.map(error => error.lineNumber)).toEqual([truncatedText.split('\n').length]);
    }
  }
});

test('a truncated sample has no value that the whole sample lacks', () => {
  fc.assert(
    fc.property(generateTruncatedSample(TOOL_SAMPLE_NAMES), ({sampleName, length}) => {
      const text = readSample(sampleName);
      fc.pre(getImportError(text.slice(0, length)) === null);
      const whole = parseInput(text);
      const truncated = parseInput(text.slice(0, length));

      expect(listTopicValues(whole.topics)).toEqual(
        expect.arrayContaining(listTopicValues(truncated.topics)),
      );
      expect(listPartitionValues(whole.groups)).toEqual(
        expect.arrayContaining(listPartitionValues(truncated.groups)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a truncated member id is never counted as another consumer', () => {
  fc.assert(
    fc.property(generateTruncatedSample(GROUP_TABLE_NAMES), ({sampleName, length}) => {
      const text = readSample(sampleName).slice(0, length);
      fc.pre(getImportError(text) === null);
      const expectedGroups = readExpectedRecords(sampleName).groups;

      for (const {groupId, topicName, consumers} of parseInput(text).groups) {
        const expectedGroup = expectedGroups.find(
          group => group.groupId === groupId && group.topicName === topicName,
        );
        expect(consumers ?? 0).toBeLessThanOrEqual(expectedGroup.consumers ?? 0);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('any spacing between cells gives the same records', () => {
  const separators = fc.array(fc.constantFrom(' ', '  ', '\t', '\u00a0', ' \t ', '       '), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.constantFrom(...TEXT_TABLE_NAMES), separators, (sampleName, replacements) => {
      let gapCount = 0;
      const text = readSample(sampleName).replace(
        /[ \t]+/g,
        () => replacements[gapCount++ % replacements.length],
      );

      expect(summarizeRecords(parseInput(text))).toEqual(readExpectedRecords(sampleName));
    }),
    PROPERTY_OPTIONS,
  );
});

describe('a corrupted sample', () => {
  const insertion = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.constantFrom('\n', ' ', '-', '"', '{', ']', ':', '*a', '```', '9999999999999', '1e999'),
  );
  const edit = fc.record({position: fc.noBias(fc.nat()), deletedCount: fc.nat(30), insertion});
  const corruptedText = fc
    .tuple(fc.constantFrom(...SAMPLE_NAMES), fc.array(edit, {minLength: 1, maxLength: 8}))
    .map(([sampleName, edits]) => edits.reduce(applyEdit, readSample(sampleName)));

  function applyEdit(text, textEdit) {
    const index = textEdit.position % (text.length + 1);
    return text.slice(0, index) + textEdit.insertion + text.slice(index + textEdit.deletedCount);
  }

  test('causes no exception other than ImportError', () => {
    fc.assert(
      fc.property(corruptedText, text => {
        expect(() => getImportError(text)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives only groups that satisfy the stored schema', () => {
    fc.assert(
      fc.property(corruptedText, text => {
        fc.pre(getImportError(text) === null);
        for (const row of parseInput(text).groups) {
          const context = {timestamp: TEST_TIMESTAMP, options: {intervalSeconds: 60}};
          const {group} = mergeToolRows(buildGroup({subscriptions: []}), [row], new Map(), context);

          expect(groupSchema.safeParse(group).error).toBeUndefined();
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
