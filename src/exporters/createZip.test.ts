import {strFromU8, unzipSync} from 'fflate';
import {TEST_TIMESTAMP} from '../../test/support/builders';
import {createZip} from './createZip';

const ONE_MEBIBYTE_TEXT = '0123456789abcdef'.repeat(65_536);

test.each([
  ['an empty entry', ''],
  ['an entry that spans several slices', `${ONE_MEBIBYTE_TEXT}end`],
])('stores %s', async (_description, content) => {
  const bytes = await createZip([{path: 'a.txt', content}], TEST_TIMESTAMP, async () => {});

  expect(strFromU8(unzipSync(bytes)['a.txt'])).toBe(content);
});

test('reports progress before each slice', async () => {
  const onProgress = jest.fn();

  await createZip([{path: 'a.txt', content: ONE_MEBIBYTE_TEXT}], TEST_TIMESTAMP, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});
