import {buildWorkspaceData} from '../../test/support/builders';
import {buildExportSource} from '../../test/support/exportSources';
import {getFileName, getPacketName} from './artifacts';

test('names a file after the workspace, the export date and its content', () => {
  expect(getFileName('runbook', buildExportSource())).toBe('peak-season-2027-01-09-runbook.md');
});

test.each([
  ['../../etc/passwd', 'etc-passwd'],
  ['-rf *', 'rf'],
  ['.hidden', 'hidden'],
  ['<b>"Q4"</b> `id`\n$(id) 100%', 'b-q4-b-id-id-100'],
  ['Zürich café', 'zurich-cafe'],
  ['支付', 'kafka-plan'],
  [`${'a'.repeat(47)} ${'b'.repeat(32)}`, 'a'.repeat(47)],
])('reduces the workspace name %j to %j', (name, expectedSlug) => {
  const source = buildExportSource({workspace: {...buildWorkspaceData().workspace, name}});

  expect(getPacketName(source)).toBe(`${expectedSlug}-2027-01-09`);
});
