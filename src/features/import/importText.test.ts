import {importText} from '../../../test/support/importText';
import {formatAcceptedCounts} from './importText';

test('counts a group on two topics once', async () => {
  const {plan} = await importText('group_id,topic\nbilling,orders\nbilling,returns');

  expect(formatAcceptedCounts(plan)).toBe('1 group');
});

const LOG_DIRS = 'BROKER DIR TOPIC PARTITION SIZE ERROR\n1 /data orders 0 5\n2 /data orders 0 5\n';
const BROKER_LIST = 'ID HOST PORT\n1 a.example.test 9092\n2 b.example.test 9092\n\n';
const ASSIGNMENT = `Current partition replica assignment
{"version":1,"partitions":[{"topic":"orders","partition":0,"replicas":[1,2]}]}`;

test.each([
  ['sizes from 2 brokers', LOG_DIRS],
  ['2 brokers', BROKER_LIST + LOG_DIRS],
  ['placement for 1 topic', ASSIGNMENT],
  [
    'the default retention',
    'All configs for broker 1 are:\n  log.retention.hours=72 sensitive=false synonyms={}\n',
  ],
])('names an import of %s', async (expectedText, text) => {
  const {plan} = await importText(text);

  expect(formatAcceptedCounts(plan)).toBe(expectedText);
});
