import {parseWithSeparator} from '../../../domain/parseNumber';
import {formatBytes} from '../../../presentation/formatting';
import {createItemPass} from '../../../tasks/passes';
import type {Pass} from '../../../tasks/passes';
import {detectColumnMapping} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import type {RawTable} from './readTable';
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
 * Blanks each `retentionMs` of 0, Kafbat's value for "unavailable", and adds `bytesInPerSec` to the
 * evidence, because an average is not a peak.
 */
export function createKafbatPass({headers, rows}: RawTable): Pass {
  const normalizedHeaders = headers.map(normalizeLabel);
  const retentionIndex = normalizedHeaders.indexOf('retentionms');
  const byteRateIndex = normalizedHeaders.indexOf('bytesinpersec');

  return createItemPass(
    () => rows,
    row => {
      if (row.cells[retentionIndex]?.trim() === '0') {
        row.cells[retentionIndex] = '';
      }
      const byteRate = parseWithSeparator(row.cells[byteRateIndex]?.trim() ?? '', '.');
      if (byteRate !== null) {
        row.sourceText += `\nFifteen-minute average: ${formatBytes(byteRate)}/s in. Not a peak.`;
      }
    },
  );
}
