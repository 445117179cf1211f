import {createItemPass} from '../../../tasks/passes';
import {addPlacement, parseBrokerIds} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {assertPartitionCount} from '../../importLimits';
import {isCommandLine, parseClusterName} from '../../text/commandLine';
import {createJoinedLineError, splitTokens} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {describeTruncatedValue, parseToolNumber} from '../../topics/topicConfig';
import type {ConfigValues} from '../../topics/topicConfig';
import type {ImportFormat, LineReader} from '../types';
import {parseDescribedName} from './rpkCommand';

const SUMMARY_PATTERN = /^\s*(NAME|PARTITIONS|REPLICAS)\s+([\w.-]+)$/;
const SECTION_HEADER_PATTERN =
  /^\s*(?:PARTITIONS +\d+$|KEY\s+VALUE\s+SOURCE$|PARTITION\s+LEADER\s+EPOCH\s+REPLICAS\s)/;
/** Captures a key, its value, and its source, which proves that the value is whole. */
const CONFIG_ROW_PATTERN = /^\s*([a-z]+(?:\.[a-z]+)+)(?:\s+(\S+))?(?:\s+([A-Z_]+))?(\s.*)?$/;
const PARTITION_ROW_PATTERN = /^\s*(\d+)\s+(-?\d+)\s+-?\d+\s+\[([\d\s]*)\]/;
/** Part of a config row or of the summary, in a line that is neither. */
const JOINED_ROWS_PATTERN = /_CONFIG(?:\s|$)|\bNAME\s+[a-z_]/;
const NAME_FRAGMENT_PATTERN = /^[\w.-]+$/;

const DEFAULT_TERMINAL_WIDTH = 80;

/** The sections that rpk printed for one topic. Each of them is optional. */
type TopicSections = {
  name: string | null;
  clusterName: string | null;
  lines: Line[];
  summary: Map<string, string | null>;
  configValues: ConfigValues;
  /** rpk sorts the replicas, and prints no in-sync replicas. */
  rowsByPartition: Map<number, PlacementRow>;
  /** The length of the longest config row that visibly lacks its end. */
  clippedLength: number;
  /** The length of the longest line of the config and partition tables, or 0 without them. */
  tableWidth: number;
};

function addTopic(sections: TopicSections, collector: TopicCollector): void {
  const {name, lines, summary, rowsByPartition, clippedLength, tableWidth} = sections;
  const source = {
    lineNumber: lines[0]?.lineNumber ?? 1,
    sourceText: lines.map(line => line.text.trim()).join('\n'),
  };
  const nameLineLength = summary.has('NAME') ? (lines[0]?.text.length ?? 0) : 0;
  const isNameClipped = clippedLength > 0 && nameLineLength >= clippedLength;
  if (name === null || isNameClipped) {
    collector.addRowError(
      source,
      null,
      'The name of this topic is missing or cut off. Run rpk topic describe with -a.',
    );
    return;
  }
  if (summary.get('PARTITIONS') === '0') {
    collector.addWarning(`${name} is left out: it has no partitions.`);
    return;
  }
  // Only a longer line proves that the terminal was wide enough for the name.
  if (nameLineLength >= (tableWidth || DEFAULT_TERMINAL_WIDTH)) {
    collector.addWarning(
      `The name ${name} is at the end of the longest line. Check that the terminal did not cut it off.`,
    );
  }
  ['PARTITIONS', 'REPLICAS']
    .filter(key => summary.size > 0 && !summary.get(key))
    .forEach(key => collector.addWarning(describeTruncatedValue(key, name)));
  const hasEveryRow =
    rowsByPartition.size > 0 &&
    Array.from(rowsByPartition.keys()).every(partition => partition < rowsByPartition.size);
  const countsRows = summary.size === 0 && hasEveryRow;
  if (countsRows) {
    collector.addWarning(
      `The partition count of ${name} is the number of its rows. Check that none is missing.`,
    );
  }
  const topic = {
    ...source,
    name,
    partitions: countsRows ? rowsByPartition.size : parseToolNumber(summary.get('PARTITIONS')),
    replicationFactor:
      parseToolNumber(summary.get('REPLICAS')) ?? rowsByPartition.get(0)?.replicas.length ?? null,
    ...collector.readConfig(sections.configValues, name),
  };
  collector.addTopic(addPlacement(topic, Array.from(rowsByPartition.values())), {
    cluster: sections.clusterName,
  });
}

