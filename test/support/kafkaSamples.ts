import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {compareCodeUnits} from '../../src/domain/text';
import {ImportError} from '../../src/importers/ImportError';
import {parseImport} from '../../src/importers/parseImport';
import {runTask} from '../../src/tasks/runTask';

const SAMPLE_DIRECTORY = path.join(__dirname, '../fixtures/kafka/samples');

export const SAMPLE_NAMES = readdirSync(SAMPLE_DIRECTORY).filter(
  fileName => !fileName.endsWith('.expected.json'),
);

export const GROUP_HEADER =
  'GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID';

export function readSample(fileName) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');
}

/** `filePath` is relative to test/fixtures/kafka. */
export function readKafkaFixture(filePath) {
  return readSample(path.join('..', filePath));
}

export function parseInput(input) {
  return runTask(parseImport(input));
}

export function parseLines(...lines) {
  return parseInput(`${lines.join('\n')}\n`);
}

/** Returns the `ImportError` that `input` causes, or null when it is readable. */
export function getImportError(input) {
  try {
    parseInput(input);
    return null;
  } catch (error) {
    if (error instanceof ImportError) {
      return error;
    }
    throw error;
  }
}

/** Keeps the fields that the samples' expected files define, in a fixed record order. */
export function summarizeRecords({topics, groups, intervalSeconds}) {
  return {
    topics: topics
      .map(({name, partitions, replicationFactor, retentionHours}) => ({
        name,
        partitions,
        replicationFactor,
        retentionHours,
      }))
      .sort((left, right) => compareCodeUnits(left.name, right.name)),
    groups: groups
      .map(({groupId, topicName, consumers, lag, partitionLags, produceRate, consumeRate}) => ({
        groupId,
        topicName,
        consumers,
        lag,
        partitionLags,
        produceRate,
        consumeRate,
      }))
      .sort((left, right) =>
        compareCodeUnits(
          `${left.groupId} ${left.topicName}`,
          `${right.groupId} ${right.topicName}`,
        ),
      ),
    intervalSeconds,
  };
}

export function readExpectedRecords(sampleName) {
  return summarizeRecords(JSON.parse(readSample(sampleName.replace(/\.\w+$/, '.expected.json'))));
}

/** Returns a row of group `billing` on topic `orders`. A null `memberNumber` leaves it unassigned. */
export function formatGroupRow(partition, currentOffset, logEndOffset, memberNumber = 1) {
  const memberCells =
    memberNumber === null
      ? '- - -'
      : `worker-${memberNumber}0000000-1111-4222-8333-444444444444 /192.0.2.1 worker`;
  const lag = logEndOffset - currentOffset;
  return `billing orders ${partition} ${currentOffset} ${logEndOffset} ${lag} ${memberCells}`;
}

/** Each of `rows` holds the arguments of `formatGroupRow`. */
export function formatGroupTable(...rows) {
  return [GROUP_HEADER, ...rows.map(row => formatGroupRow(...row))].join('\n');
}
