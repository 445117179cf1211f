import {createItemPass} from '../../../tasks/passes';
import {assertPartitionCount} from '../../importLimits';
import {getRowSource, splitJoinedLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ParsedTopic} from '../../types';
import type {LineReader, LineSyntax} from '../types';

/** Captures the name, the partition count and the broker's error, if any. */
const TOPIC_PATTERN = /^\s*topic\s+["“]([^"”]+)["”]\s+with\s+(\d+)\s+partitions:\s*(.*)/;
const TOPIC_START_PATTERN = /^\s*topic\s+["“]/;
/** Captures the partition number and its replicas. `isrs` proves that their list is whole. */
const PARTITION_PATTERN =
  /^\s*partition\s+(\d+),\s+leader\s+-?\d+,\s+replicas:\s*([\d,]*),\s+isrs:/;
const JOINED_LINE_SEPARATOR_PATTERN = /(?=topic ["“]|partition \d+, leader)/;

function hasJoinedLines(lineText: string): boolean {
  const startIndex = Math.max(lineText.lastIndexOf('topic "'), lineText.lastIndexOf('partition '));
  return startIndex > 0 && lineText.slice(0, startIndex).trim() !== '';
}

/** Reads the text that `kcat -L` prints. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  const topics: ParsedTopic[] = [];
  let currentTopic: ParsedTopic | null = null;
  let partitionRowCount = 0;

  function readTopicLine(line: Line): void {
    const [, name, partitionText, errorText] = TOPIC_PATTERN.exec(line.text) ?? [];
    currentTopic = null;
    if (name === undefined) {
      collector.addRowError(
        getRowSource(line),
        null,
        'This line is cut off before the end of its partition count.',
      );
    } else if (partitionText === '0') {
      collector.addWarning(`${name} is left out: ${errorText || 'it has no partitions'}.`);
    } else {
      currentTopic = {
        ...getRowSource(line),
        name,
        partitions: Number(partitionText),
        replicationFactor: null,
        retentionHours: null,
      };
      topics.push(currentTopic);
    }
  }

  function readSingleLine(line: Line): void {
    const partitionRow = PARTITION_PATTERN.exec(line.text);
    if (partitionRow !== null) {
      partitionRowCount += 1;
      assertPartitionCount(partitionRowCount);
      if (currentTopic !== null && partitionRow[1] === '0' && partitionRow[2]) {
        currentTopic.replicationFactor ??= partitionRow[2].split(',').length;
      }
    } else if (TOPIC_START_PATTERN.test(line.text)) {
      readTopicLine(line);
    }
  }

  function addTopic(topic: ParsedTopic): void {
    collector.addTopic(topic);
    if (topic.replicationFactor === null) {
      collector.addWarning(
        `Partition 0 of ${topic.name} is missing or cut off, so its replication factor is unknown.`,
      );
    }
  }

  return {
    readLine(line) {
      const lines = hasJoinedLines(line.text)
        ? splitJoinedLines(line, JOINED_LINE_SEPARATOR_PATTERN)
        : [line];
      lines.forEach(readSingleLine);
    },
    passes: [createItemPass(() => topics, addTopic)],
    getRecords: () => collector.buildRecords('kcatMetadata'),
  };
}

export const KCAT_TEXT_SYNTAX: LineSyntax = {
  isSignatureLine: lineText =>
    TOPIC_PATTERN.test(lineText) || /^\s*Metadata for .* \(from broker /.test(lineText),
  markers: ['" with ', 'isrs:'],
  createReader,
};
