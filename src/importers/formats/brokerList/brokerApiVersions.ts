import {isBrokerId} from '../../cluster/clusterParts';
import type {ParsedBroker} from '../../cluster/types';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader} from '../types';
import {createBrokerListRecords, parseRack} from './brokerListRecords';

const KIND = 'brokerApiVersions';
const MARKER = '(id: ';

/** A client's log lines name brokers in the same way, but without the arrow. */
const BROKER_PATTERN = /^\s*\S+:\d+ \(id: (\d+) rack: (.{0,255}?)(?: isFenced: (true|false))?\) ->/;

/** Reads `kafka-broker-api-versions.sh` and `kafka-cluster.sh api-versions`. */
function createReader(): LineReader {
  const brokers: ParsedBroker[] = [];

  function readLine({text}: Line): void {
    const [, idText, rack, fencedText] = (text.includes(MARKER) && BROKER_PATTERN.exec(text)) || [];
    const id = Number(idText);
    if (isBrokerId(id)) {
      brokers.push({id, rack: parseRack(rack ?? ''), isFenced: fencedText === 'true'});
    }
  }

  return {readLine, getRecords: () => createBrokerListRecords(KIND, brokers, [])};
}

export const BROKER_API_VERSIONS_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Kafka brokers',
  needs: ['brokers'],
  commandLines: ['kafka-broker-api-versions.sh', '--bootstrap-server "$BOOTSTRAP"'],
  lines: {isSignatureLine: text => BROKER_PATTERN.test(text), markers: [MARKER], createReader},
};
