import type {IncomingMessage, ServerResponse} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import type {Plugin} from 'vite';
import {printPdf} from '../printPdf';
import {PDF_ENDPOINT_PATH} from './pdfEndpoint';

async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // text/html requires a CORS preflight, so other websites cannot start Chromium.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'text/html') {
    response.writeHead(400).end('Expected a POST request with Content-Type: text/html');
    return;
  }
  const pdfBytes = await printPdf(await readText(request));
  response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdfBytes);
}

export function createPdfPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer(server) {
      server.middlewares.use(PDF_ENDPOINT_PATH, (request, response, next) => {
        handlePdfRequest(request, response).catch(next);
      });
    },
  };
}
