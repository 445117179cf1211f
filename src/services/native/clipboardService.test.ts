import Clipboard from '@react-native-clipboard/clipboard';
import {readText, writeText} from './clipboardService';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('readText returns the text of the clipboard', async () => {
  Clipboard.getString.mockResolvedValue('GROUP TOPIC');

  expect(await readText()).toBe('GROUP TOPIC');
});

test('readText returns no text for an image copied on Android', async () => {
  Clipboard.getString.mockResolvedValue('null');

  expect(await readText()).toBe('');
});

test('writeText passes the text unchanged', async () => {
  await writeText('kafka-topics.sh \\\n  --list');

  expect(Clipboard.setString).toHaveBeenCalledWith('kafka-topics.sh \\\n  --list');
});
