import {createItemPass} from '../../../tasks/passes';
import {createClusterRecords, isBrokerId, isPartitionNumber} from '../../cluster/clusterParts';
import type {ParsedAssignment} from '../../cluster/types';
import {assertPartitionCount} from '../../importLimits';
import {getArrayProperty, getProperty, getTextProperty} from '../../text/documentValues';
import {isJsonStart, parseJson} from '../../text/jsonDocuments';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader} from '../types';

const KIND = 'replicaAssignment';

const CURRENT_TITLE = 'Current partition replica assignment';
const PROPOSED_TITLE = 'Proposed partition reassignment configuration';

const PROPOSAL_WARNING = `A proposed reassignment is not where the replicas are. Include the JSON below "${CURRENT_TITLE}".`;

function isTitleLine(text: string): boolean {
  return text.endsWith(CURRENT_TITLE) || text.endsWith(PROPOSED_TITLE);
}

function parseAssignment(entry: unknown): ParsedAssignment | null {
  const topicName = getTextProperty(entry, 'topic');
  const partition = getProperty(entry, 'partition');
  const replicas = getArrayProperty(entry, 'replicas');
  return topicName &&
    isPartitionNumber(partition) &&
    replicas.length > 0 &&
    replicas.every(isBrokerId)
    ? {topicName, partition, replicas}
    : null;
}

/** Reads `kafka-reassign-partitions.sh --generate` and `--execute`. The proposal has the same shape. */
function createReader(): LineReader {
  const sources: string[] = [];
  const assignments: ParsedAssignment[] = [];
  const warnings: string[] = [];
  let isBelowCurrentTitle = false;

  function readLine({text}: Line): void {
    if (isTitleLine(text)) {
      isBelowCurrentTitle = text.endsWith(CURRENT_TITLE);
      if (!isBelowCurrentTitle && sources.length === 0) {
        warnings.push(PROPOSAL_WARNING);
      }
    } else if (isBelowCurrentTitle && isJsonStart(text)) {
      sources.push(text);
      isBelowCurrentTitle = false;
    }
  }

  function readEntry(entry: unknown): void {
    const assignment = parseAssignment(entry);
    if (assignment === null) {
      warnings.push('Left out assignments without a topic, a partition or replicas.');
    } else {
      assertPartitionCount(assignments.push(assignment));
    }
  }

  return {
    readLine,
    passes: [
      createItemPass(
        () => sources.flatMap(source => getArrayProperty(parseJson(source), 'partitions')),
        readEntry,
      ),
    ],
    getRecords: () => createClusterRecords(KIND, {assignments}, warnings),
  };
}

export const REPLICA_ASSIGNMENT_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Kafka replica assignment',
  needs: ['brokers'],
  lines: {isSignatureLine: isTitleLine, markers: [CURRENT_TITLE, PROPOSED_TITLE], createReader},
};
