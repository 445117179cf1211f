import {gzipSync as gzipWithZlib} from 'node:zlib';
import {strToU8, zipSync} from 'fflate';
import {formatGroupTable, getImportError, parseInput} from '../../../test/support/kafkaSamples';

const TOPIC_TEXT = 'Topic: orders PartitionCount: 6 ReplicationFactor: 3 Configs:\n';
const CSV_TEXT = 'name,partitions\norders,6\n';

function createZip(textsByName) {
  return zipSync(
    Object.fromEntries(Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)])),
  );
}

/** Overwrites the unpacked size in the directory entry of a zip's only file. */
function declareZipSize(zipBytes, byteCount) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['a gzip file', gzipWithZlib(TOPIC_TEXT)],
  ['a zipped spreadsheet', createZip({'topics.csv': CSV_TEXT})],
  ['a zip from macOS', createZip({'topics.csv': CSV_TEXT, '__MACOSX/._topics.csv': 'x'})],
])('reads %s by its contents', (_description, bytes) => {
  expect(parseInput(bytes).topics).toMatchObject([{name: 'orders', partitions: 6}]);
});

test('reads the tool output of several zipped files together', () => {
  const zipBytes = createZip({
    'lag-2.txt': `2026-06-03T15:01:00Z\n${formatGroupTable([0, 0, 1_200])}`,
    'lag-1.txt': `2026-06-03T15:00:00Z\n${formatGroupTable([0, 0, 600])}`,
    'topics.txt': TOPIC_TEXT,
  });

  expect(parseInput(zipBytes)).toMatchObject({
    topics: [{partitions: 6}],
    groups: [{lag: 1_200, produceRate: 10}],
  });
});

test('names the zipped files that it does not read', () => {
  const {warnings} = parseInput(createZip({'topics.txt': TOPIC_TEXT, 'owners.csv': CSV_TEXT}));

  expect(warnings[0]).toContain('Not read from the zip: owners.csv.');
});

test.each([
  ['two zipped spreadsheets', createZip({'a.csv': CSV_TEXT, 'b.csv': CSV_TEXT}), 'a.csv and b.csv'],
  ['an Excel workbook', createZip({'xl/workbook.xml': '<workbook/>'}), 'workbook'],
  ['a truncated zip', createZip({'topics.txt': TOPIC_TEXT}).slice(0, 60), 'damaged'],
  [
    'a zip that declares 65 MB',
    declareZipSize(zipSync({'a.txt': strToU8(TOPIC_TEXT)}, {level: 0}), 65_000_000),
    'unpacks to 65 MB',
  ],
  [
    'a zip that declares less than it holds',
    declareZipSize(createZip({'a.txt': TOPIC_TEXT}), 10),
    'damaged',
  ],
  ['a truncated gzip file', gzipWithZlib(TOPIC_TEXT).subarray(0, 40), 'incomplete'],
  ['a gzip file of 65 MB', gzipWithZlib(Buffer.alloc(65_000_000), {level: 1}), 'limit of 64 MB'],
])('refuses %s', (_description, bytes, expectedReason) => {
  expect(getImportError(bytes).reason).toContain(expectedReason);
});
