import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {bytesByPath, unlink} from '../../../test/support/fakeReactNativeFs';
import {pickFile} from './filePickerService';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/support/fakeReactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));

const MAX_BYTE_COUNT = 4;
const UTF_16_BYTES = [0xff, 0xfe, 0x61, 0x00];

function mockPickedDocument(bytes, metadata = {}) {
  pick.mockResolvedValue([
    {uri: 'content://documents/1', name: 'topics.csv', size: bytes.length, ...metadata},
  ]);
  keepLocalCopy.mockImplementation(async () => {
    bytesByPath.set('/app cache/1/import', Buffer.from(bytes));
    return [{status: 'success', localUri: 'file:///app%20cache/1/import'}];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  bytesByPath.clear();
});

test('returns the unchanged bytes of a file of exactly maxByteCount', async () => {
  mockPickedDocument(UTF_16_BYTES);

  expect(await pickFile(MAX_BYTE_COUNT)).toEqual({
    kind: 'picked',
    fileName: 'topics.csv',
    bytes: new Uint8Array(UTF_16_BYTES),
  });
});

test('picks in import mode, which leaves the original file in place', async () => {
  mockPickedDocument(UTF_16_BYTES);

  await pickFile(MAX_BYTE_COUNT);

  expect(pick).toHaveBeenCalledWith({mode: 'import', type: ['*/*']});
});

test('deletes the directory of the temporary copy', async () => {
  mockPickedDocument(UTF_16_BYTES);

  await pickFile(MAX_BYTE_COUNT);

  expect(unlink.mock.calls).toEqual([['/app cache/1']]);
});

test('returns the file when the temporary copy cannot be deleted', async () => {
  mockPickedDocument(UTF_16_BYTES);
  unlink.mockRejectedValueOnce(new Error('EBUSY'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await pickFile(MAX_BYTE_COUNT)).toMatchObject({kind: 'picked'});
});

test('refuses a file by its reported size without copying it', async () => {
  mockPickedDocument([], {size: 5});

  const result = await pickFile(MAX_BYTE_COUNT);

  expect(result).toEqual({kind: 'tooLarge', fileName: 'topics.csv', byteCount: 5});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses a file by the size of its copy when the provider reports no size', async () => {
  mockPickedDocument([1, 2, 3, 4, 5], {size: null});

  expect(await pickFile(MAX_BYTE_COUNT)).toMatchObject({kind: 'tooLarge', byteCount: 5});
});

test('uses a fallback name when the provider reports no name', async () => {
  mockPickedDocument(UTF_16_BYTES, {name: null});

  expect(await pickFile(MAX_BYTE_COUNT)).toMatchObject({fileName: 'Unnamed file'});
});

test('returns zero bytes for an empty file that Android fails to copy', async () => {
  mockPickedDocument([]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);

  expect(await pickFile(MAX_BYTE_COUNT)).toMatchObject({kind: 'picked', bytes: new Uint8Array()});
});

test('rejects when the copy fails', async () => {
  mockPickedDocument(UTF_16_BYTES);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(pickFile(MAX_BYTE_COUNT)).rejects.toThrow('copyError=ENOSPC');
});

test('returns cancelled when the user closes the picker', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFile(MAX_BYTE_COUNT)).toEqual({kind: 'cancelled'});
});

test('rejects with any other picker error', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(pickFile(MAX_BYTE_COUNT)).rejects.toEqual({code: 'NULL_PRESENTER'});
});
