import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {describeTruncatedValue, parseToolNumber, readTopicConfig} from '../../topics/topicConfig';
import type {ConfigKey} from '../../topics/topicConfig';
import type {ImportFormat, LineReader} from '../types';

/** Captures the topic name, and the next label where it identifies the kind of line. */
const TOPIC_LINE_PATTERN = /^\s*Topic:\s*(\S+)(?:\s+(TopicId|PartitionCount|Partition):)?/;
const COUNTS_PATTERN = /PartitionCount:\s*(\S{1,20})\s+ReplicationFactor:\s*(\S{1,20})(\s+\S)?/;
const MARKED_FOR_DELETION_PATTERN = /MarkedForDeletion:\s?true/;

/** A value can contain commas, so it ends only before the next `key=`. */
const CONFIG_VALUE_END_PATTERN = /,[\w.-]{1,100}=|\sMarkedForDeletion/;

/** What a chat app, or a pager such as `less -S`, appends to a line that it shortens. */
const TRUNCATION_MARK_PATTERN = /[.…>]$/;

/** The rest of a number or of `compact,delete`, on the next line of a narrow terminal. */
const WRAPPED_VALUE_PATTERN = /^(?:\d+|,delete)(?:,|$)/;

/** Markdown joins the lines of a paragraph with spaces. */
const JOINED_LINE_SEPARATOR_PATTERN = /\s(?=Topic:)/;

const INCOMPLETE_HEADER_MESSAGE =
  'This line is cut off before the end of its partition count and replication factor.';

export function isTopicsDescribeLine(text: string): boolean {
  return TOPIC_LINE_PATTERN.exec(text)?.[2] !== undefined;
}

/** `isLast` is true when nothing after the value proves it complete. */
function findConfig(headerText: string, key: ConfigKey): {value: string; isLast: boolean} | null {
  const assignment = `${key}=`;
  let keyIndex = headerText.indexOf(assignment);
  // Skips `delete.retention.ms` and `local.retention.ms`.
  while (keyIndex !== -1 && headerText[keyIndex - 1] === '.') {
    keyIndex = headerText.indexOf(assignment, keyIndex + 1);
  }
  if (keyIndex === -1) {
    return null;
  }
  const remainder = headerText.slice(keyIndex + assignment.length);
  const endIndex = remainder.search(CONFIG_VALUE_END_PATTERN);
  return endIndex === -1
    ? {value: remainder, isLast: true}
    : {value: remainder.slice(0, endIndex).trim(), isLast: false};
}

function readHeader(
  line: Line,
  name: string,
  isComplete: boolean,
  collector: TopicCollector,
): void {
  const {lineNumber} = line;
  const sourceText = line.text.trim();
  const counts = COUNTS_PATTERN.exec(sourceText);
  if (counts === null || (counts[3] === undefined && !isComplete)) {
    collector.addRowError({lineNumber, sourceText}, name, INCOMPLETE_HEADER_MESSAGE);
    return;
  }
  const {retentionHours, cleanupPolicy, minInSyncReplicas} = readTopicConfig(key => {
    const config = findConfig(sourceText, key);
    if (config?.isLast && !isComplete) {
      collector.addWarning(describeTruncatedValue(key, name));
      return null;
    }
    return config?.value ?? null;
  });
  collector.addTopic({
    lineNumber,
    sourceText,
    name,
    partitions: parseToolNumber(counts[1]),
    replicationFactor: parseToolNumber(counts[2]),
    retentionHours,
    cleanupPolicy,
    minInSyncReplicas,
  });
  if (MARKED_FOR_DELETION_PATTERN.test(sourceText)) {
    collector.addWarning(`${name} is marked for deletion.`);
  }
}

/** Filters such as `--under-replicated-partitions` print rows without a header or counts. */
function readRowWithoutHeader(line: Line, name: string, collector: TopicCollector): void {
  collector.addTopic({
    lineNumber: line.lineNumber,
    sourceText: line.text.trim(),
    name,
    partitions: null,
    replicationFactor: null,
    retentionHours: null,
  });
}

function splitJoinedLines(line: Line): Line[] {
  const {text, lineNumber, mayBeTruncated} = line;
  if (text.indexOf('Topic:') === text.lastIndexOf('Topic:') || !isTopicsDescribeLine(text)) {
    return [line];
  }
  return text.split(JOINED_LINE_SEPARATOR_PATTERN).map((segment, index, segments) => ({
    text: segment.trimEnd(),
    lineNumber,
    mayBeTruncated: mayBeTruncated && index === segments.length - 1,
  }));
}

/** Reads `kafka-topics.sh --describe`. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  // A header is read at the next line of output, which proves that it was not truncated.
  let pendingHeader: {line: Line; name: string} | null = null;
  let headerName: string | null = null;
  let hasPartitionRows = false;

  function readPendingHeader(isInterrupted: boolean): void {
    if (pendingHeader !== null) {
      const {line, name} = pendingHeader;
      const mayBeTruncated =
        line.mayBeTruncated || isInterrupted || TRUNCATION_MARK_PATTERN.test(line.text.slice(-1));
      readHeader(line, name, !mayBeTruncated, collector);
      pendingHeader = null;
    }
  }

  function readLine(line: Line): void {
    const match = TOPIC_LINE_PATTERN.exec(line.text);
    const name = match?.[1];
    const label = match?.[2];
    if (name === undefined) {
      if (WRAPPED_VALUE_PATTERN.test(line.text)) {
        readPendingHeader(true);
      }
      return;
    }
    readPendingHeader(false);
    if (label === 'Partition') {
      hasPartitionRows = true;
      if (name !== headerName && !collector.hasTopic(name)) {
        readRowWithoutHeader(line, name, collector);
      }
    } else if (label !== undefined) {
      pendingHeader = {line, name};
      headerName = name;
    }
  }

  return {
    readLine: line => splitJoinedLines(line).forEach(readLine),
    getRecords() {
      readPendingHeader(hasPartitionRows);
      return collector.buildRecords('topicsDescribe');
    },
  };
}

export const TOPICS_DESCRIBE_FORMAT: ImportFormat = {
  kind: 'topicsDescribe',
  label: 'Kafka topics',
  commandLines: ['kafka-topics.sh --describe', '--bootstrap-server "$BOOTSTRAP"'],
  lines: {isSignatureLine: isTopicsDescribeLine, markers: ['Topic:'], createReader},
};
