import type {ReceivedFileService} from '../../../src/services/types';
import {readBrowserFile} from './filePickerService';

/** A file dropped on the page stands in for one that another app opens with this one. */
export function createReceivedFileService(): ReceivedFileService {
  const filesByUri = new Map<string, File>();
  return {
    subscribe(listener) {
      function receiveDrop(event: DragEvent): void {
        const file = event.dataTransfer?.files[0];
        if (file !== undefined) {
          event.preventDefault();
          const uri = `drop:${filesByUri.size}`;
          filesByUri.set(uri, file);
          listener({uri, fileName: file.name});
        }
      }

      const controller = new AbortController();
      const {signal} = controller;
      window.addEventListener('dragover', event => event.preventDefault(), {signal});
      window.addEventListener('drop', receiveDrop, {signal});
      return () => controller.abort();
    },

    readFile: ({uri}, maxByteCount) => readBrowserFile(filesByUri.get(uri), maxByteCount),
  };
}
