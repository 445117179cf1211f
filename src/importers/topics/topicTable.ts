import {isCommandLine} from '../text/commandLine';
import {getRowSource, splitTokens} from '../text/scanLines';
import type {Line} from '../text/scanLines';
import type {ParsedTopic} from '../types';
import {TopicCollector} from './TopicCollector';
import {parseToolNumber} from './topicConfig';

// rpk and kubectl list topics in the same kind of table: one row for each, with its two counts.

export type TopicTable = {
  headerText: string;
  /** The column names, in order. */
  columns: string[];
  partitionColumn: string;
  replicationColumn: string;
};

/** The cells of a row by column index. A blank cell is undefined. */
type Cells = (string | undefined)[];

export type TopicRow = {topic: ParsedTopic; getCell: (column: string) => string | undefined};

const NAME_PATTERN = /^[\w./-]+$/;
const COUNT_PATTERN = /^-?\d+(?:\.\.\.|…)?$/;
/** The start of another table, or of one of rpk's summaries, whose lines also end in numbers. */
const OTHER_OUTPUT_PATTERN = /^\s*(?:(?:GROUP|NAME)\s|[A-Z-]+\s+[A-Z-]+(?:\s|$))/;

/** Assigns each token to the column that starts where it does. Null unless all of them align. */
function alignCells(rowText: string, {headerText, columns}: TopicTable): Cells | null {
  let searchIndex = 0;
  const startIndexes = columns.map(column => {
    const startIndex = headerText.indexOf(column, searchIndex);
    searchIndex = startIndex + column.length;
    return startIndex;
  });
  const cells: Cells = [];
  for (const token of rowText.matchAll(/\S+/g)) {
    const columnIndex = startIndexes.indexOf(token.index);
    if (columnIndex === -1) {
      return null;
    }
    cells[columnIndex] = token[0];
  }
  return cells;
}

/** Returns null unless the row has both counts, or its alignment shows that one is blank. */
function splitCells(rowText: string, table: TopicTable): Cells | null {
  const {columns, partitionColumn, replicationColumn} = table;
  const tokens = splitTokens(rowText);
  if (tokens.length > columns.length || !NAME_PATTERN.test(tokens[0] ?? '')) {
    return null;
  }
  if (
    COUNT_PATTERN.test(tokens[columns.indexOf(partitionColumn)] ?? '') &&
    COUNT_PATTERN.test(tokens[columns.indexOf(replicationColumn)] ?? '')
  ) {
    return tokens;
  }
  const cells = alignCells(rowText, table);
  // A repeated header aligns with itself.
  return cells?.length === columns.length && cells[columns.indexOf('NAME')] !== 'NAME'
    ? cells
    : null;
}

/** True for a line that is no whole row, but starts like one. */
function isDamagedRow(
  tokens: string[],
  {columns, partitionColumn, replicationColumn}: TopicTable,
): boolean {
  const countIndex = Math.min(columns.indexOf(partitionColumn), columns.indexOf(replicationColumn));
  const [firstCount = '', nextCell] = tokens.slice(countIndex);
  return (
    NAME_PATTERN.test(tokens[0] ?? '') &&
    COUNT_PATTERN.test(firstCount) &&
    (tokens.length <= columns.length || /^\d/.test(nextCell ?? ''))
  );
}

/** Returns a line visitor that passes each row below a header to `addRow`, and reports damaged ones. */
export function createTopicTableVisitor<Table extends TopicTable>(
  parseHeader: (lineText: string) => Table | null,
  addRow: (row: TopicRow, table: Table) => void,
  collector: TopicCollector,
): (line: Line) => void {
  let table: Table | null = null;
  let wrappedLineNumber = -1;

  function readOtherLine(line: Line, currentTable: Table): void {
    const tokens = splitTokens(line.text);
    const isDamaged = isDamagedRow(tokens, currentTable);
    if (!isDamaged && (OTHER_OUTPUT_PATTERN.test(line.text) || isCommandLine(line.text))) {
      table = parseHeader(line.text);
      return;
    }
    const hasOnlyNames =
      tokens.length < currentTable.columns.length - 1 &&
      tokens.every(token => NAME_PATTERN.test(token));
    const fillsLine = hasOnlyNames && line.text.length >= currentTable.headerText.length - 1;
    const hasAlignedNames =
      hasOnlyNames && tokens.length > 1 && alignCells(line.text, currentTable) !== null;
    if (isDamaged || fillsLine || hasAlignedNames) {
      const message =
        tokens.length > currentTable.columns.length
          ? 'This line has more cells than the header, so line breaks may be lost.'
          : 'This row lacks its partition count or its replication factor.';
      collector.addRowError(
        getRowSource(line),
        tokens[currentTable.columns.indexOf('NAME')] ?? null,
        message,
      );
      wrappedLineNumber = fillsLine ? line.lineNumber : -1;
    }
  }

  return line => {
    if (table === null) {
      table = parseHeader(line.text);
      return;
    }
    const cells = splitCells(line.text, table);
    if (cells === null) {
      readOtherLine(line, table);
    } else if (line.lineNumber === wrappedLineNumber + 1) {
      collector.addRowError(getRowSource(line), null, 'This may be the end of the row above.');
    } else {
      const {columns} = table;
      const getCell: TopicRow['getCell'] = column => cells[columns.indexOf(column)];
      const topic = {
        lineNumber: line.lineNumber,
        sourceText: line.text.trim(),
        name: getCell('NAME') ?? '',
        partitions: parseToolNumber(getCell(table.partitionColumn)),
        replicationFactor: parseToolNumber(getCell(table.replicationColumn)),
        retentionHours: null,
      };
      addRow({topic, getCell}, table);
    }
  };
}
