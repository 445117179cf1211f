import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {buildTraffic} from '../../../test/support/trafficBuilders';
import {createTopicFormSchema, createTopicFormValues, resolveTopicFields} from './topicForm';

const QUERIES = {getAssumptions: buildAssumptions, findTopicByName: () => undefined};

function parseForm(topic, editedValues = {}) {
  return createTopicFormSchema(QUERIES, topic).safeParse({
    ...createTopicFormValues(topic),
    ...editedValues,
  });
}

function submitForm(topic, editedValues) {
  return resolveTopicFields(parseForm(topic, editedValues).data, topic);
}

test.each([
  [168, '168', 1],
  [1 / 6, '10', 1 / 60],
  [1 / 240, '15', 1 / 3_600],
])(
  'shows a retention of %d hours as %s of a whole unit',
  (retentionHours, timeLimit, timeUnitSize) => {
    expect(createTopicFormValues(buildTopic({retentionHours}))).toMatchObject({
      timeLimit,
      timeUnitSize,
    });
  },
);

test('shows a size limit of 2^30 bytes as 1 GiB', () => {
  expect(createTopicFormValues(buildTopic({retentionBytes: 2 ** 30}))).toMatchObject({
    sizeLimit: '1',
    sizeUnitSize: 2 ** 30,
  });
});

test('keeps values that the fields show rounded', () => {
  const exactValues = {
    peakMBps: 4.1207502,
    retentionHours: 1_234_567 / 3_600_000,
    retentionBytes: 1_234_567_891,
  };

  expect(submitForm(buildTopic(exactValues))).toMatchObject(exactValues);
});

test('converts proposed limits from their units', () => {
  const fields = submitForm(buildTopic(), {
    timeUnitSize: 24,
    timeLimit: '7',
    proposedTimeLimit: '3',
    proposedSizeLimit: '2.5',
  });

  expect(fields).toMatchObject({
    retentionHours: 168,
    proposedRetentionHours: 72,
    proposedRetentionBytes: 2_500_000_000,
  });
});

test('a peak in messages becomes the peak throughput', () => {
  expect(
    submitForm(buildTopic(), {peakMessageRate: '40000', messageSizeBytes: '1200'}).peakMBps,
  ).toBe(48);
});

test('a peak in messages can use the measured message size', () => {
  const topic = buildTopic({traffic: buildTraffic({bytesIn: 500_000, messagesIn: 1_000})});

  expect(submitForm(topic, {peakMessageRate: '40000'}).peakMBps).toBe(20);
});

test('a peak in messages needs a message size', () => {
  expect(parseForm(buildTopic(), {peakMessageRate: '40000'}).error.issues).toMatchObject([
    {path: ['messageSizeBytes']},
  ]);
});

test('rejects a retention that is too long in its unit', () => {
  const {error} = parseForm(buildTopic(), {timeUnitSize: 24, timeLimit: '1000000000000'});

  expect(error.issues).toMatchObject([{path: ['timeLimit']}]);
});
