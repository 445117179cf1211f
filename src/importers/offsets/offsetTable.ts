import {splitTokens} from '../text/scanLines';

// kafka-consumer-groups.sh and rpk print the same table of offsets, and people select its columns.

/** No row, header, notice or command is longer. The limit bounds the cost of unanchored patterns. */
export const MAX_SEARCH_LENGTH = 2_000;

const NUMERIC_COLUMNS = [
  'PARTITION',
  'LEADER-EPOCH',
  'CURRENT-OFFSET',
  'LOG-START-OFFSET',
  'LOG-END-OFFSET',
  'LAG',
];
const MEMBER_COLUMNS = ['CONSUMER-ID', 'MEMBER-ID', 'OWNER'];
const KEY_COLUMNS = ['GROUP', 'TOPIC'];
const KNOWN_COLUMNS = [...KEY_COLUMNS, ...NUMERIC_COLUMNS, ...MEMBER_COLUMNS, 'HOST', 'CLIENT-ID'];

/** A known column, then any further ones. A prompt or a notice can precede them on the line. */
const HEADER_PATTERN = new RegExp(
  `(?:^|\\s)(?:${KNOWN_COLUMNS.join('|')})(?:\\s+[A-Z][A-Z-]*(?=\\s|$)){2,20}`,
);
const OTHER_HEADER_PATTERN =
  /^\s*(?:GROUP\s|(?:NAME|NAMESPACE|TOPIC|PARTITION|KEY|BROKER)\s+[A-Z]{2}|ID\s+HOST\s+PORT|CONSUMER-ID\s.*#)/;
const TRUNCATED_HEADER_PATTERN =
  /^\s*(?:GROUP\s+TOPIC|(?:GROUP\s+)?TOPIC\s+P[A-Z]*)(?:\s+[CL][A-Z-]*){0,4}$/;
const TYPED_HEADER_PATTERN = /^\s*(?:group\s+)?topic\s+partition\s[a-z\s_-]+$/i;
const COMPOUND_COLUMN_PATTERN =
  /(?:CURRENT|(?:LOG[ _-])?END)[ _-]OFFSET|(?:CONSUMER|CLIENT)[ _]ID/g;
const NUMERIC_CELL = '(-?\\d{1,19}|-|unknown)';
/** A group id can contain spaces. The bounded repetition keeps the match linear. */
const LEADING_GROUP_CELL = '(\\S+|\\S+(?: \\S+){1,7}?)';

/** The position of each column in a row, counted from 1. It is 0 for an absent column. */
type ColumnPositions = Record<
  | 'group'
  | 'topic'
  | 'partition'
  | 'currentOffset'
  | 'logStartOffset'
  | 'logEndOffset'
  | 'lag'
  | 'member'
  | 'host',
  number
>;

export type OffsetTable = {
  headerText: string;
  /** The text before and after the column names on the header's line. */
  precedingText: string;
  followingText: string;
  columns: string[];
  positions: ColumnPositions;
  isRpkTable: boolean;
  /** The columns up to the last name or number. Later cells can be blank or contain spaces. */
  leadingColumnCount: number;
  /** Captures each leading cell. */
  rowPattern: RegExp;
  /** Finds the cells of a further row anywhere in a text. */
  joinedRowPattern: RegExp;
};

const patternsBySource = new Map<string, RegExp>();

/** Each group has its own header, but they share a few layouts. */
function compilePattern(source: string): RegExp {
  const pattern = patternsBySource.get(source) ?? new RegExp(source);
  patternsBySource.set(source, pattern);
  return pattern;
}

function getCellSource(column: string): string {
  if (NUMERIC_COLUMNS.includes(column)) {
    return NUMERIC_CELL;
  }
  return column === 'TOPIC' ? '([\\w.-]+)' : '(\\S+)';
}

function findColumnPositions(columns: string[]): ColumnPositions {
  return {
    group: columns.indexOf('GROUP') + 1,
    topic: columns.indexOf('TOPIC') + 1,
    partition: columns.indexOf('PARTITION') + 1,
    currentOffset: columns.indexOf('CURRENT-OFFSET') + 1,
    logStartOffset: columns.indexOf('LOG-START-OFFSET') + 1,
    logEndOffset: columns.indexOf('LOG-END-OFFSET') + 1,
    lag: columns.indexOf('LAG') + 1,
    member: columns.findIndex(column => MEMBER_COLUMNS.includes(column)) + 1,
    host: columns.indexOf('HOST') + 1,
  };
}

/** Converts a header that was typed for a document, such as "Current Offset", to a tool's spelling. */
function normalizeHeader(lineText: string): string {
  const isTypedHeader =
    (lineText.includes('ffset') || lineText.includes('FFSET')) &&
    TYPED_HEADER_PATTERN.test(lineText);
  return isTypedHeader
    ? lineText.toUpperCase().replace(COMPOUND_COLUMN_PATTERN, name => name.replace(/[ _]/g, '-'))
    : lineText;
}

/** Returns null unless `lineText` names TOPIC, PARTITION, and LAG or the two offsets that give it. */
export function parseOffsetHeader(lineText: string): OffsetTable | null {
  const text = normalizeHeader(lineText);
  const match = text.includes('PARTITION')
    ? HEADER_PATTERN.exec(text.slice(0, MAX_SEARCH_LENGTH))
    : null;
  if (match === null) {
    return null;
  }
  const columns = splitTokens(match[0]);
  const positions = findColumnPositions(columns);
  const hasLag = positions.lag > 0 || (positions.currentOffset > 0 && positions.logEndOffset > 0);
  if (positions.topic === 0 || positions.partition === 0 || !hasLag) {
    return null;
  }
  const leadingColumnCount = Math.max(
    ...[...KEY_COLUMNS, ...NUMERIC_COLUMNS].map(column => columns.indexOf(column) + 1),
  );
  const cellSources = columns.slice(0, leadingColumnCount).map(getCellSource);
  const rowSources =
    positions.group === 1 ? [LEADING_GROUP_CELL, ...cellSources.slice(1)] : cellSources;
  return {
    headerText: match[0].trim(),
    precedingText: text.slice(0, match.index),
    followingText: text.slice(match.index + match[0].length),
    columns,
    positions,
    isRpkTable: columns.includes('MEMBER-ID') || positions.logStartOffset > 0,
    leadingColumnCount,
    rowPattern: compilePattern(`^\\s*${rowSources.join('\\s+')}(?:\\s+|$)`),
    joinedRowPattern: compilePattern(`(?:^|\\s)${cellSources.join('\\s+')}(?:\\s|$)`),
  };
}

export function isTruncatedHeader(text: string): boolean {
  return TRUNCATED_HEADER_PATTERN.test(text) && !text.includes('LAG');
}

/** True for the header of a different table, and for the start of rpk's group summary. */
export function endsOffsetTable(text: string): boolean {
  return OTHER_HEADER_PATTERN.test(text);
}

/** Returns `parseOffsetHeader` for one input, in which the same header precedes many groups. */
export function createHeaderParser(): (text: string) => OffsetTable | null {
  const tablesByText = new Map<string, OffsetTable>();
  return text => {
    const knownTable = tablesByText.get(text);
    if (knownTable !== undefined) {
      return knownTable;
    }
    const table = parseOffsetHeader(text);
    if (table !== null) {
      tablesByText.set(text, table);
    }
    return table;
  };
}
