import type {TopicOperator} from '../../../domain/schemas';
import {createArgumentReader} from '../../text/commandLine';
import {splitTokens} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {createTopicTableVisitor} from '../../topics/topicTable';
import type {TopicRow, TopicTable} from '../../topics/topicTable';
import type {ImportFormat, LineReader} from '../types';

type OperatorColumns = Pick<TopicTable, 'partitionColumn' | 'replicationColumn'> & {
  operator: TopicOperator;
  /** Matches the columns after NAME, joined by single spaces. */
  headerPattern: RegExp;
  clusterColumn: string;
};

type ResourceTable = TopicTable & OperatorColumns;

/** Each operator's resource definition sets its own columns. Koperator's has no counts. */
const OPERATOR_COLUMNS: OperatorColumns[] = [
  {
    operator: 'strimzi',
    headerPattern: /^(?:CLUSTER )?PARTITIONS REPLICATION FACTOR(?: READY)?(?: AGE)?(?: LABELS)?$/,
    partitionColumn: 'PARTITIONS',
    replicationColumn: 'REPLICATION FACTOR',
    clusterColumn: 'CLUSTER',
  },
  {
    operator: 'confluent',
    headerPattern: /^REPLICAS PARTITION STATUS CLUSTERID\b/,
    partitionColumn: 'PARTITION',
    replicationColumn: 'REPLICAS',
    clusterColumn: 'CLUSTERID',
  },
  {
    operator: 'aiven',
    headerPattern: /^SERVICE NAME PROJECT PARTITIONS REPLICATION\b/,
    partitionColumn: 'PARTITIONS',
    replicationColumn: 'REPLICATION',
    clusterColumn: 'SERVICE NAME',
  },
];

const HEADER_START_PATTERN = /^\s*(?:NAMESPACE\s+)?NAME\s/;
const COLUMN_PATTERN = /REPLICATION FACTOR|SERVICE NAME|\S+/g;
/** Strimzi appends a hash to the name of a topic that is not a valid resource name. */
const HASHED_NAME_PATTERN = /---[\da-f]{40}$/;

const RESOURCE_NAME_WARNING =
  'This table shows resource names. If a KafkaTopic gives its topic another name, import kubectl get kafkatopics -o yaml instead.';

const readNamespaceArgument = createArgumentReader(/\s-n|--namespace/);

function parseHeader(headerText: string): ResourceTable | null {
  if (!HEADER_START_PATTERN.test(headerText)) {
    return null;
  }
  const columns: string[] = splitTokens(headerText).join(' ').match(COLUMN_PATTERN) ?? [];
  const columnsText = columns.slice(columns.indexOf('NAME') + 1).join(' ');
  const operatorColumns = OPERATOR_COLUMNS.find(({headerPattern}) =>
    headerPattern.test(columnsText),
  );
  // Without CLUSTER, these are also the usual columns of a spreadsheet, which is pasted with tabs.
  const mayBeSpreadsheet = headerText.includes('\t') && columnsText.startsWith('PARTITIONS');
  return operatorColumns && !mayBeSpreadsheet ? {...operatorColumns, headerText, columns} : null;
}

/** Reads the table that `kubectl get kafkatopics` prints. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  let commandNamespace: string | null = null;

  function addRow(
    {topic, getCell}: TopicRow,
    {operator, columns, clusterColumn}: ResourceTable,
  ): void {
    // kubectl puts the kind before each name when it lists several kinds.
    const name = topic.name.slice(topic.name.indexOf('/') + 1);
    collector.addWarning(RESOURCE_NAME_WARNING);
    if (HASHED_NAME_PATTERN.test(name)) {
      collector.addWarning(`${name} is left out, because its topic has another name.`);
      return;
    }
    const namespace = getCell('NAMESPACE') ?? commandNamespace;
    // Only a ready resource is known to be managed.
    const isReady = !columns.includes('READY') || getCell('READY') === 'True';
    if (!isReady) {
      collector.addWarning(`${name} is not ready, so Kafka may have other values.`);
    }
    const topicResource = isReady ? {operator, name, namespace, isManaged: true} : null;
    collector.addTopic(
      {...topic, name, topicResource},
      {namespace, cluster: getCell(clusterColumn)},
    );
  }

  const visitTableLine = createTopicTableVisitor(parseHeader, addRow, collector);
  return {
    readLine(line) {
      if (line.text.includes(' get ')) {
        commandNamespace = readNamespaceArgument(line.text) ?? null;
      }
      visitTableLine(line);
    },
    getRecords: () => collector.buildRecords('kubectlTable'),
  };
}

export const KUBECTL_TABLE_FORMAT: ImportFormat = {
  kind: 'kubectlTable',
  label: 'KafkaTopic table',
  needs: ['topics'],
  lines: {
    isSignatureLine: lineText => parseHeader(lineText) !== null,
    markers: ['REPLICATION', 'CLUSTERID'],
    createReader,
  },
};
