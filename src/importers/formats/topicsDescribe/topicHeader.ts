import type {Line} from '../../text/scanLines';
import {
  describeMissingConfigs,
  describeUnusualFinalValue,
  isLineComplete,
} from '../../topics/configLine';
import type {OutputWidth} from '../../topics/configLine';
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

const COUNTS_PATTERN =
  /^Topic:\s*([^\s,]+),?\s+(?:TopicId:\s*([^\s,]+),?\s*)?PartitionCount:\s*(\S{1,20}?),?\s*ReplicationFactor:\s*(\S{1,20}?),?(?:(\s+\S|Configs)|$)/;
const LABEL_START_PATTERN =
  /^(?:TopicId|PartitionCount|ReplicationFactor|Configs|MarkedForDeletion):/;
const CONFIG_START_PATTERN = /^[a-z]+\.[a-z.]+=/;
const VALUE_END_PATTERN = /\w=[\w-]+$/;
const MARKED_FOR_DELETION_PATTERN = /\sMarkedForDeletion:\s?(true)?.*/;

/** The pattern for the end of a header is tested on this many characters. */
const END_LENGTH = 100;
/** The labels up to `Configs:` fit in this many further lines. */
const MAX_LABEL_LINE_COUNT = 8;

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

/** Returns null, and reports a row error, when the counts are incomplete. */
export function readTopicHeader(
  header: TopicHeader,
  width: OutputWidth,
  collector: TopicCollector,
): TopicDescription | null {
  const {text, lineNumber} = header;
  const isComplete = isLineComplete(header, width);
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
  if (collector.countWarnings() === warningCount) {
    collector.addWarning(describeMissingConfigs(header, width, name));
  }
  collector.addWarning(describeUnusualFinalValue(header, width, name));
  return {
    topic: Object.assign(configFields, {
      lineNumber,
      sourceText: text,
      name,
      partitions: parseToolNumber(partitionText),
      replicationFactor: parseToolNumber(replicationText),
    }),
    origin: {topicId, cluster: header.clusterName},
  };
}
