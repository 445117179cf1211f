import type {IncomingMessage, ServerResponse} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {require as requireTypeScript} from 'tsx/cjs/api';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {PDF_ENDPOINT_PATH} from './pdfEndpoint.mts';

type PrintPdfModule = typeof import('../printPdf');

async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // text/html requires a CORS preflight, so other websites cannot start Chromium.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'text/html') {
    response.writeHead(400).end('Expected a POST request with Content-Type: text/html');
    return;
  }
  // Vite's configuration may import only ES modules, and .ts files in this package are CommonJS.
  const {printPdf}: PrintPdfModule = requireTypeScript('../printPdf.ts', import.meta.url);
  const pdfBytes = await printPdf(await readText(request));
  response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdfBytes);
}

function addPdfEndpoint({middlewares}: ViteDevServer | PreviewServer): void {
  middlewares.use(PDF_ENDPOINT_PATH, (request, response, next) => {
    handlePdfRequest(request, response).catch(next);
  });
}

export function createPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPdfEndpoint,
    configurePreviewServer: addPdfEndpoint,
  };
}
