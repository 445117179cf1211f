import {formatGroupTable, parseInput, parseLines} from '../../../../test/support/kafkaSamples';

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

test('reads a drawn table', () => {
  const [header, ...rows] = TABLE.split('\n').map(line => `│ ${line.replaceAll(' ', ' │ ')} │`);

  expect(parseLines('┌──┬──┐', header, '├──┼──┤', ...rows, '└──┴──┘')).toMatchObject(
    EXPECTED_RECORDS,
  );
});

test('removes the prefixes of two pods', () => {
  const parsed = parseLines(
    `2026-06-03T15:00:00Z\n${formatGroupTable([0, 0, 600])}`.replace(
      /^/gm,
      'lag-2887-xkqpb tools ',
    ),
    `2026-06-03T15:01:00Z\n${formatGroupTable([0, 0, 1_200])}`.replace(
      /^/gm,
      'lag-2888-m4z9c tools ',
    ),
  );

  expect(parsed.groups).toMatchObject([{groupId: 'billing', lag: 1_200, produceRate: 10}]);
});

test('a commented-out manifest beside another one stays a comment', () => {
  const {topics} = parseLines(
    '# kind: KafkaTopic',
    '# metadata: {name: retired}',
    '---',
    'kind: KafkaTopic',
    'metadata: {name: orders}',
  );

  expect(topics.map(topic => topic.name)).toEqual(['orders']);
});

describe('a spreadsheet', () => {
  test.each([
    ['a comment prefix on every line', '# name,partitions\n# orders,6\n'],
    ['color codes and NUL around a name', 'name,partitions\n\u001b[1morders\u001b[0m\0,6\n'],
    [
      'Markdown in its cells',
      '| name | partitions |\n|---|--:|\n| [`orders`](docs/orders.md) | **6** |\n',
    ],
  ])('with %s gives the clean result', (_description, text) => {
    expect(parseInput(text).topics).toMatchObject([{name: 'orders', partitions: 6}]);
  });

  test.each([
    ['markup', 'See:\n> quoted\n| a | b |\n|---|---|\n```\ncode\n```'],
    ['a joined emoji', 'On call \u{1f469}\u200d\u{1f4bb}'],
  ])('keeps %s in a quoted note', (_description, notes) => {
    expect(parseLines('name,partitions,notes', `orders,6,"${notes}"`).topics).toMatchObject([
      {notes},
    ]);
  });
});
