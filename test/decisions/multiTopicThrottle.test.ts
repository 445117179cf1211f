import {retireTopics} from '../../src/store/commands/groups';
import {deleteTopic} from '../../src/store/commands/topics';
import {importText} from '../faults/csvImport';
import {buildGroup, buildSubscription, buildTopic} from '../support/builders';
import {exportText, listLoggedStatuses, logDecision} from '../support/decisionActions';
import {openTestWorkspace} from '../support/testWorkspace';

const PRODUCE_RATES = {orders: 800, returns: 200};

/** Accepts a throttle from 1,000 to 400 msgs/s: 320 for orders and 80 for returns. */
async function acceptThrottle() {
  const subscriptions = Object.entries(PRODUCE_RATES).map(([topicName, produceRate]) =>
    buildSubscription({topicId: topicName, topicName, produceRate}),
  );
  const {store} = await openTestWorkspace({
    topics: Object.keys(PRODUCE_RATES).map(name => buildTopic({id: name, name})),
    groups: [buildGroup({subscriptions, proposedProduceRate: 400})],
  });
  return {store, recordId: await logDecision(store, 'group-1', {disposition: 'accepted'})};
}

function importRates(store, rates, mode) {
  const rows = Object.entries(rates).map(([name, rate]) => `billing-sync,${name},${rate}`);
  return importText(store, ['group_id,topic,produce_rate', ...rows].join('\n'), mode);
}

describe('after traffic shifts between the topics', () => {
  let store;
  beforeAll(async () => {
    ({store} = await acceptThrottle());
    await importRates(store, {orders: 500, returns: 500});
  });

  test('the runbook has the accepted rate of each topic', async () => {
    expect((await exportText(store, 'runbook')).match(/^## Step.*/gm)).toEqual([
      '## Step 1: Throttle the producers of `orders` to 320 msgs/s',
      '## Step 2: Throttle the producers of `returns` to 80 msgs/s',
    ]);
  });

  test('the report states no other rates', async () => {
    const statements = (await exportText(store, 'report')).match(/By topic: [^<.]*/g);

    expect(new Set(statements)).toEqual(
      new Set(['By topic: orders 320 msgs/s and returns 80 msgs/s']),
    );
  });

  test('the check before a step expects the present rate', async () => {
    expect(await exportText(store, 'runbook')).toContain('Expect about 500 msgs/s.');
  });
});

test.each([
  ['retired', store => retireTopics(store, 'group-1', ['orders'])],
  ['deleted', store => deleteTopic(store, 'orders', 'delete')],
])('is not applied when the busier topic is %s', async (_description, removeTopic) => {
  const {store, recordId} = await acceptThrottle();

  await removeTopic(store);

  expect(listLoggedStatuses(store, recordId)).toEqual(['withdrawn']);
});

test('is applied when the remaining topic has reached its own rate', async () => {
  const {store, recordId} = await acceptThrottle();

  await importRates(store, {returns: 80}, 'replace');

  expect(listLoggedStatuses(store, recordId)).toEqual(['applied']);
});
