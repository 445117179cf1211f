import {serializeWorkspace} from '../../src/exporters/workspaceJson';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {runTask} from '../../src/tasks/runTask';
import {TEST_TIMESTAMP} from '../support/builders';
import {readWorkspaceData, sortTablesById} from '../support/testWorkspace';
import {
  openVersion1Database,
  readVersion1Records,
  restoreVersion1Json,
} from '../support/version1Database';

describe.each(['.', 'multi-topic-groups', 'overlapping-decisions'])('fixture %s', fixtureName => {
  const version1 = readVersion1Records(fixtureName);
  let data;
  let unreadableRecordCount;

  beforeAll(async () => {
    const store = await openVersion1Database(fixtureName);
    ({data, unreadableRecordCount} = await store.loadWorkspaceData());
  });

  function findGroup({kafkaGroupId, groupId}) {
    return (
      data.groups.find(group => group.groupId === groupId) ??
      data.groups.find(group => group.groupId === kafkaGroupId)
    );
  }

  test('has no unreadable record', () => {
    expect(unreadableRecordCount).toBe(0);
  });

  test('keeps the values and proposals of each topic', () => {
    for (const {
      id,
      name,
      partitions,
      proposedPartitions,
      peakMBps,
      owner,
      notes,
    } of version1.topics) {
      expect(data.topics).toContainEqual(
        expect.objectContaining({id, name, partitions, proposedPartitions, peakMBps, owner, notes}),
      );
    }
  });

  test('keeps the topic, owner and notes of each group record on its group', () => {
    for (const group of version1.groups) {
      const groupJson = JSON.stringify(findGroup(group));
      for (const line of [group.topicName, group.owner, ...group.notes.split('\n')]) {
        expect(groupJson).toContain(line);
      }
    }
  });

  test('keeps each evidence entry, pinned, on its topic or group', () => {
    for (const entry of version1.evidence) {
      const group = version1.groups.find(({id}) => id === entry.entityId);
      const entityId = group ? findGroup(group).id : entry.entityId;
      expect(data.evidence).toContainEqual({...entry, entityId, isPinned: true});
    }
  });

  test('keeps the text, disposition, owner and date of each decision', () => {
    for (const {id, title, rationale, disposition, owner, decidedAt} of version1.decisions) {
      expect(data.decisions).toContainEqual(
        expect.objectContaining({id, title, rationale, disposition, owner, decidedAt}),
      );
    }
  });

  test('keeps each import record', () => {
    expect(sortTablesById(data).imports).toMatchObject(version1.imports);
  });

  test('gives the same records from the database and from workspace JSON', async () => {
    const restoredData = await readWorkspaceData(await restoreVersion1Json(fixtureName));

    expect(sortTablesById(restoredData)).toEqual(sortTablesById(data));
  });

  test('exports a backup that restores as it is', () => {
    const restoredData = runTask(parseWorkspaceJson(serializeWorkspace(data, TEST_TIMESTAMP)));

    expect(sortTablesById(restoredData)).toEqual(sortTablesById(data));
  });
});
