import {readFile} from 'node:fs/promises';
import {buildEvidence} from '../../test/support/builders';
import {buildTopics} from '../../test/support/decisionBuilders';
import {locateText, openWorkspace, pressButton} from '../support/actions';
import {expect, test} from '../support/fixtures';

const EVIDENCE_TEXT = 'Consumers rely on per-key order.';
const RECORDS = {
  topics: buildTopics(3, {partitions: 6, proposedPartitions: 12}),
  evidence: [buildEvidence({entityId: 'topic-1', text: EVIDENCE_TEXT})],
};

test('an approver exports a packet whose runbook has only the accepted changes', async ({page}) => {
  await test.step('import the workspace', async () => {
    await page.goto('/');
    await openWorkspace(page, RECORDS, 'Decisions');
    await pressButton(page, 'Add 3 proposals to the log');
  });

  await test.step('read the evidence and reject one change', async () => {
    await pressButton(page, /^Raise events\.1 /);
    await expect(locateText(page, EVIDENCE_TEXT)).toBeVisible();
    await pressButton(page, 'Reject');
    await expect(locateText(page, 'Reject this decision?')).toBeVisible();
    await pressButton(page, 'Reject');
  });

  await test.step('accept the other changes', async () => {
    await pressButton(page, 'Select decisions');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Set owner and disposition');
    await page.getByRole('radio', {name: 'Accepted'}).click();
    await page.getByRole('textbox', {name: 'Owner'}).pressSequentially('sre-team');
    await pressButton(page, 'Save');
    await pressButton(page, 'Accept');
  });

  await test.step('export the packet', async () => {
    await pressButton(page, 'Export');
    const [runbook] = await Promise.all([
      page.waitForEvent('download', download => download.suggestedFilename().endsWith('.md')),
      pressButton(page, 'Share packet'),
    ]);

    const lines = (await readFile(await runbook.path(), 'utf8')).split('\n');
    expect(lines.filter(line => line.includes('--alter'))).toEqual([
      expect.stringContaining('events\\.2'),
      expect.stringContaining('events\\.3'),
    ]);
  });
});
