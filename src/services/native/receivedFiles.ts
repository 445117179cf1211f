import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import type {ReceivedFile} from '../types';
import {deleteTemporaryPath} from './fileSystem';

type ReceivedFileListener = (file: ReceivedFile) => void;

/** `getInitialURL` returns the same URL again when the app remounts after an error. */
let reportedLaunchUrl: string | undefined;

/** The file name ends the path on iOS, and the fragment that LinkingIntent.kt adds on Android. */
function parseReceivedUrl(url: string): ReceivedFile {
  return {
    uri: url.replace(/#.*/, ''),
    fileName: decodeURIComponent(url.slice(url.lastIndexOf('/') + 1)),
  };
}

async function reportLaunchFile(listener: ReceivedFileListener): Promise<void> {
  const url = await Linking.getInitialURL();
  if (!url) {
    // It has iOS's copies of files that were never imported, or Android's latest shared text.
    await deleteTemporaryPath(`${DocumentDirectoryPath}/Inbox`);
  } else if (url !== reportedLaunchUrl) {
    reportedLaunchUrl = url;
    listener(parseReceivedUrl(url));
  }
}

export function subscribeToReceivedFiles(listener: ReceivedFileListener): () => void {
  reportLaunchFile(listener).catch(error => console.warn('reportLaunchFile failed', error));
  const subscription = Linking.addEventListener('url', ({url}) => listener(parseReceivedUrl(url)));
  return () => subscription.remove();
}
