import {buildEvidence, buildGroup, buildTopic} from '../../../test/support/builders';
import {formatGroupDescription, importAfter, importText} from '../../../test/support/importText';

const STORED_DATA = {topics: [buildTopic()], groups: [buildGroup()], evidence: [buildEvidence()]};

function replaceWith(text, storedData = STORED_DATA) {
  return importText(text, storedData, {mode: 'replace'});
}

test('deletes a stored topic that the file does not list', async () => {
  expect(await replaceWith('name,partitions\nnew,1')).toMatchObject({
    topics: [{name: 'new'}],
    plan: {summaries: {topic: {deletedNames: ['orders.v1'], resultingCount: 1}}},
  });
});

test('deletes the evidence of a deleted record', async () => {
  const {evidence} = await replaceWith('name,partitions\nnew,1');

  expect(evidence).not.toContainEqual(buildEvidence());
});

test('unlinks the groups of a deleted topic', async () => {
  const {groups} = await replaceWith('name,partitions\nnew,1');

  expect(groups).toEqual([buildGroup({topicId: null})]);
});

test.each([
  ['a groups CSV', 'group_id,topic\nnew,returns'],
  ['group output', formatGroupDescription([{topicName: 'returns'}])],
])('deletes groups but no topics for %s', async (_format, text) => {
  const {plan} = await replaceWith(text);

  expect(plan.summaries).toMatchObject({
    topic: {deletedNames: []},
    group: {deletedNames: ['billing-sync']},
  });
});

test('keeps the id, evidence and fields without a column of a remaining record', async () => {
  const {topics, evidence} = await replaceWith('name,partitions\norders.v1,12');

  expect(topics).toEqual([buildTopic({partitions: 12})]);
  expect(evidence).toContainEqual(buildEvidence());
});

test('clears optional fields whose cell is empty', async () => {
  const {topics} = await replaceWith('name,partitions,peak_mbps,owner\norders.v1,,,');

  expect(topics).toEqual([buildTopic({peakMBps: null, owner: ''})]);
});

test('keeps stored values that a tool reports as unknown', async () => {
  const {topics} = await replaceWith(
    'name,partitionCount,bytesInPerSec,retentionMs\norders.v1,8,null,0',
  );

  expect(topics).toEqual([buildTopic()]);
});

test.each([
  ['an invalid value', 'orders.v1,abc,1'],
  ['an ambiguous number', 'orders.v1,6,"1,250"'],
  ['a count above the limit', 'orders.v1,5000,1'],
  ['an unclosed quote', '"orders.v1,6,1'],
  ['too many cells', 'x,orders.v1,6,1'],
  ['an invalid name', 'orders.v1 (legacy),6,1'],
  ['no name', ',6,1'],
])('keeps a stored topic whose row has %s', async (_fault, row) => {
  const {topics, plan} = await replaceWith(`name,partitions,peak_mbps\nnew,1,1\n${row}`);

  expect(plan.rowErrors).toHaveLength(1);
  expect(topics).toContainEqual(buildTopic());
});

test('says why a failed row without a name prevents deletion', async () => {
  const {plan} = await replaceWith('name,partitions\nnew,1\n,6');

  expect(plan.warnings).toEqual([
    'Replace deletes no topics, because a failed row has no name and could describe any of them.',
  ]);
});

test('still deletes unlisted topics when the row of another topic fails', async () => {
  const {plan} = await replaceWith('name,partitions\nnew,1\nother,abc');

  expect(plan.summaries.topic.deletedNames).toEqual(['orders.v1']);
});

test('keeps every per-topic record of a group whose row failed', async () => {
  const description = formatGroupDescription([{topicName: 'a'}, {topicName: 'b'}]);
  const csv = 'group_id,topic,lag\nnew,a,1\ninvoicing,a,-1';

  const {plan} = await importAfter(description, csv, {mode: 'replace'});

  expect(plan.summaries.group.deletedNames).toEqual([]);
});

test('keeps a stored topic whose row was left out as a totals row', async () => {
  const json = '{"topics": [{"name": "Total", "partitions": 3}], "groups": []}';

  const {plan} = await importAfter(json, 'name,partitions\nnew,1\nTotal,3', {mode: 'replace'});

  expect(plan.summaries.topic.deletedNames).toEqual([]);
});
