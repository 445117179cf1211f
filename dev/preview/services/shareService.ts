import type {ExportFile, ShareService} from '../../../src/services/types';

function downloadFile({fileName, mimeType, content}: ExportFile): void {
  const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blobPart], {type: mimeType}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would pass to the share sheet or the save dialog. */
export const shareService: ShareService = {
  async shareFiles(_directoryName, files) {
    files.forEach(downloadFile);
  },

  async shareText(text) {
    downloadFile({fileName: 'shared-text.txt', mimeType: 'text/plain', content: text});
  },

  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
