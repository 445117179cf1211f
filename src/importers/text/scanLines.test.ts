import {formatGroupTable, parseInput} from '../../../test/support/kafkaSamples';

const TABLE = formatGroupTable([0, 10, 30], [1, 10, 15]);
const EXPECTED_RECORDS = {groups: [{groupId: 'billing', consumers: 1, lag: 25}], rowErrors: []};

test.each([
  ['a Markdown table', line => `| ${line.replaceAll(' ', ' | ')} |`],
  ['a Jira table', line => `|${line.replaceAll(' ', '|')}|`],
  ['inline code', line => `\`${line}\``],
  ['a Jenkins log', (line, index) => `[2026-06-03T15:00:01.10${index}Z] ${line}`],
  ['a Jenkins console', (line, index) => `15:00:0${index}  ${line}`],
  ['kubectl logs --prefix', line => `[pod/kafka-0/kafka] ${line}`],
])('reads lines formatted as %s', (_description, formatLine) => {
  expect(parseInput(TABLE.split('\n').map(formatLine).join('\n'))).toMatchObject(EXPECTED_RECORDS);
});

test.each([
  ['{code}', '{code}'],
  ['{code:bash}', '{code}'],
  ['{noformat}', '{noformat}'],
])('reads a table that starts on the line of the Jira tag %s', (startTag, endTag) => {
  expect(parseInput(startTag + TABLE + endTag)).toMatchObject(EXPECTED_RECORDS);
});

test('keeps {code} inside a group id', () => {
  const {groups} = parseInput(TABLE.replaceAll('billing', 'billing-{code}'));

  expect(groups[0].groupId).toBe('billing-{code}');
});
