import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {ExportFile} from '../types';
import {writeExportFiles} from './exportDirectory';
import {catchCancellation} from './pickerCancellation';

export async function shareFiles(directoryName: string, files: ExportFile[]): Promise<void> {
  // With empty `urls`, Share.open never settles on iOS.
  if (files.length === 0) {
    throw new Error(`Expected at least one file: directoryName=${directoryName}`);
  }
  const urls = await writeExportFiles(directoryName, files);
  // Android sends `urls` as ACTION_SEND_MULTIPLE, which apps that take one file do not receive.
  const content = urls.length === 1 ? {url: urls[0]} : {urls};
  // The result is ignored because Android can report `success: false` after sharing.
  await Share.open({...content, failOnCancel: false});
}

export async function shareText(text: string): Promise<void> {
  await Share.open({message: text, failOnCancel: false});
}

export async function saveFile(file: ExportFile): Promise<'saved' | 'cancelled'> {
  const {fileName, mimeType} = file;
  const sourceUris = await writeExportFiles('save', [file]);
  const results = await saveDocuments({sourceUris, fileName, mimeType, copy: true}).catch(
    catchCancellation,
  );
  if (results === null) {
    return 'cancelled';
  }
  const [{error}] = results;
  if (error) {
    throw new Error(`saveDocuments failed: fileName=${fileName}, error=${error}`);
  }
  return 'saved';
}
