import {formatGroupDescription, importAfter} from '../../../test/support/importText';

async function listClearedValues(storedText, text, mode) {
  const {plan} = await importAfter(storedText, text, {mode});
  return plan.clearedValues.map(({recordName, field, value}) => [recordName, field.name, value]);
}

const STORED_TOPICS = 'name,partitions,peak_mbps,owner\na,6,50,payments\nb,6,20,';
const EMPTIED_TOPICS = 'name,partitions,peak_mbps,owner\na,6,50,N/A\nb,6,,';

test('lists each topic value that Replace clears', async () => {
  expect(await listClearedValues(STORED_TOPICS, EMPTIED_TOPICS, 'replace')).toEqual([
    ['a', 'owner', 'payments'],
    ['b', 'peakMBps', 20],
  ]);
});

test('lists each group value that Replace clears', async () => {
  const header = 'group_id,topic,consumers,lag';

  expect(await listClearedValues(`${header}\ng,t,4,900`, `${header}\ng,t,,`, 'replace')).toEqual([
    ['g', 'consumers', 4],
    [expect.stringMatching(/^g/), 'lag', 900],
  ]);
});

test('lists the topic that Replace removes from a group, also for tool output', async () => {
  const storedText = formatGroupDescription([{topicName: 'a'}, {topicName: 'b'}]);
  const text = formatGroupDescription([{topicName: 'a'}]);

  expect(await listClearedValues(storedText, text, 'replace')).toEqual([
    ['invoicing on b', 'topicName', 'b'],
  ]);
});

test.each(['N/A', '-', 'null', '#N/A', 'TBD', '(none)'])(
  'Merge keeps an owner whose cell is %j',
  async cell => {
    const {topics} = await importAfter(STORED_TOPICS, `name,owner\na,${cell}`);

    expect(topics).toContainEqual(expect.objectContaining({name: 'a', owner: 'payments'}));
  },
);
