import {createItemPass} from '../../../tasks/passes';
import {createClusterRecords, isBrokerId} from '../../cluster/clusterParts';
import {getArrayProperty, getProperty, getTextProperty} from '../../text/documentValues';
import type {ImportFormat, LineReader, Reader} from '../types';
import {MeasurementClock} from './MeasurementClock';
import {ReplicaCollector} from './ReplicaCollector';

const KIND = 'logDirs';
const PREAMBLE = 'Querying brokers for log directories';

type Directory = {brokerId: number; entry: unknown};

function listDirectories(documents: unknown[], collector: ReplicaCollector): Directory[] {
  return documents
    .flatMap(document => getArrayProperty(document, 'brokers'))
    .flatMap(broker => {
      const brokerId = getProperty(broker, 'broker');
      if (!isBrokerId(brokerId)) {
        collector.addWarning('Left out the log directories of a broker without a valid id.');
        return [];
      }
      collector.addBroker(brokerId);
      return getArrayProperty(broker, 'logDirs').map(entry => ({brokerId, entry}));
    });
}

function readDirectory({brokerId, entry}: Directory, collector: ReplicaCollector): void {
  const directory = getTextProperty(entry, 'logDir') ?? '';
  if (getTextProperty(entry, 'error') !== null) {
    collector.addDirectoryError(brokerId, directory);
  }
  getArrayProperty(entry, 'partitions').forEach(replica => {
    // A future replica is the copy of one that moves between the broker's own disks.
    if (getProperty(replica, 'isFuture') === true) {
      return;
    }
    const name = getTextProperty(replica, 'partition') ?? '';
    const separatorIndex = name.lastIndexOf('-');
    collector.addReplica(directory, {
      topicName: name.slice(0, Math.max(0, separatorIndex)),
      partition: Number(name.slice(separatorIndex + 1) || NaN),
      brokerId,
      sizeBytes: getProperty(replica, 'size'),
    });
  });
}

function isLogDirsDocument(document: unknown): boolean {
  return getArrayProperty(document, 'brokers').some(
    broker => getProperty(broker, 'logDirs') !== undefined,
  );
}

function createDocumentReader(documents: unknown[]): Reader {
  const collector = new ReplicaCollector();
  const pass = createItemPass(
    () => listDirectories(documents, collector),
    directory => readDirectory(directory, collector),
  );
  return {passes: [pass], getRecords: () => collector.buildRecords(KIND)};
}

function createTimeReader(): LineReader {
  const clock = new MeasurementClock();
  return {
    readLine: ({text}) => clock.readLine(text, text.includes(PREAMBLE)),
    getRecords: () => createClusterRecords(KIND, {replicasMeasuredAt: clock.measuredAt}, []),
  };
}

/** `kafka-log-dirs.sh --describe`. */
export const KAFKA_LOG_DIRS_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Kafka log directories',
  needs: ['brokers'],
  commandLines: ['date -u; kafka-log-dirs.sh', '--bootstrap-server "$BOOTSTRAP"', '--describe'],
  json: {marker: '"logDirs"', isDocument: isLogDirsDocument, createReader: createDocumentReader},
  lines: {
    isSignatureLine: text => text.trimStart().startsWith(PREAMBLE),
    markers: [PREAMBLE],
    createReader: createTimeReader,
  },
};
