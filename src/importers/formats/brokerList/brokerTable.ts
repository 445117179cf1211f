import type {ImportKind} from '../../../domain/schemas';
import {isBrokerId} from '../../cluster/clusterParts';
import type {ParsedBroker} from '../../cluster/types';
import {isLogLine} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader, LineSyntax} from '../types';
import {createBrokerListRecords, parseRack} from './brokerListRecords';

const HEADER_PATTERN = /^\s*ID\s+HOST\s+PORT(?:\s|$)/;
/** Captures the id without the mark of rpk's controller, and the cells after the port. */
const ROW_PATTERN = /^\s*(\d+)\*?\s+\S+\s+\d+(?:\s+(.{1,255}))?$/;
const KAFKA_CELLS_PATTERN = /^(?:(.*?)\s+)??(?:(fenced|unfenced)\s+)?(broker|controller)$/;

/** The fields of one row; null for a row that is not a broker. */
type ReadCells = (
  cellsText: string,
  rowText: string,
  headerText: string,
) => Omit<ParsedBroker, 'id'> | null;

function isKafkaHeader(text: string): boolean {
  return HEADER_PATTERN.test(text) && /\s(?:STATE|ENDPOINT_TYPE)\b/.test(text);
}

function isRpkHeader(text: string): boolean {
  return HEADER_PATTERN.test(text) && !isKafkaHeader(text);
}

const readKafkaCells: ReadCells = cellsText => {
  const [match, rack = '', state, endpointType] = KAFKA_CELLS_PATTERN.exec(cellsText) ?? [];
  if (match === undefined) {
    return {};
  }
  return endpointType === 'controller'
    ? null
    : {rack: parseRack(rack), isFenced: state === 'fenced'};
};

/** A rack can be blank or contain spaces, so before further columns only its position identifies it. */
const readRpkCells: ReadCells = (cellsText, rowText, headerText) => {
  const rackColumn = /\bRACK(?:\s+|$)/.exec(headerText);
  if (rackColumn === null) {
    // rpk omits the column when no broker has a rack, but so does a narrow terminal.
    return {};
  }
  const endIndex = rackColumn.index + rackColumn[0].length;
  if (endIndex === headerText.length) {
    return {rack: parseRack(cellsText)};
  }
  const isAligned = /^ \d+ +$/.test(
    rowText.slice(headerText.indexOf('PORT') - 1, rackColumn.index),
  );
  return isAligned
    ? {rack: parseRack(rowText.slice(rackColumn.index, endIndex).trim().replace(/^-$/, ''))}
    : {};
};

function createTableSyntax(
  kind: ImportKind,
  isHeader: (text: string) => boolean,
  readCells: ReadCells,
): LineSyntax {
  function createReader(): LineReader {
    const brokers: ParsedBroker[] = [];
    const warnings: string[] = [];
    let headerText: string | null = null;

    function isCutOffRack(rack: string | null): boolean {
      return brokers.some(broker => broker.rack !== rack && broker.rack?.startsWith(rack ?? ''));
    }

    function readRow(line: Line, id: number, cellsText: string, tableHeaderText: string): void {
      const fields = readCells(cellsText, line.text, tableHeaderText);
      if (fields === null) {
        return;
      }
      const hasRack =
        fields.rack !== undefined &&
        !(line.mayBeTruncated && tableHeaderText.endsWith('RACK') && isCutOffRack(fields.rack));
      brokers.push(hasRack ? {id, ...fields} : {id});
      if (!hasRack && tableHeaderText.includes('RACK')) {
        warnings.push(
          `The row of broker ${id} is cut off or out of line, so its rack is not read.`,
        );
      }
    }

    function readLine(line: Line): void {
      const row = headerText === null ? null : ROW_PATTERN.exec(line.text);
      const id = Number(row?.[1]);
      if (headerText !== null && isBrokerId(id)) {
        readRow(line, id, row?.[2] ?? '', headerText);
      } else if (headerText === null || !isLogLine(line.text)) {
        headerText = isHeader(line.text) ? line.text : null;
      }
    }

    return {readLine, getRecords: () => createBrokerListRecords(kind, brokers, warnings)};
  }

  return {isSignatureLine: isHeader, markers: ['PORT'], createReader};
}

/** `kafka-cluster.sh list-endpoints`. */
export const CLUSTER_ENDPOINTS_FORMAT: ImportFormat = {
  kind: 'clusterEndpoints',
  label: 'Kafka endpoints',
  needs: ['brokers'],
  commandLines: [
    'kafka-cluster.sh list-endpoints',
    '--bootstrap-server "$BOOTSTRAP"',
    '--include-fenced-brokers',
  ],
  lines: createTableSyntax('clusterEndpoints', isKafkaHeader, readKafkaCells),
};

export const RPK_CLUSTER_INFO_FORMAT: ImportFormat = {
  kind: 'rpkClusterInfo',
  label: 'rpk brokers',
  needs: ['brokers'],
  commandLines: ['rpk cluster info -b'],
  lines: createTableSyntax('rpkClusterInfo', isRpkHeader, readRpkCells),
};
