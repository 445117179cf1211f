import {isLogLine, splitTokens} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {parseToolNumber} from '../../topics/topicConfig';
import type {ImportFormat, LineReader} from '../types';

const HEADER_PATTERN = /^\s*NAME\s+PARTITIONS\s+REPLICAS$/;
const ROW_START_PATTERN = /^\s*[\w.-]+\s+-?\d+(?:[\s.…]|$)/;
/** The start of another table, or of rpk's group summary, whose lines also end in numbers. */
const OTHER_OUTPUT_PATTERN = /^\s*(?:GROUP\s|[A-Z-]+\s+[A-Z-]+(?:\s|$))/;

const COLUMN_COUNT = 3;

export function isRpkTopicListHeader(text: string): boolean {
  return HEADER_PATTERN.test(text);
}

/** Reads `rpk topic list`. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  let isInTable = false;

  function readLine(line: Line): void {
    if (OTHER_OUTPUT_PATTERN.test(line.text)) {
      isInTable = isRpkTopicListHeader(line.text);
      return;
    }
    if (!isInTable) {
      return;
    }
    const tokens = splitTokens(line.text);
    const name = tokens[0] ?? '';
    const replicationFactor = parseToolNumber(tokens[2]);
    const isRow = ROW_START_PATTERN.test(line.text) || Number.isInteger(replicationFactor);
    if (!isRow || tokens.length > COLUMN_COUNT || isLogLine(line.text)) {
      return;
    }
    const {lineNumber} = line;
    const sourceText = line.text.trim();
    if (tokens.length < COLUMN_COUNT) {
      collector.addRowError({lineNumber, sourceText}, name, 'This row is cut off before REPLICAS.');
      return;
    }
    const partitions = parseToolNumber(tokens[1]);
    collector.addTopic({
      lineNumber,
      sourceText,
      name,
      partitions,
      replicationFactor,
      retentionHours: null,
    });
  }

  return {readLine, getRecords: () => collector.buildRecords('rpkTopicList')};
}

export const RPK_TOPIC_LIST_FORMAT: ImportFormat = {
  kind: 'rpkTopicList',
  label: 'rpk topics',
  commandLines: ['rpk topic list'],
  lines: {isSignatureLine: isRpkTopicListHeader, markers: ['REPLICAS'], createReader},
};
