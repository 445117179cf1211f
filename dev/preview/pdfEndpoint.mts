/** Takes HTML in a POST request and responds with the PDF. */
export const PDF_ENDPOINT_PATH = '/print-pdf';
