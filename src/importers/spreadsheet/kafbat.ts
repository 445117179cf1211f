import {formatBytes} from '../../domain/formatting';
import {parseWithSeparator} from '../../domain/parseNumber';
import {detectColumnMapping} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import type {SpreadsheetRow} from './readRows';
import {normalizeLabel} from './units';

const DISTINCTIVE_HEADERS = ['insyncreplicas', 'underreplicatedpartitions', 'bytesinpersec'];

export function isKafbatTable(headers: readonly string[]): boolean {
  const normalizedHeaders = headers.map(normalizeLabel);
  return (
    normalizedHeaders.includes('partitioncount') &&
    DISTINCTIVE_HEADERS.some(header => normalizedHeaders.includes(header))
  );
}

/** Kafbat's `replicas` totals all partitions, so it never supplies the replication factor. */
export function detectKafbatMapping(headers: readonly string[]): ColumnMapping {
  const usableHeaders = headers.map(header =>
    normalizeLabel(header) === 'replicas' ? '' : header,
  );
  return detectColumnMapping(usableHeaders, 'topic');
}

/**
 * Returns a function that blanks a `retentionMs` of 0, Kafbat's value for "unavailable", and adds
 * `bytesInPerSec` to the evidence, because an average is not a peak.
 */
export function createKafbatRowNormalizer(
  headers: readonly string[],
): (row: SpreadsheetRow) => SpreadsheetRow {
  const normalizedHeaders = headers.map(normalizeLabel);
  const retentionIndex = normalizedHeaders.indexOf('retentionms');
  const byteRateIndex = normalizedHeaders.indexOf('bytesinpersec');

  return row => {
    const cells = row.cells.slice();
    if (cells[retentionIndex]?.trim() === '0') {
      cells[retentionIndex] = '';
    }
    const byteRate = parseWithSeparator(cells[byteRateIndex]?.trim() ?? '', '.');
    const sourceText =
      byteRate === null
        ? row.sourceText
        : `${row.sourceText}\nFifteen-minute average: ${formatBytes(byteRate)}/s in. Not a peak.`;
    return {lineNumber: row.lineNumber, sourceText, cells, hasInvalidQuotes: row.hasInvalidQuotes};
  };
}
