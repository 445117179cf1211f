import type {Services} from '../types';
import {createDatabaseService} from './databaseService';
import {createId} from './idGenerator';
import {subscribeToReceivedFiles} from './receivedFiles';

/** Most native modules load on first use. On iOS, loading PDF creates a web view. */
export function createNativeServices(): Services {
  return {
    databaseService: createDatabaseService(),
    filePickerService: {
      pickFile: async maxByteCount => (await import('./filePickerService')).pickFile(maxByteCount),
    },
    receivedFileService: {
      subscribe: subscribeToReceivedFiles,
      readFile: async (file, maxByteCount) =>
        (await import('./filePickerService')).readReceivedFile(file, maxByteCount),
    },
    pdfService: {
      renderPdf: async html => (await import('./pdfService')).renderPdf(html),
    },
    shareService: {
      shareFiles: async (directoryName, files) =>
        (await import('./shareService')).shareFiles(directoryName, files),
      shareText: async text => (await import('./shareService')).shareText(text),
      saveFile: async file => (await import('./shareService')).saveFile(file),
    },
    clipboardService: {
      readText: async () => (await import('./clipboardService')).readText(),
      writeText: async text => (await import('./clipboardService')).writeText(text),
    },
    clock: {getCurrentTime: () => new Date()},
    idGenerator: {createId},
  };
}
