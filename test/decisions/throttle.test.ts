import {saveLiftedThrottle} from '../../src/store/commands/decisions';
import {exportText, listLoggedStatuses, logDecision} from '../support/decisionActions';
import {importGroupValue, openStore} from './proposalStore';

const ACCEPTED = {disposition: 'accepted'};

describe('a throttle from 3,000 to 1,000 msgs/s', () => {
  const RECORDS = {
    group: {proposedConsumers: null, produceRate: 3_000, proposedProduceRate: 1_000},
  };
  const LIFT_TITLE = 'Lift the limit of 1,000 msgs/s on the producers of `orders.v1`';

  async function acceptAndMeasure(produceRate) {
    const store = await openStore(RECORDS);
    const recordId = await logDecision(store, 'group-1', ACCEPTED);
    await importGroupValue(store, 'produce_rate', produceRate);
    return {store, recordId};
  }

  test.each([
    [980, 'applied', null],
    [1_050, 'applied', null],
    [1_051, 'accepted', 1_000],
  ])(
    'at a measured %d is %s, with the proposal %p',
    async (rate, expectedStatus, expectedProposal) => {
      const {store, recordId} = await acceptAndMeasure(rate);

      expect(listLoggedStatuses(store, recordId)).toEqual([expectedStatus]);
      expect(store.getQueries().getGroup('group-1').proposedProduceRate).toBe(expectedProposal);
    },
  );

  test('is cleared without a decision once the rate has passed it', async () => {
    const store = await openStore(RECORDS);

    await importGroupValue(store, 'produce_rate', 700);

    expect(store.getQueries().getGroup('group-1').proposedProduceRate).toBeNull();
  });

  test('keeps the step that lifts it once it is applied', async () => {
    const {store} = await acceptAndMeasure(980);

    expect(await exportText(store, 'runbook')).toContain(LIFT_TITLE);
  });

  test('leaves the runbook once it is marked as lifted', async () => {
    const {store, recordId} = await acceptAndMeasure(980);

    await saveLiftedThrottle(store, recordId);

    expect(await exportText(store, 'runbook')).not.toContain(LIFT_TITLE);
  });
});
