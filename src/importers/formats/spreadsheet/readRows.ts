import Papa from 'papaparse';
import type {RowSource} from '../../types';

export type SpreadsheetRow = RowSource & {cells: string[]; hasInvalidQuotes: boolean};

/** The start of a row, and the number of characters to read from there. */
export type Cursor = {offset: number; lineNumber: number; chunkLength: number};

/** About 5 ms of work on Hermes. */
const MAX_CHUNK_LENGTH = 8_192;

export const START_CURSOR: Cursor = {offset: 0, lineNumber: 1, chunkLength: MAX_CHUNK_LENGTH};

/** Returns the offset after the first line break at or after `offset`. */
function findLineEnd(text: string, offset: number): number {
  const lineBreakPattern = /\r\n?|\n/g;
  lineBreakPattern.lastIndex = offset;
  return lineBreakPattern.test(text) ? lineBreakPattern.lastIndex : text.length;
}

function skipLines(text: string, offset: number, lineCount: number): number {
  let endOffset = offset;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    endOffset = findLineEnd(text, endOffset);
  }
  return endOffset;
}

export function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

/** Counts the cells up to the last one that has content. */
export function countUsedCells(cells: readonly string[]): number {
  return cells.map(hasContent).lastIndexOf(true) + 1;
}

/**
 * Reads the non-empty rows of the chunk that starts at `cursor`. A row with invalid
 * quotes ends at its first line break, so that it cannot absorb the rows after it.
 */
export function readRows(
  text: string,
  delimiter: string,
  cursor: Cursor,
): {rows: SpreadsheetRow[]; nextCursor: Cursor} {
  const endOffset = findLineEnd(text, cursor.offset + cursor.chunkLength);
  const rawChunk = text.slice(cursor.offset, endOffset);
  const chunk = rawChunk.includes('\r') ? rawChunk.replace(/\r\n?/g, '\n') : rawChunk;
  const {data, errors} = Papa.parse<string[]>(chunk, {delimiter, newline: '\n'});
  const [quoteError] = errors;
  if (quoteError?.code === 'MissingQuotes' && endOffset < text.length) {
    return readRows(text, delimiter, {...cursor, chunkLength: rawChunk.length * 2});
  }

  const lines = chunk.split('\n');
  const hasMultilineRows = lines.length !== data.length;
  const rows: SpreadsheetRow[] = [];
  let lineIndex = 0;
  data.slice(0, quoteError?.row).forEach(cells => {
    const lineCount = hasMultilineRows ? cells.join('').split('\n').length : 1;
    if (cells.some(hasContent)) {
      const sourceText =
        lineCount === 1
          ? (lines[lineIndex] ?? '')
          : lines.slice(lineIndex, lineIndex + lineCount).join('\n');
      const lineNumber = cursor.lineNumber + lineIndex;
      rows.push({lineNumber, sourceText, cells, hasInvalidQuotes: false});
    }
    lineIndex += lineCount;
  });
  if (quoteError === undefined) {
    return {
      rows,
      nextCursor: {
        offset: endOffset,
        lineNumber: cursor.lineNumber + lines.length - 1,
        chunkLength: Math.min(cursor.chunkLength * 2, MAX_CHUNK_LENGTH),
      },
    };
  }

  const sourceText = lines[lineIndex] ?? '';
  const lineNumber = cursor.lineNumber + lineIndex;
  const cells = sourceText.replace(/"/g, '').split(delimiter);
  rows.push({lineNumber, sourceText, cells, hasInvalidQuotes: true});
  const offset = skipLines(text, cursor.offset, lineIndex + 1);
  // The rest of this chunk is parsed again. Short chunks keep that linear when errors are frequent.
  return {rows, nextCursor: {offset, lineNumber: lineNumber + 1, chunkLength: 1}};
}
