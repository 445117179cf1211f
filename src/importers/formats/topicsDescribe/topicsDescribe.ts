import {createItemPass} from '../../../tasks/passes';
import {addPlacement} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {RowEndChecker} from '../../cluster/RowEndChecker';
import {assertPartitionCount} from '../../importLimits';
import {isCommandLine, parseClusterName} from '../../text/commandLine';
import {getRowSource, isLogLine, splitJoinedLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {recordClippedLength} from '../../topics/configLine';
import type {OutputWidth} from '../../topics/configLine';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ParsedTopic} from '../../types';
import type {ImportFormat, LineReader} from '../types';
import {createPlacementRowReader} from './partitionRow';
import {extendHeader, readTopicHeader} from './topicHeader';
import type {TopicHeader} from './topicHeader';

/** Captures the topic name, the next label if it identifies the kind of line, and its number. */
const TOPIC_LINE_PATTERN =
  /^\s*Topic:\s*([^\s,]+)(?:,?\s+(Partition|PartitionCount|TopicId):(?:\s*(\d+),?\s+)?)?/;
/** A header that someone broke into one line for each label. */
const COUNT_LINE_PATTERN = /^\s*(?:PartitionCount:\s*\d+,?\s*)?ReplicationFactor:\s*\d+(?:\s|$)/;
const JOINED_LINE_SEPARATOR_PATTERN = /(?=Topic:)/;

/** A header and the rows below it. Filters such as `--under-replicated-partitions` print no header. */
type TopicBlock = {name: string; header: TopicHeader | null; firstLine: Line; rows: PlacementRow[]};

function isTopicsDescribeLine(text: string): boolean {
  return TOPIC_LINE_PATTERN.exec(text)?.[2] !== undefined || COUNT_LINE_PATTERN.test(text);
}

/** Reads `kafka-topics.sh --describe`. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  const blocks: TopicBlock[] = [];
  const width: OutputWidth = {longestLength: 0, longestClippedLength: 0};
  // The header that the next line can continue.
  let openHeader: TopicHeader | null = null;
  let clusterName: string | null = null;
  let partitionRowCount = 0;
  const checker = new RowEndChecker();
  const readPlacementRow = createPlacementRowReader(checker);
  let longestHeaderLength = 0;

  function closeHeader(): void {
    if (openHeader?.text.includes('Count:')) {
      recordClippedLength(width, openHeader);
    }
    openHeader = null;
  }

  function readOtherLine(line: Line): void {
    checker.checkOtherLine(line);
    if (isLogLine(line.text) || (openHeader !== null && extendHeader(openHeader, line))) {
      return;
    }
    closeHeader();
    if (isCommandLine(line.text) || line.text.includes('--bootstrap-server')) {
      clusterName = parseClusterName(line.text);
    } else if (line.text.includes('PartitionCount:') && line.text.includes('ReplicationFactor:')) {
      collector.addRowError(
        getRowSource(line),
        null,
        'The start of this line, with its topic, is missing.',
      );
    }
  }

  function readPartitionRow(line: Line, name: string, match: RegExpExecArray): void {
    partitionRowCount += 1;
    assertPartitionCount(partitionRowCount);
    if (blocks[blocks.length - 1]?.name !== name) {
      blocks.push({name, header: null, firstLine: line, rows: []});
    }
    const brokersText = match[3] === undefined ? '' : line.text.slice(match[0].length);
    const row = readPlacementRow(line, Number(match[3]), brokersText);
    if (row !== null) {
      blocks[blocks.length - 1]?.rows.push(row);
    }
  }

  function readSingleLine(line: Line): void {
    const match = TOPIC_LINE_PATTERN.exec(line.text);
    const name = match?.[1];
    if (name === undefined) {
      readOtherLine(line);
      return;
    }
    closeHeader();
    width.longestLength = Math.max(width.longestLength, line.text.length);
    if (match?.[2] === 'Partition') {
      readPartitionRow(line, name, match);
    } else {
      openHeader = {
        text: line.text.trim(),
        lineNumber: line.lineNumber,
        lastLine: line,
        clusterName,
      };
      blocks.push({name, header: openHeader, firstLine: line, rows: []});
      longestHeaderLength = Math.max(longestHeaderLength, line.text.length);
    }
  }

  function readLine(line: Line): void {
    if (line.text.trimStart().includes('Topic:', 1) && !isLogLine(line.text)) {
      splitJoinedLines(line, JOINED_LINE_SEPARATOR_PATTERN).forEach(readSingleLine);
    } else {
      readSingleLine(line);
    }
  }

  /** Headers are read last, because only the whole output shows whether its lines were cut off. */
  function listBlocks(): TopicBlock[] {
    // Other headers have rows, so the output was cut off at this one or below it.
    if (openHeader !== null && partitionRowCount > 0) {
      openHeader.lastLine = {...openHeader.lastLine, mayBeTruncated: true};
    }
    closeHeader();
    return blocks;
  }

  function addRows(topic: ParsedTopic, rows: readonly PlacementRow[]): ParsedTopic {
    checker.checkWidth(rows, width.longestLength, longestHeaderLength);
    // Without its end, a row with extra replicas hides the reassignment that added them.
    const maxReplicaCount = topic.replicationFactor ?? Infinity;
    return addPlacement(
      topic,
      rows.filter(row => row.inSyncReplicas !== null || row.replicas.length <= maxReplicaCount),
    );
  }

  function readBlock({name, header, firstLine, rows}: TopicBlock): void {
    if (header === null) {
      if (!collector.hasTopic(name)) {
        const topic = {
          ...getRowSource(firstLine),
          name,
          partitions: null,
          replicationFactor: null,
          retentionHours: null,
        };
        collector.addTopic(addRows(topic, rows));
      }
      return;
    }
    // "Topic: orders" can also be a line of a chat.
    const isHeader =
      header.text.includes('TopicId') ||
      header.text.includes('PartitionC') ||
      (blocks.length > 1 && firstLine.text.length >= width.longestLength - 1);
    const description = isHeader ? readTopicHeader(header, width, collector) : null;
    if (description !== null) {
      collector.addTopic(addRows(description.topic, rows), description.origin);
    }
  }

  return {
    readLine,
    passes: [createItemPass(listBlocks, readBlock)],
    getRecords() {
      checker.addWarning(collector);
      return collector.buildRecords('topicsDescribe');
    },
  };
}

export const TOPICS_DESCRIBE_FORMAT: ImportFormat = {
  kind: 'topicsDescribe',
  label: 'Kafka topics',
  needs: ['topics'],
  commandLines: ['kafka-topics.sh --describe', '--bootstrap-server "$BOOTSTRAP"'],
  lines: {
    isSignatureLine: isTopicsDescribeLine,
    markers: ['Topic:', 'ReplicationFactor:'],
    createReader,
  },
};
