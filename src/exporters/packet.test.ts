import fc from 'fast-check';
import {strToU8, unzipSync} from 'fflate';
import {addDecisions, buildExportSource} from '../../test/support/exportSources';
import {workspaceArbitrary} from '../../test/support/workspaceArbitrary';
import {DISCLAIMER} from '../presentation/disclaimer';
import {ARTIFACT_KINDS} from './artifacts';
import {buildArtifact, bundleArtifacts, renderArtifactText} from './packet';

const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0xff]);
const PDF_ARTIFACT = {fileName: 'a.pdf', mimeType: 'application/pdf', content: PDF_BYTES};
const CSV_ARTIFACT = {fileName: 'b.csv', mimeType: 'text/csv', content: 'owner\r\n支付'};

const decidedWorkspaceArbitrary = fc.oneof(
  workspaceArbitrary,
  workspaceArbitrary.map(data => addDecisions(data)),
);

function reverseTables(data) {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      Array.isArray(value) ? [...value].reverse() : value,
    ]),
  );
}

describe.each(ARTIFACT_KINDS)('%s', kind => {
  const renderText = records => renderArtifactText(kind, buildExportSource(records));

  test('carries the disclaimer in an empty workspace', () => {
    expect(renderText({})).toContain(DISCLAIMER);
  });

  test('does not depend on the order of the records', () => {
    fc.assert(
      fc.property(decidedWorkspaceArbitrary, data => {
        expect(renderText(reverseTables(data))).toBe(renderText(data));
      }),
      {seed: 320},
    );
  });

  test('never prints NaN, Infinity or undefined', () => {
    fc.assert(
      fc.property(decidedWorkspaceArbitrary, data => {
        expect(renderText(data).match(/.{0,40}(NaN|Infinity|undefined)/g)).toBeNull();
      }),
      {seed: 321},
    );
  });
});

test('uses the printed PDF as the content of the report', async () => {
  const artifact = await buildArtifact('report', buildExportSource(), async () => PDF_BYTES);

  expect(artifact).toEqual({...PDF_ARTIFACT, fileName: 'peak-season-2027-01-09-report.pdf'});
});

test('does not zip a single artifact', async () => {
  const file = await bundleArtifacts([PDF_ARTIFACT], buildExportSource(), jest.fn());

  expect(file).toBe(PDF_ARTIFACT);
});

test('zips several artifacts into one directory', async () => {
  const {content} = await bundleArtifacts(
    [PDF_ARTIFACT, CSV_ARTIFACT],
    buildExportSource(),
    jest.fn(),
  );

  expect(unzipSync(content)).toEqual({
    'peak-season-2027-01-09/a.pdf': PDF_BYTES,
    'peak-season-2027-01-09/b.csv': strToU8('owner\r\n支付'),
  });
});

test.each(ARTIFACT_KINDS)('says in the %s that records were unreadable', kind => {
  const source = buildExportSource({}, {unreadableRecordCount: 1});

  expect(renderArtifactText(kind, source)).toContain('1 stored record could not be read');
});
