import {
  parseInput,
  readExpectedRecords,
  readSample,
  SAMPLE_NAMES,
  summarizeRecords,
} from '../../test/support/kafkaSamples';

const TOOL_SAMPLE_NAMES = SAMPLE_NAMES.filter(name => !name.endsWith('.csv'));

const LOG_LINE = '[2026-06-03 14:59:13,207] WARN Connection to node 2 failed. (org.apache.kafka)';

const PASTE_TRANSFORMS = {
  'a code fence': text => `Here it is:\n\`\`\`text\n${text}\n\`\`\`\nCan you look?`,
  'a code fence that starts on its first line': text => `\`\`\`${text}\n\`\`\``,
  'chat quoting': text => text.replace(/^/gm, '> '),
  'a quoted code fence': text => `\`\`\`\n${text}\n\`\`\``.replace(/^(?=[^\n])/gm, '> > '),
  indentation: text => text.replace(/^(?=.)/gm, '    '),
  'non-breaking spaces': text => text.replace(/[ \t]/g, '\u00a0'),
  'CRLF line endings': text => text.replace(/\r?\n/g, '\r\n'),
  'CR line endings': text => text.replace(/\r?\n/g, '\r'),
  'prompts and a log line': text =>
    `ops@admin:~$ ./describe.sh\n${LOG_LINE}\n${text}[ops@admin ~]$ `,
  'color codes': text => text.replace(/^(?=.)/gm, '\u001b[0;32m'),
  'a docker compose prefix': text => text.replace(/^(?=.)/gm, 'kafka-1  | '),
  'a byte order mark': text => `\ufeff${text}`,
};

test('there are 22 samples', () => {
  expect(SAMPLE_NAMES).toHaveLength(22);
});

test.each(SAMPLE_NAMES)('%s matches its expected file', sampleName => {
  const parsed = parseInput(new TextEncoder().encode(readSample(sampleName)));

  expect(summarizeRecords(parsed)).toEqual(readExpectedRecords(sampleName));
  expect(parsed.rowErrors).toEqual([]);
});

describe.each(Object.entries(PASTE_TRANSFORMS))('with %s', (_description, transformText) => {
  test.each(TOOL_SAMPLE_NAMES)('%s gives the same records', sampleName => {
    const parsed = parseInput(transformText(readSample(sampleName).replace(/\r/g, '')));

    expect(summarizeRecords(parsed)).toEqual(readExpectedRecords(sampleName));
    expect(parsed.rowErrors).toEqual([]);
  });
});

describe.each([
  'topics-describe-configs.txt',
  'rpk-topic-list.txt',
  'kcat-metadata.json',
  'strimzi-kubectl-list.yaml',
])('%s in one paste', topicSampleName => {
  const groupSampleNames = ['groups-describe-two-snapshots.txt', 'rpk-group-describe-current.txt'];

  function expectBothOutputs(sampleNames, groupSampleName) {
    const parsed = parseInput(sampleNames.map(readSample).join('\n$ next-command\n'));

    expect(summarizeRecords(parsed)).toEqual({
      ...readExpectedRecords(groupSampleName),
      topics: readExpectedRecords(topicSampleName).topics,
    });
    expect(parsed.rowErrors).toEqual([]);
  }

  test.each(groupSampleNames)('before %s keeps both outputs', groupSampleName => {
    expectBothOutputs([topicSampleName, groupSampleName], groupSampleName);
  });

  test.each(groupSampleNames)('after %s keeps both outputs', groupSampleName => {
    expectBothOutputs([groupSampleName, topicSampleName], groupSampleName);
  });
});
