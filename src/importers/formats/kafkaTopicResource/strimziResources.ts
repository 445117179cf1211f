import {createItemPass} from '../../../tasks/passes';
import {formatScalar, getProperty, getTextProperty} from '../../text/documentValues';
import {TopicCollector} from '../../topics/TopicCollector';
import {describeTruncatedValue, parseToolNumber, readTopicConfig} from '../../topics/topicConfig';
import type {Reader} from '../types';

const TRUNCATED_NAME_MESSAGE =
  'The text ends inside this KafkaTopic, so its topicName may be cut off. Include the rest, or a final line break.';

export function isKubernetesDocument(document: unknown): boolean {
  return getProperty(document, 'apiVersion') !== undefined;
}

/** Returns the KafkaTopic resources of a document, which is one resource or a list of them. */
export function listKafkaTopics(document: unknown): unknown[] {
  const items = getProperty(document, 'items') ?? document;
  const resources: unknown[] = Array.isArray(items) ? items : [document];
  return resources.filter(resource => getProperty(resource, 'kind') === 'KafkaTopic');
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
  const config = getProperty(spec, 'config');
  const resourceName = getTextProperty(metadata, 'name');
  const namespace = getTextProperty(metadata, 'namespace');
  const name = getTextProperty(spec, 'topicName') ?? resourceName ?? '';
  const sourceLines = [`KafkaTopic ${namespace ? `${namespace}/` : ''}${resourceName ?? ''}`];

  function readValue(parent: unknown, key: string): string | null {
    const value = getProperty(parent, key);
    const text = Array.isArray(value) ? value.map(formatScalar).join(',') : formatScalar(value);
    if (text === null) {
      return null;
    }
    if (key === truncatedKey) {
      collector.addWarning(describeTruncatedValue(key, name));
      return null;
    }
    sourceLines.push(`${key}: ${text}`);
    return text;
  }

  const partitions = parseToolNumber(readValue(spec, 'partitions'));
  const replicationFactor = parseToolNumber(readValue(spec, 'replicas'));
  const configFields = readTopicConfig(key => readValue(config, key));
  const sourceText = sourceLines.join('\n');
  const source = {lineNumber: position, sourceText};
  if (truncatedKey === 'topicName' && getTextProperty(spec, 'topicName') !== resourceName) {
    collector.addRowError(source, null, TRUNCATED_NAME_MESSAGE);
    return;
  }
  if (!resourceName) {
    collector.addRowError(source, name || null, 'This KafkaTopic has no metadata.name.');
    return;
  }
  collector.addTopic(
    {
      lineNumber: position,
      sourceText,
      name,
      partitions,
      replicationFactor,
      retentionHours: configFields.retentionHours,
      cleanupPolicy: configFields.cleanupPolicy,
      minInSyncReplicas: configFields.minInSyncReplicas,
      topicResource: {operator: 'strimzi', name: resourceName, namespace, isManaged: true},
    },
    {namespace},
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