function recordTableWidth(sections: TopicSections, line: Line): void {
  sections.tableWidth = Math.max(sections.tableWidth, line.text.length);
}

/** Reads `rpk topic describe`. Without the summary section, the command names the topic. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  const topics: TopicSections[] = [];
  let current: TopicSections | null = null;
  let commandName: string | null = null;
  let clusterName: string | null = null;
  let partitionRowCount = 0;

  function startTopic(name: string | null): TopicSections {
    const sections: TopicSections = {
      name,
      clusterName,
      lines: [],
      summary: new Map(),
      configValues: new Map(),
      rowsByPartition: new Map(),
      clippedLength: 0,
      tableWidth: 0,
    };
    topics.push(sections);
    commandName = null;
    return sections;
  }

  function readSummaryLine(line: Line, key: string, printedValue: string): void {
    // A replica count has one digit, so it is complete.
    const value = line.mayBeTruncated && key !== 'REPLICAS' ? null : printedValue;
    if (key === 'NAME') {
      current = startTopic(value);
    } else if (current === null || current.summary.has(key)) {
      current = startTopic(commandName);
    }
    current.summary.set(key, value);
    current.lines.push(line);
  }

  function readSectionRow(line: Line, sections: TopicSections): void {
    const partitionRow = PARTITION_ROW_PATTERN.exec(line.text);
    if (partitionRow !== null) {
      recordTableWidth(sections, line);
      partitionRowCount += 1;
      assertPartitionCount(partitionRowCount);
      const partition = Number(partitionRow[1]);
      sections.rowsByPartition.set(partition, {
        partition,
        leader: Number(partitionRow[2]),
        replicas: parseBrokerIds(splitTokens(partitionRow[3] ?? '').join()) ?? [],
        inSyncReplicas: null,
      });
      return;
    }
    const [, key, value = null, source, furtherText] = CONFIG_ROW_PATTERN.exec(line.text) ?? [];
    if (
      sections.summary.size === 1 &&
      sections.lines.length === 1 &&
      NAME_FRAGMENT_PATTERN.test(line.text)
    ) {
      sections.name = null;
    } else if (key !== undefined && furtherText === undefined) {
      sections.configValues.set(key, source === undefined ? null : value);
      sections.lines.push(line);
      recordTableWidth(sections, line);
      if (!line.text.endsWith('_CONFIG') && !line.mayBeTruncated) {
        sections.clippedLength = Math.max(sections.clippedLength, line.text.length);
      }
    } else if (JOINED_ROWS_PATTERN.test(line.text)) {
      throw createJoinedLineError(line.lineNumber);
    }
  }

  function readLine(line: Line): void {
    const [, key, value = ''] = SUMMARY_PATTERN.exec(line.text) ?? [];
    if (key !== undefined) {
      readSummaryLine(line, key, value);
    } else if (SECTION_HEADER_PATTERN.test(line.text)) {
      const sectionRows = line.text.includes('KEY')
        ? current?.configValues
        : current?.rowsByPartition;
      current = current !== null && sectionRows?.size === 0 ? current : startTopic(commandName);
      current.lines.push(line);
      recordTableWidth(current, line);
    } else if (isCommandLine(line.text)) {
      current = null;
      commandName = parseDescribedName(line.text, 'topic') ?? null;
      clusterName = parseClusterName(line.text);
    } else if (current !== null) {
      readSectionRow(line, current);
    }
  }

  // Other tools also print a line of NAME and one word.
  const listTopics = (): TopicSections[] =>
    topics.filter(
      ({name, lines, rowsByPartition}) => name === null || lines.length + rowsByPartition.size > 1,
    );
  return {
    readLine,
    passes: [createItemPass(listTopics, sections => addTopic(sections, collector))],
    getRecords: () => collector.buildRecords('rpkTopicDescribe'),
  };
}

export const RPK_TOPIC_DESCRIBE_FORMAT: ImportFormat = {
  kind: 'rpkTopicDescribe',
  label: 'rpk topic details',
  needs: ['topics'],
  commandLines: ['rpk topic describe -a "$TOPIC"'],
  lines: {
    isSignatureLine: lineText => SECTION_HEADER_PATTERN.test(lineText),
    markers: ['PARTITIONS', 'SOURCE', 'HIGH-WATERMARK'],
    createReader,
  },
};
