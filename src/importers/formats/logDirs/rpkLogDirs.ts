import {isBrokerId} from '../../cluster/clusterParts';
import {splitTokens} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import type {ParsedRecords} from '../../types';
import type {ImportFormat, LineReader} from '../types';
import {MeasurementClock} from './MeasurementClock';
import {ReplicaCollector} from './ReplicaCollector';

const KIND = 'rpkLogDirs';

const HEADER_PATTERN = /^\s*BROKER\s+(?:DIR\s+)?(?:TOPIC\s+)?(PARTITION\s+)?SIZE(?:\s|$)/;
const ROW_START_PATTERN = /^\s*\d+\s+\S*[/\\]/;
const DIGITS_PATTERN = /^\d+$/;
const ROUNDED_SIZE_PATTERN = /^[\d.]+ ?[kKMGTP]?i?B$/;
const ERROR_CODE_PATTERN = /[A-Z]+_[A-Z_]+/;

const AGGREGATED_WARNING =
  'These log directories are summed, so they have no partition sizes. Run rpk cluster logdirs describe without --aggregate-into.';
const ROUNDED_WARNING = 'These sizes are rounded. Run rpk cluster logdirs describe without -H.';
const CLIPPED_WARNING =
  'The log directories are cut off before the ERROR column, so their sizes may be too.';

function findHeaderWarning(headerText: string, hasPartitionColumn: boolean): string | null {
  if (!hasPartitionColumn) {
    return AGGREGATED_WARNING;
  }
  return headerText.endsWith('SIZE') ? CLIPPED_WARNING : null;
}

/** Reads `rpk cluster logdirs describe`. */
function createReader(): LineReader {
  const collector = new ReplicaCollector();
  const clock = new MeasurementClock();
  let isInTable = false;

  function readRow(line: Line): void {
    const [brokerText, directory = '', ...cells] = splitTokens(line.text);
    const [topicName = '', partitionText, ...sizeCells] = cells;
    const brokerId = Number(brokerText);
    const sizeText = sizeCells.join(' ');
    if (ROUNDED_SIZE_PATTERN.test(sizeText)) {
      collector.addWarning(ROUNDED_WARNING);
      isInTable = false;
    } else if (!isBrokerId(brokerId) || line.mayBeTruncated) {
      collector.addUnreadableEntry();
    } else if (DIGITS_PATTERN.test(sizeText)) {
      collector.addBroker(brokerId);
      collector.addReplica(directory, {
        topicName,
        partition: Number(partitionText),
        brokerId,
        sizeBytes: Number(sizeText),
      });
    } else if (ERROR_CODE_PATTERN.test(cells.join(' '))) {
      collector.addBroker(brokerId);
      collector.addDirectoryError(brokerId, directory);
    } else {
      collector.addUnreadableEntry();
    }
  }

  function readLine(line: Line): void {
    const header = HEADER_PATTERN.exec(line.text);
    clock.readLine(line.text, header !== null);
    if (header !== null) {
      const warning = findHeaderWarning(line.text, header[1] !== undefined);
      isInTable = warning === null;
      if (warning !== null) {
        collector.addWarning(warning);
      }
    } else if (isInTable && ROW_START_PATTERN.test(line.text)) {
      readRow(line);
    }
  }

  function getRecords(): ParsedRecords {
    const records = collector.buildRecords(KIND);
    return records.replicas?.length ? {...records, replicasMeasuredAt: clock.measuredAt} : records;
  }

  return {readLine, getRecords};
}

export const RPK_LOG_DIRS_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'rpk log directories',
  needs: ['brokers'],
  commandLines: ['rpk cluster logdirs describe'],
  lines: {isSignatureLine: text => HEADER_PATTERN.test(text), markers: ['BROKER'], createReader},
};
