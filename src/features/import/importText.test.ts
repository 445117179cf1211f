import {importText} from '../../../test/support/importText';
import {formatAcceptedCounts} from './importText';

test('counts a group on two topics once', async () => {
  const {plan} = await importText('group_id,topic\nbilling,orders\nbilling,returns');

  expect(formatAcceptedCounts(plan)).toBe('1 group');
});
