import {createItemPass} from '../../../tasks/passes';
import {ImportError} from '../../ImportError';
import {formatScalar, getProperty, getTextProperty} from '../../text/documentValues';
import {TopicCollector} from '../../topics/TopicCollector';
import {describeTruncatedValue, parseToolNumber} from '../../topics/topicConfig';
import type {ConfigValues} from '../../topics/topicConfig';
import type {Reader} from '../types';
import {TOPIC_REMEDY} from '../unsupportedOutput';
import {findOperatorSpec} from './operatorSpecs';

const TRUNCATED_NAME_MESSAGE =
  'The text ends inside this KafkaTopic, so its topicName may be cut off. Include the rest, or a final line break.';

/** Koperator's value for a count that the broker chooses. */
const BROKER_DEFAULT_COUNT = '-1';

export function isKubernetesDocument(document: unknown): boolean {
  return getProperty(document, 'apiVersion') !== undefined;
}

/** Returns the KafkaTopic resources of a document, which is one resource or a list of them. */
export function listKafkaTopics(document: unknown): unknown[] {
  const items = getProperty(document, 'items') ?? document;
  const resources: unknown[] = Array.isArray(items) ? items : [document];
  return resources.filter(resource => getProperty(resource, 'kind') === 'KafkaTopic');
}

/** Aiven writes its config keys with underscores. */
function readConfigValues(config: unknown, truncatedKey: string | null): ConfigValues {
  const values: ConfigValues = new Map();
  Object.entries(typeof config === 'object' ? (config ?? {}) : {}).forEach(([key, value]) => {
    const text = Array.isArray(value) ? value.map(formatScalar).join(',') : formatScalar(value);
    if (text !== null) {
      values.set(key.replaceAll('_', '.'), key === truncatedKey ? null : text);
    }
  });
  return values;
}

/** `position` is 1-based. `truncatedKey` names a key whose value may be truncated. */
export function readKafkaTopic(
  resource: unknown,
  position: number,
  truncatedKey: string | null,
  collector: TopicCollector,
): void {
  const metadata = getProperty(resource, 'metadata');
  const spec = getProperty(resource, 'spec');
  const resourceName = getTextProperty(metadata, 'name');
  const namespace = getTextProperty(metadata, 'namespace');
  const title = `KafkaTopic ${namespace ? `${namespace}/` : ''}${resourceName ?? ''}`;
  const source = {lineNumber: position, sourceText: title};
  const operatorSpec = findOperatorSpec(resource);
  if (operatorSpec === undefined) {
    throw new ImportError(
      'unreadable',
      `This is a KafkaTopic of ${getTextProperty(resource, 'apiVersion')}, which the app does not read.`,
      TOPIC_REMEDY,
    );
  }
  const specName = getTextProperty(spec, operatorSpec.nameKey);
  const name = specName ?? resourceName ?? '';
  if (
    (truncatedKey === operatorSpec.nameKey && specName !== resourceName) ||
    (truncatedKey === 'name' && spec === undefined)
  ) {
    collector.addRowError(source, null, TRUNCATED_NAME_MESSAGE);
    return;
  }
  if (!resourceName) {
    collector.addRowError(source, name || null, 'This KafkaTopic has no metadata.name.');
    return;
  }

  const sourceLines = [title];
  function readCount(key: string): number | null {
    if (key === truncatedKey) {
      collector.addWarning(describeTruncatedValue(key, name));
      return null;
    }
    const text = getTextProperty(spec, key);
    if (text === null || text === BROKER_DEFAULT_COUNT) {
      return null;
    }
    sourceLines.push(`${key}: ${text}`);
    return parseToolNumber(text);
  }

  const partitions = readCount(operatorSpec.partitionKey);
  const replicationFactor = readCount(operatorSpec.replicationKey);
  const configValues = readConfigValues(getProperty(spec, operatorSpec.configKey), truncatedKey);
  configValues.forEach((text, key) => sourceLines.push(`${key}: ${text ?? ''}`));
  const isManaged =
    getTextProperty(getProperty(metadata, 'annotations'), 'strimzi.io/managed') !== 'false';
  collector.addTopic(
    {
      lineNumber: position,
      sourceText: sourceLines.join('\n'),
      name,
      partitions,
      replicationFactor,
      ...collector.readConfig(configValues, name),
      topicResource: {operator: operatorSpec.operator, name: resourceName, namespace, isManaged},
    },
    {namespace, cluster: formatScalar(operatorSpec.clusterPath.reduce(getProperty, resource))},
  );
}

/** Reads the documents that `kubectl get kafkatopics -o json` prints. */
export function createResourceJsonReader(documents: unknown[]): Reader {
  const collector = new TopicCollector();
  const pass = createItemPass(
    () => documents.flatMap(listKafkaTopics),
    (resource, index) => readKafkaTopic(resource, index + 1, null, collector),
  );
  return {passes: [pass], getRecords: () => collector.buildRecords('strimziYaml')};
}
