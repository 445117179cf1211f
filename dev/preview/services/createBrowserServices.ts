import type {Services} from '../../../src/services/types';
import {createDatabaseService} from './databaseService';
import {filePickerService} from './filePickerService';
import {pdfService} from './pdfService';
import {createReceivedFileService} from './receivedFileService';
import {shareService} from './shareService';

export function createBrowserServices(): Services {
  return {
    databaseService: createDatabaseService(),
    filePickerService,
    receivedFileService: createReceivedFileService(),
    pdfService,
    shareService,
    clipboardService: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    clock: {getCurrentTime: () => new Date()},
    idGenerator: {createId: () => crypto.randomUUID()},
  };
}
