import {buildTimelineArtifact} from '../../src/exporters/timelineMarkdown';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {describeLatestChange} from '../../src/presentation/incidents/timelineText';
import {saveIncidentNote} from '../../src/store/commands/incidents';
import {runTask} from '../../src/tasks/runTask';
import {exportText} from '../support/decisionActions';
import {formatEvents} from '../support/incidentActions';
import {formatCaptureTime, formatSnapshotAt} from '../support/mergeSnapshotText';
import {readWorkspaceData, sortTablesById} from '../support/testWorkspace';
import {DRAINING, importSnapshots} from './drainingGroup';

describe('timeline', () => {
  const NOTE = '<img src=x> | [link](x)\n# Heading `code`';

  async function importWithNote() {
    const workspace = await importSnapshots([DRAINING], 0, 60);
    await saveIncidentNote(workspace.store, workspace.getGroup().id, NOTE);
    return workspace;
  }

  test('has a stall once, however many snapshots show it', async () => {
    const workspace = await importSnapshots([{lag: 5_000}], 0, 120, 240);

    expect(formatEvents((await workspace.loadTimeline()).events)).toEqual([
      '15:00 Lag 5K',
      '15:02 Lag 5K',
      '15:02 1 partition stalled',
      '15:04 Lag 5K',
    ]);
  });

  test('has a restart that snapshots without members interrupt', async () => {
    const workspace = await importSnapshots([DRAINING], 0, 60);
    const notice = "Warning: Consumer group 'billing' is rebalancing.";
    for (const seconds of [120, 180]) {
      await workspace.importAt(
        seconds,
        formatSnapshotAt(seconds, [{...DRAINING, member: null}], notice),
      );
    }

    await workspace.importAt(240, formatSnapshotAt(240, [{...DRAINING, member: 2}]));

    expect(formatEvents((await workspace.loadTimeline()).events)).toContain(
      '15:04 1 consumer restarted',
    );
  });

  test('keeps a note as text in one cell of the Markdown table', async () => {
    const workspace = await importWithNote();

    const {content} = buildTimelineArtifact(
      workspace.getGroup(),
      await workspace.loadTimeline(),
      formatCaptureTime(60),
    );

    expect(content.split('\n')).toContain(
      '| 2026-06-03 15:01 UTC | Note | \\<img src=x\\> \\| \\[link\\](x) \\# Heading \\`code\\` |',
    );
  });

  test('keeps a note as text in the report', async () => {
    const {store} = await importWithNote();

    expect(await exportText(store, 'report')).toMatch(
      /Incident timeline: billing[^]*&#60;img src=x&#62;/,
    );
  });

  test('survives export and restore', async () => {
    const {store} = await importWithNote();

    const restored = runTask(parseWorkspaceJson(await exportText(store, 'workspaceJson')));

    expect(sortTablesById(restored)).toEqual(sortTablesById(await readWorkspaceData(store)));
  });

  test('says what changed since the previous snapshot', async () => {
    const workspace = await importSnapshots([DRAINING, DRAINING], 0);
    await workspace.importAt(600, formatSnapshotAt(600, [DRAINING, {...DRAINING, member: 2}]));

    const text = describeLatestChange((await workspace.loadRecords()).history, time =>
      time.slice(11, 16),
    );

    expect(text).toBe('Since 15:00: lag 2.4M → 1.9M (falling by 800 msgs/s), 1 → 2 consumers');
  });
});
