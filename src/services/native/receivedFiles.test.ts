import {unlink} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import {subscribeToReceivedFiles} from './receivedFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: {getInitialURL: jest.fn(), addEventListener: jest.fn()},
}));

/** Resolves to the list that collects the received files. */
async function subscribeAfterLaunch(launchUrl) {
  const files = [];
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  subscribeToReceivedFiles(file => files.push(file));
  await new Promise(setImmediate);
  return files;
}

beforeEach(() => jest.clearAllMocks());

test('reports the file that launched the app on iOS', async () => {
  const uri = 'file:///Documents/Inbox/lag%20%231%2050%25.txt';

  expect(await subscribeAfterLaunch(uri)).toEqual([{uri, fileName: 'lag #1 50%.txt'}]);
});

test('takes the file name from the fragment on Android', async () => {
  const files = await subscribeAfterLaunch(
    'content://chat/files/17#1799463600000/all%20groups.txt',
  );

  expect(files).toEqual([{uri: 'content://chat/files/17', fileName: 'all groups.txt'}]);
});

test('reports a launch file once', async () => {
  await subscribeAfterLaunch('file:///Documents/Inbox/once.txt');

  expect(await subscribeAfterLaunch('file:///Documents/Inbox/once.txt')).toEqual([]);
});

test('reports a file that arrives while the app runs', async () => {
  const files = await subscribeAfterLaunch(null);

  const [[, emitUrlEvent]] = Linking.addEventListener.mock.calls;
  emitUrlEvent({url: 'file:///Documents/Inbox/topics.csv'});

  expect(files).toMatchObject([{fileName: 'topics.csv'}]);
});

test('deletes earlier files at a launch without a file', async () => {
  await subscribeAfterLaunch(null);

  expect(unlink).toHaveBeenCalledWith('/Documents/Inbox');
});

test('does not delete the file that launched the app', async () => {
  await subscribeAfterLaunch('file:///Documents/Inbox/kept.txt');

  expect(unlink).not.toHaveBeenCalled();
});
