import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {CONFIG_FRAGMENT_PATTERN, parseConfigList, parseToolNumber} from '../../topics/topicConfig';
import type {TopicDescription} from '../../topics/topicConflicts';

/** The header of one topic. In `text`, a line break marks where the terminal wrapped it. */
export type TopicHeader = {
  text: string;
  lineNumber: number;
  /** The last line of the input that belongs to the header. */
  lastLine: Line;
  clusterName: string | null;
};

/** What the whole output shows about the width at which its lines may be cut off. */
export type OutputWidth = {
  longestLength: number;
  /** The length of the longest line that visibly lacks its end. */
  longestClippedLength: number;
};

const COUNTS_PATTERN =
  /^Topic:\s*([^\s,]+),?\s+(?:TopicId:\s*([^\s,]+),?\s*)?PartitionCount:\s*(\S{1,20}?),?\s*ReplicationFactor:\s*(\S{1,20}?),?(?:(\s+\S|Configs)|$)/;
const LABEL_START_PATTERN =
  /^(?:TopicId|PartitionCount|ReplicationFactor|Configs|MarkedForDeletion):/;
const CONFIG_START_PATTERN = /^[a-z]+\.[a-z.]+=/;
const VALUE_END_PATTERN = /\w=[\w-]+$/;
/** The last item of a whole header: a count, a label, or a value that can be a list. */
const WHOLE_ITEM_PATTERN =
  /^(?:[^=]*=.|[\w.]*replicas=$|Configs:$|(?:compact|delete|\d+:\d+)$|(?:\w+:)?(?:\d+|true|false)$)/;
/** What a chat app, or a pager such as `less -S`, appends to a line that it shortens. */
const TRUNCATION_MARKS = ['.', '…', '>'];
const MARKED_FOR_DELETION_PATTERN = /\sMarkedForDeletion:\s?(true)?.*/;
const FINAL_LIMIT_PATTERN =
  /^(?:Configs:)?((?:(?:local\.)?retention|segment)\.(?:ms|bytes))=(\d{1,18})$/;

/** The pattern for the end of a header is tested on this many characters. */
const END_LENGTH = 100;
/** The labels up to `Configs:` fit in this many further lines. */
const MAX_LABEL_LINE_COUNT = 8;

const FIVE_MINUTES_MS = 300_000;
const FIVE_SECONDS_MS = 5_000;

const INCOMPLETE_HEADER_MESSAGE =
  'This line is cut off before the end of its partition count and replication factor.';

/** Returns what joins `fragment` to `headerText`, or null when it is no part of the header. */
function findJoiner(headerText: string, fragment: string, isNearStart: boolean): string | null {
  if (headerText.includes('Configs:')) {
    if (!CONFIG_FRAGMENT_PATTERN.test(fragment)) {
      return null;
    }
    // People list one config on each line.
    const isNextConfig =
      CONFIG_START_PATTERN.test(fragment) && VALUE_END_PATTERN.test(headerText.slice(-END_LENGTH));
    return isNextConfig ? ',' : '\n';
  }
  if (LABEL_START_PATTERN.test(fragment)) {
    return isNearStart ? ' ' : null;
  }
  const continuesLabels = COUNTS_PATTERN.test(headerText)
    ? (headerText + fragment).includes('Configs:')
    : fragment.includes(':');
  return isNearStart && continuesLabels ? '' : null;
}

/** Appends `line` to `header` if it continues the header. Returns whether it does. */
export function extendHeader(header: TopicHeader, line: Line): boolean {
  const fragment = line.text.trim();
  const isNearStart = line.lineNumber - header.lineNumber <= MAX_LABEL_LINE_COUNT;
  const joiner = header.lastLine.mayBeTruncated
    ? null
    : findJoiner(header.text, fragment, isNearStart);
  if (joiner !== null) {
    header.text += joiner + fragment;
    header.lastLine = line;
  }
  return joiner !== null;
}

/** Returns the text after the last comma or space. */
function getLastItem(headerText: string): string {
  const separatorIndex = Math.max(
    headerText.lastIndexOf(','),
    headerText.lastIndexOf(' '),
    headerText.lastIndexOf('\t'),
  );
  return headerText.slice(separatorIndex + 1);
}

export function isVisiblyClipped({text}: TopicHeader): boolean {
  return !WHOLE_ITEM_PATTERN.test(getLastItem(text));
}

/** People set limits in round units, and a value that lost its last digits rarely has one. */
function findUnusualFinalKey(headerText: string): string | null {
  const [, key, valueText] = FINAL_LIMIT_PATTERN.exec(getLastItem(headerText)) ?? [];
  const value = Number(valueText);
  const roundUnits = key?.endsWith('.bytes')
    ? [1_000, 1_024]
    : [value < FIVE_MINUTES_MS ? FIVE_SECONDS_MS : FIVE_MINUTES_MS];
  return key === undefined || roundUnits.some(unit => value % unit === 0) ? null : key;
}

/** Returns null, and reports a row error, when the counts are incomplete. */
export function readTopicHeader(
  header: TopicHeader,
  width: OutputWidth,
  collector: TopicCollector,
): TopicDescription | null {
  const {text, lineNumber, lastLine} = header;
  const isLongestLine = lastLine.text.length === width.longestLength;
  const isComplete =
    !lastLine.mayBeTruncated &&
    !TRUNCATION_MARKS.includes(text.slice(-1)) &&
    // A clipped line is one character shorter when its last one was a space.
    !(isLongestLine && width.longestClippedLength >= width.longestLength - 1);
  const [, name, topicId, partitionText, replicationText, nextText] =
    COUNTS_PATTERN.exec(text) ?? [];
  if (name === undefined || (nextText === undefined && !isComplete)) {
    const partialName = /^Topic:\s*(\S+)/.exec(text)?.[1] ?? null;
    collector.addRowError({lineNumber, sourceText: text}, partialName, INCOMPLETE_HEADER_MESSAGE);
    return null;
  }

  const deletionMark = text.includes('MarkedForDeletion')
    ? MARKED_FOR_DELETION_PATTERN.exec(text)
    : null;
  const configText = text.slice(0, deletionMark?.index).split('Configs:')[1] ?? '';
  const configValues = parseConfigList(configText, isComplete || deletionMark !== null);
  const warningCount = collector.countWarnings();
  const configFields = collector.readConfig(configValues, name);
  if (deletionMark?.[1]) {
    collector.addWarning(`${name} is marked for deletion.`);
  }
  if (
    collector.countWarnings() === warningCount &&
    (isVisiblyClipped(header) || (!isComplete && !lastLine.mayBeTruncated))
  ) {
    collector.addWarning(
      `The configs of ${name} are cut off, so some of its settings may be missing.`,
    );
  }
  const unusualKey = isComplete && isLongestLine ? findUnusualFinalKey(text) : null;
  if (unusualKey !== null) {
    collector.addWarning(
      `${unusualKey} of ${name} is an unusual value at the end of the longest line. Check that the terminal did not cut it off.`,
    );
  }
  return {
    topic: {
      lineNumber,
      sourceText: text,
      name,
      partitions: parseToolNumber(partitionText),
      replicationFactor: parseToolNumber(replicationText),
      ...configFields,
    },
    origin: {topicId, cluster: header.clusterName},
  };
}
