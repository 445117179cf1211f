import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createExportSource} from '../src/exporters/exportSource';
import {renderReport} from '../src/exporters/report/renderReport';
import {createSampleWorkspaceData} from '../src/features/workspaces/sample/sampleWorkspace';
import {printPdf} from './printPdf';

/** Fixed, so that the report's content changes only with the code. */
const TIMESTAMP = '2027-01-09T09:00:00.000Z';
const OUTPUT_PATH = path.join(__dirname, '../docs/sample-report.pdf');

async function writeSampleReport(): Promise<void> {
  let idCount = 0;
  const data = createSampleWorkspaceData({timestamp: TIMESTAMP, createId: () => `id-${++idCount}`});
  await writeFile(OUTPUT_PATH, await printPdf(renderReport(createExportSource(data, TIMESTAMP))));
  console.log(`Wrote ${OUTPUT_PATH}`);
}

writeSampleReport();
