import {createItemPass} from '../../../tasks/passes';
import {isBrokerId} from '../../cluster/clusterParts';
import {addPlacement, parseBrokerIds} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {RowEndChecker} from '../../cluster/RowEndChecker';
import type {ParsedBroker} from '../../cluster/types';
import {assertPartitionCount} from '../../importLimits';
import {getRowSource, splitJoinedLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ParsedTopic} from '../../types';
import type {LineReader, LineSyntax} from '../types';

/** Captures the name, the partition count and the broker's error, if any. */
const TOPIC_PATTERN = /^\s*topic\s+["“]([^"”]+)["”]\s+with\s+(\d+)\s+partitions:\s*(.*)/;
const TOPIC_START_PATTERN = /^\s*topic\s+["“]/;
/** Captures the partition, leader, replicas, in-sync replicas and the broker's error, if any. */
const PARTITION_PATTERN =
  /^\s*partition\s+(\d+),\s+leader\s+(-?\d+),\s+replicas:\s*([\d,]*),\s+isrs:\s*([\d,]*?)(?:(,\s+\S.*)|[^\d,].*)?$/;
const PARTITION_START_PATTERN = /^\s*partition\s+\d/;
const BROKER_PATTERN = /^\s*broker\s+(\d+)\s+at\s/;
const JOINED_LINE_SEPARATOR_PATTERN = /(?=topic ["“]|partition \d+, leader)/;

function hasJoinedLines(lineText: string): boolean {
  const startIndex = Math.max(lineText.lastIndexOf('topic "'), lineText.lastIndexOf('partition '));
  return startIndex > 0 && lineText.slice(0, startIndex).trim() !== '';
}

/** Reads the text that `kcat -L` prints. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  const checker = new RowEndChecker();
  const rowsByTopic = new Map<ParsedTopic, PlacementRow[]>();
  const brokers: ParsedBroker[] = [];
  let longestRowLength = 0;
  let titleLength = 0;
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
      rowsByTopic.set(currentTopic, []);
    }
  }

  function readPartitionLine(line: Line): void {
    partitionRowCount += 1;
    assertPartitionCount(partitionRowCount);
    longestRowLength = Math.max(longestRowLength, line.text.length);
    const match = PARTITION_PATTERN.exec(line.text);
    const replicas = match && parseBrokerIds(match[3] ?? '');
    const row = match &&
      replicas && {
        partition: Number(match[1]),
        leader: Number(match[2]),
        replicas,
        inSyncReplicas: parseBrokerIds(match[4] ?? ''),
      };
    checker.checkRow(row, line, match?.[5] === undefined);
    if (row !== null && currentTopic !== null) {
      rowsByTopic.get(currentTopic)?.push(row);
      if (row.partition === 0) {
        currentTopic.replicationFactor ??= row.replicas.length || null;
      }
    }
  }

  function readSingleLine(line: Line): void {
    if (PARTITION_START_PATTERN.test(line.text)) {
      readPartitionLine(line);
      return;
    }
    checker.checkOtherLine(line);
    const brokerId = Number(BROKER_PATTERN.exec(line.text)?.[1]);
    if (isBrokerId(brokerId)) {
      brokers.push({id: brokerId});
    } else if (TOPIC_START_PATTERN.test(line.text)) {
      readTopicLine(line);
    } else if (line.text.includes('Metadata for ')) {
      titleLength = line.text.length;
    }
  }

  function addTopic([topic, rows]: [ParsedTopic, PlacementRow[]]): void {
    checker.checkWidth(rows, Math.max(longestRowLength, titleLength), titleLength);
    collector.addTopic(addPlacement(topic, rows));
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
    passes: [createItemPass(() => Array.from(rowsByTopic), addTopic)],
    getRecords() {
      checker.addWarning(collector);
      return {...collector.buildRecords('kcatMetadata'), brokers};
    },
  };
}

export const KCAT_TEXT_SYNTAX: LineSyntax = {
  isSignatureLine: lineText =>
    TOPIC_PATTERN.test(lineText) || /^\s*Metadata for .* \(from broker /.test(lineText),
  markers: ['" with ', 'isrs:'],
  createReader,
};
