import {buildTopic} from '../../../test/support/builders';
import {importText} from '../../../test/support/importText';

test('warns about the mistyped topic only', async () => {
  const {plan} = await importText('group_id,topic\nbilling,ordres.v1\naudit,orders.v1', {
    topics: [buildTopic()],
  });

  expect(plan.warnings).toEqual([
    expect.stringContaining('no topic named ordres.v1 (read by billing). '),
  ]);
});
