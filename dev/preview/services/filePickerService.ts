import type {FilePickerService, FilePickResult} from '../../../src/services/types';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export async function readBrowserFile(
  file: File | undefined,
  maxByteCount: number,
): Promise<FilePickResult> {
  if (file === undefined) {
    return {kind: 'cancelled'};
  }
  if (file.size > maxByteCount) {
    return {kind: 'tooLarge', fileName: file.name, byteCount: file.size};
  }
  return {kind: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

export const filePickerService: FilePickerService = {
  pickFile: async maxByteCount => readBrowserFile(await openFileDialog(), maxByteCount),
};
