import {generatePDF} from 'react-native-html-to-pdf';
import type {PDFResult} from 'react-native-html-to-pdf';
import {createTaskQueue} from '../../tasks/createTaskQueue';
import {deleteTemporaryPath, readBytes} from './fileSystem';

// A4 in points. `padding` and `bgColor` apply on iOS; Android uses the CSS `@page` margins.
const PAGE_OPTIONS = {width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'};

// On iOS a failed page load never settles. Android stays busy until its own 30-second timeout.
const CONVERSION_TIMEOUT_MS = 35_000;

const enqueueConversion = createTaskQueue();

function generatePdfWithTimeout(html: string): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`generatePDF timed out: timeoutMs=${CONVERSION_TIMEOUT_MS}`));
    }, CONVERSION_TIMEOUT_MS);
    generatePDF({html, ...PAGE_OPTIONS})
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function convertHtml(html: string): Promise<Uint8Array> {
  const {filePath} = await generatePdfWithTimeout(html);
  try {
    // iOS resolves even if it could not write `filePath`; this read then rejects.
    return await readBytes(filePath);
  } finally {
    await deleteTemporaryPath(filePath);
  }
}

/** Serializes conversions, because the native module holds the state of only one. */
export function renderPdf(html: string): Promise<Uint8Array> {
  return enqueueConversion(() => convertHtml(html));
}
