import {generatePDF} from 'react-native-html-to-pdf';
import {bytesByPath} from '../../../test/support/fakeReactNativeFs';
import {renderPdf} from './pdfService';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/support/fakeReactNativeFs'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.useFakeTimers();

const HTML = '<h1>Report</h1>';
const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);

async function writePdfFile() {
  bytesByPath.set('/app/tmp/report.pdf', Buffer.from(PDF_BYTES));
  return {filePath: '/app/tmp/report.pdf'};
}

beforeEach(() => {
  generatePDF.mockReset().mockImplementation(writePdfFile);
});

test('returns the bytes of the generated file', async () => {
  expect(await renderPdf(HTML)).toEqual(PDF_BYTES);
});

test('requests white A4 pages', async () => {
  await renderPdf(HTML);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({html: HTML, width: 595, height: 842, bgColor: '#FFFFFF'}),
  );
});

test('deletes the generated file', async () => {
  await renderPdf(HTML);

  expect(bytesByPath.size).toBe(0);
});

test('rejects when the library resolves without writing the file', async () => {
  generatePDF.mockResolvedValue({filePath: '/app/tmp/missing.pdf'});

  await expect(renderPdf(HTML)).rejects.toThrow('ENOENT');
});

test('does not start a conversion while another is running', async () => {
  generatePDF.mockImplementationOnce(() =>
    new Promise(resolve => setTimeout(resolve, 1_000)).then(writePdfFile),
  );

  const conversions = Promise.all([renderPdf(HTML), renderPdf(HTML)]);
  await jest.advanceTimersByTimeAsync(999);
  const startedCount = generatePDF.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);
  await conversions;

  expect(startedCount).toBe(1);
});

test('rejects a conversion that has not settled after 35 seconds', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const errorPromise = renderPdf(HTML).catch(error => error);
  await jest.advanceTimersByTimeAsync(35_000);

  expect(await errorPromise).toEqual(new Error('generatePDF timed out: timeoutMs=35000'));
});

test('runs the next conversion after a failure', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await expect(renderPdf(HTML)).rejects.toThrow('PDF_WRITE_FAILED');

  expect(await renderPdf(HTML)).toEqual(PDF_BYTES);
});
