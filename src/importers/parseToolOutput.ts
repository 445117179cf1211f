import {formatCount} from '../presentation/formatting';
import {scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {combineRecords, isEmptyResult} from './combineRecords';
import {isGroupsDescribeLine, parseGroupsDescribe} from './formats/groupsDescribe/groupsDescribe';
import {isExporterLine} from './formats/kafkaExporter/exporterSample';
import {parseKafkaExporter} from './formats/kafkaExporter/kafkaExporter';
import {
  isKubernetesDocument,
  parseStrimziJson,
} from './formats/kafkaTopicResource/strimziResources';
import {isStrimziLine, parseStrimziYaml} from './formats/kafkaTopicResource/strimziYaml';
import {isKcatMetadata, parseKcatMetadata} from './formats/kcatMetadata/kcatMetadata';
import {isRpkGroupHeader, parseRpkGroupDescribe} from './formats/rpk/rpkGroupDescribe';
import {isRpkTopicListHeader, parseRpkTopicList} from './formats/rpk/rpkTopicList';
import {isTopicsDescribeLine, parseTopicsDescribe} from './formats/topicsDescribe/topicsDescribe';
import {ImportError} from './ImportError';
import type {ParsedRecords} from './types';
import {assertRecordCount} from './validateRecords';

const MAX_WARNING_COUNT = 10;

export type LineFormat = {
  /** True for a line that only this format has. */
  isSignatureLine: (lineText: string) => boolean;
  /** Substrings that show cheaply whether the format may follow another one in the input. */
  markers: string[];
  /** Reads the whole input and ignores the lines of other formats. */
  parseText: (text: string) => IncrementalTask<ParsedRecords>;
  /** True for a format that people edit, whose files are complete without a final line break. */
  isHandEdited?: boolean;
};

/** Where two formats describe one topic, the later entry wins: observed state after desired. */
export const LINE_FORMATS: readonly LineFormat[] = [
  {
    isSignatureLine: isStrimziLine,
    markers: ['KafkaTopic'],
    parseText: parseStrimziYaml,
    isHandEdited: true,
  },
  {isSignatureLine: isRpkTopicListHeader, markers: ['REPLICAS'], parseText: parseRpkTopicList},
  {isSignatureLine: isTopicsDescribeLine, markers: ['Topic:'], parseText: parseTopicsDescribe},
  {
    isSignatureLine: isExporterLine,
    markers: ['kafka_topic_partition', 'kafka_consumergroup_'],
    parseText: parseKafkaExporter,
  },
  {isSignatureLine: isRpkGroupHeader, markers: ['MEMBER-ID'], parseText: parseRpkGroupDescribe},
  {
    isSignatureLine: isGroupsDescribeLine,
    markers: ['CURRENT-OFFSET'],
    parseText: parseGroupsDescribe,
  },
];

function hasMarker(text: string, format: LineFormat): boolean {
  return format.markers.some(marker => text.includes(marker));
}

export function hasLineFormatMarker(text: string): boolean {
  return LINE_FORMATS.some(format => hasMarker(text, format));
}

export function isToolDocument(document: unknown): boolean {
  return isKcatMetadata(document) || isKubernetesDocument(document);
}

function summarizeWarnings(warnings: string[]): string[] {
  const distinctWarnings = Array.from(new Set(warnings));
  const omittedCount = distinctWarnings.length - MAX_WARNING_COUNT;
  return omittedCount > 0
    ? [
        ...distinctWarnings.slice(0, MAX_WARNING_COUNT),
        `And ${formatCount(omittedCount, 'more note')}.`,
      ]
    : distinctWarnings;
}

/** Returns `leadingFormat` and the other formats that `text` may contain. */
function* listLineFormats(
  text: string,
  leadingFormat: LineFormat | null,
): IncrementalTask<LineFormat[]> {
  const lineFormats: LineFormat[] = [];
  for (const format of LINE_FORMATS) {
    if (format === leadingFormat || hasMarker(text, format)) {
      lineFormats.push(format);
    }
    yield 0;
  }
  return lineFormats;
}

/** Parses every tool's output in `text`, and the JSON `documents`, into one result. */
export function* parseToolOutput(
  text: string,
  leadingFormat: LineFormat | null,
  documents: unknown[],
): IncrementalTask<ParsedRecords> {
  const documentTasks = [
    parseStrimziJson(documents.filter(isKubernetesDocument)),
    parseKcatMetadata(documents.filter(isKcatMetadata)),
  ];
  const lineFormats = yield* listLineFormats(text, leadingFormat);
  const lineTasks = lineFormats.map(format => format.parseText(text));
  const tasks = documents.length > 0 ? documentTasks.concat(lineTasks) : lineTasks;
  const results: ParsedRecords[] = [];
  for (const task of tasks) {
    const start = results.length / tasks.length;
    results.push(yield* scaleProgress(task, start, start + 1 / tasks.length));
  }

  const resultsWithRows = results.filter(result => !isEmptyResult(result));
  const warnings = summarizeWarnings(results.flatMap(result => result.warnings));
  if (resultsWithRows.length === 0) {
    throw new ImportError(
      'unreadable',
      warnings[0] ?? 'The output has no topics or groups.',
      'Copy the whole output of the command, with its header and rows, one row on each line.',
    );
  }
  const records = resultsWithRows.reduce(combineRecords);
  assertRecordCount(records.topics.length + records.groups.length);
  return {...records, warnings};
}
