import {fileURLToPath} from 'node:url';
import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {bytesByPath} from '../../../test/support/fakeReactNativeFs';
import {deleteExportFiles} from './exportDirectory';
import {saveFile, shareFiles, shareText} from './shareService';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/support/fakeReactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const RUNBOOK = {fileName: 'runbook.md', mimeType: 'text/markdown', content: '8 → 12 🚀'};
const REPORT = {
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array([0x00, 0xff]),
};

function listSharedPaths() {
  return Share.open.mock.calls
    .flatMap(([{url, urls}]) => urls ?? [url])
    .map(url => fileURLToPath(url));
}

function listSharedBytes() {
  return listSharedPaths().map(path => bytesByPath.get(path));
}

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({success: true});
  saveDocuments.mockReset().mockResolvedValue([{error: null}]);
  bytesByPath.clear();
});

describe('shareFiles', () => {
  test('writes string content as UTF-8', async () => {
    await shareFiles('packet', [RUNBOOK]);

    expect(listSharedBytes()).toEqual([Buffer.from('8 → 12 🚀', 'utf8')]);
  });

  test('writes binary content unchanged', async () => {
    await shareFiles('packet', [REPORT]);

    expect(listSharedBytes()).toEqual([Buffer.from([0x00, 0xff])]);
  });

  test('passes one file as `url`', async () => {
    await shareFiles('packet', [REPORT]);

    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/report\.pdf$/),
      failOnCancel: false,
    });
  });

  test('passes several files as `urls`', async () => {
    await shareFiles('packet', [REPORT, RUNBOOK]);

    expect(Share.open.mock.calls[0][0].urls).toHaveLength(2);
  });

  test('percent-encodes reserved characters in URIs', async () => {
    await shareFiles('50% #1?', [{...RUNBOOK, fileName: 'größe #2.md'}]);

    expect(listSharedPaths()).toEqual([expect.stringContaining('/50% #1?/größe #2.md')]);
  });

  test('does not overwrite an earlier export with the same names', async () => {
    await shareFiles('packet', [{...RUNBOOK, content: 'first'}]);
    await shareFiles('packet', [{...RUNBOOK, content: 'second'}]);

    expect(listSharedBytes().map(String)).toEqual(['first', 'second']);
  });

  test.each([
    ['..', 'runbook.md'],
    ['packet', '../runbook.md'],
  ])('rejects directoryName=%s with fileName=%s', async (directoryName, fileName) => {
    await expect(shareFiles(directoryName, [{...RUNBOOK, fileName}])).rejects.toThrow(
      'Expected a single path segment',
    );
  });

  test('rejects an empty file list', async () => {
    await expect(shareFiles('packet', [])).rejects.toThrow('Expected at least one file');
  });

  test('resolves when the user closes the share sheet', async () => {
    Share.open.mockImplementation(async ({failOnCancel = true}) =>
      failOnCancel ? Promise.reject(new Error('User did not share')) : {success: false},
    );

    await expect(shareFiles('packet', [RUNBOOK])).resolves.toBeUndefined();
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(shareFiles('packet', [RUNBOOK])).rejects.toThrow('activityError');
  });
});

test('shareText passes the text as the message', async () => {
  await shareText('Drains in 60 min');

  expect(Share.open).toHaveBeenCalledWith({message: 'Drains in 60 min', failOnCancel: false});
});

describe('saveFile', () => {
  test('passes the written file with its name and MIME type to the save dialog', async () => {
    await saveFile(REPORT);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [...bytesByPath.keys()].map(path => `file://${path}`),
      fileName: 'report.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test('returns saved after the destination is written', async () => {
    expect(await saveFile(REPORT)).toBe('saved');
  });

  test('returns cancelled when the user closes the save dialog', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await saveFile(REPORT)).toBe('cancelled');
  });

  test('rejects when the result contains an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream'}]);

    await expect(saveFile(REPORT)).rejects.toThrow('error=No output stream');
  });
});

test('deleteExportFiles deletes exports and no other cache file', async () => {
  bytesByPath.set('/app/Library/Caches/other', Buffer.from('other'));
  await shareFiles('packet', [RUNBOOK]);
  await saveFile(REPORT);

  await deleteExportFiles();

  expect([...bytesByPath.keys()]).toEqual(['/app/Library/Caches/other']);
});
