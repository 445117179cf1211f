import initSqlJs from 'sql.js';
import {createSqlJsDatabaseService} from '../../dev/sqlJsDatabase';
import {TEST_TIMESTAMP} from './builders';

function encodeText(text) {
  return new Uint8Array(Buffer.from(text, 'utf8'));
}

/** Returns the enqueued files in order, and a cancellation when the queue is empty. */
function createFakeFilePickerService() {
  const queuedFiles = [];
  return {
    enqueueFile(fileName, textOrBytes) {
      const bytes =
        typeof textOrBytes === 'string' ? encodeText(textOrBytes) : new Uint8Array(textOrBytes);
      queuedFiles.push({fileName, bytes});
    },

    async pickFile(maxByteCount) {
      const file = queuedFiles.shift();
      if (file === undefined) {
        return {kind: 'cancelled'};
      }
      if (file.bytes.length > maxByteCount) {
        return {kind: 'tooLarge', fileName: file.fileName, byteCount: file.bytes.length};
      }
      return {kind: 'picked', ...file};
    },
  };
}

/** `sendFile` acts as another app that opens a file with this one. */
function createFakeReceivedFileService() {
  const listeners = new Set();
  const {enqueueFile, pickFile} = createFakeFilePickerService();
  return {
    sendFile(fileName, textOrBytes) {
      enqueueFile(fileName, textOrBytes);
      listeners.forEach(listener => listener({uri: `content://chat/${fileName}`, fileName}));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    readFile: (_file, maxByteCount) => pickFile(maxByteCount),
  };
}

function createFakePdfService() {
  const renderedHtml = [];
  return {
    renderedHtml,

    async renderPdf(html) {
      renderedHtml.push(html);
      return encodeText('%PDF-1.4\n');
    },
  };
}

function createFakeShareService() {
  const sharedDirectoryNames = [];
  const sharedFiles = [];
  const sharedTexts = [];
  const savedFiles = [];
  return {
    sharedDirectoryNames,
    sharedFiles,
    sharedTexts,
    savedFiles,

    async shareFiles(directoryName, files) {
      sharedDirectoryNames.push(directoryName);
      sharedFiles.push(...files);
    },

    async shareText(text) {
      sharedTexts.push(text);
    },

    async saveFile(file) {
      savedFiles.push(file);
      return 'saved';
    },
  };
}

function createFakeClipboardService() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,

    async writeText(text) {
      clipboardText = text;
    },
  };
}

function createFakeClock() {
  let currentTime = new Date(TEST_TIMESTAMP);
  return {
    getCurrentTime: () => new Date(currentTime),

    setCurrentTime(time) {
      currentTime = time;
    },
  };
}

function createSequentialIdGenerator() {
  let idCount = 0;
  return {createId: () => `id-${++idCount}`};
}

/** Returns `Services` with an empty in-memory SQLite database and fakes that record their input. */
export async function createFakeServices(overrides = {}) {
  const {Database} = await initSqlJs();
  return {
    databaseService: createSqlJsDatabaseService(new Database()),
    filePickerService: createFakeFilePickerService(),
    receivedFileService: createFakeReceivedFileService(),
    pdfService: createFakePdfService(),
    shareService: createFakeShareService(),
    clipboardService: createFakeClipboardService(),
    clock: createFakeClock(),
    idGenerator: createSequentialIdGenerator(),
    ...overrides,
  };
}
