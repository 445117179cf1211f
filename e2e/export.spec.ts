import {execFileSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import {DISCLAIMER} from '../src/presentation/disclaimer';
import {buildTopic} from '../test/support/builders';
import {openSampleWorkspace, openWorkspace, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const PACKET_FILE_NAMES = [
  expect.stringMatching(/-report\.pdf$/),
  expect.stringMatching(/-workspace\.json$/),
  expect.stringMatching(/-topic-changes\.csv$/),
  expect.stringMatching(/-partition-plan\.json$/),
  expect.stringMatching(/-runbook\.md$/),
];

const UNDERSIZED_TOPICS = Array.from({length: 20}, (_, index) =>
  buildTopic({id: `topic-${index}`, name: `events.${index}`, partitions: 4}),
);

async function downloadPacket(page) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await pressButton(page, 'Export');
  await Promise.all([
    page.waitForEvent('download', () => downloads.length === PACKET_FILE_NAMES.length),
    pressButton(page, 'Share packet'),
  ]);
  return downloads;
}

/** Returns the text of each page of the packet's PDF, with whitespace collapsed. */
async function downloadReportPages(page) {
  const [report] = await downloadPacket(page);
  const text = execFileSync('pdftotext', [await report.path(), '-'], {encoding: 'utf8'});
  return text.split('\f').map(pageText => pageText.replace(/\s+/g, ' '));
}

async function downloadFindingPages(page) {
  await openWorkspace(page, {topics: UNDERSIZED_TOPICS}, 'More');
  const pages = await downloadReportPages(page);
  // The summary, which precedes the sign-off, also names topics.
  return pages
    .map(pageText => pageText.replace(/.*Sign-off/, ''))
    .filter(pageText => pageText.includes('events.'));
}

test.beforeEach(({page}) => page.goto('/'));

test('downloads every file of the packet', async ({page}) => {
  await openSampleWorkspace(page, 'More');

  const downloads = await downloadPacket(page);

  expect(downloads.map(download => download.suggestedFilename())).toEqual(PACKET_FILE_NAMES);
});

test('prints the disclaimer in the PDF', async ({page}) => {
  await openSampleWorkspace(page, 'More');

  const [firstPageText] = await downloadReportPages(page);

  expect(firstPageText).toContain(DISCLAIMER);
});

test('repeats the table header on each page of findings', async ({page}) => {
  const findingPages = await downloadFindingPages(page);

  expect(findingPages.length).toBeGreaterThan(1);
  expect(findingPages.filter(pageText => !pageText.includes('Finding and evidence'))).toEqual([]);
});

test('prints the first and last line of each finding on the same page', async ({page}) => {
  const findingPages = await downloadFindingPages(page);

  const countPerPage = text => findingPages.map(pageText => pageText.split(text).length - 1);
  expect(findingPages.length).toBeGreaterThan(1);
  expect(countPerPage('peak 50 MB/s')).toEqual(countPerPage('events.'));
});

test('saves the packet as one zip', async ({page}) => {
  await openSampleWorkspace(page, 'More');
  await pressButton(page, 'Export');
  await pressButton(page, 'Select all');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save to phone'),
  ]);

  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual(PACKET_FILE_NAMES);
});
