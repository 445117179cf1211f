import {parseWithSeparator} from '../../../domain/parseNumber';
import {formatBytes} from '../../../presentation/formatting';
import {createItemPass} from '../../../tasks/passes';
import type {Pass} from '../../../tasks/passes';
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

/**
 * Blanks each retention of 0, Kafbat's value for "unavailable", and adds `bytesInPerSec` to the
 * evidence, because an average is not a peak.
 */
export function createKafbatPass({headers, rows}: RawTable): Pass {
  const normalizedHeaders = headers.map(normalizeLabel);
  const retentionIndexes = ['retentionms', 'retentionbytes'].map(header =>
    normalizedHeaders.indexOf(header),
  );
  const byteRateIndex = normalizedHeaders.indexOf('bytesinpersec');

  return createItemPass(
    () => rows,
    row => {
      for (const index of retentionIndexes) {
        if (row.cells[index]?.trim() === '0') {
          row.cells[index] = '';
        }
      }
      const byteRate = parseWithSeparator(row.cells[byteRateIndex]?.trim() ?? '', '.');
      if (byteRate !== null) {
        row.sourceText += `\nFifteen-minute average: ${formatBytes(byteRate)}/s in. Not a peak.`;
      }
    },
  );
}
