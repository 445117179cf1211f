import type {PdfService} from '../../../src/services/types';
import {PDF_ENDPOINT_PATH} from '../pdfEndpoint.mts';

const PDF_TIMEOUT_MS = 120_000;

export const pdfService: PdfService = {
  async renderPdf(html) {
    const response = await fetch(PDF_ENDPOINT_PATH, {
      method: 'POST',
      headers: {'Content-Type': 'text/html'},
      body: html,
      signal: AbortSignal.timeout(PDF_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${PDF_ENDPOINT_PATH} failed: status=${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
