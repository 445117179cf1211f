import {CORE_SCHEMA, load, mergeTag, YAMLException} from 'js-yaml';
import {formatNumber} from '../../../presentation/formatting';
import {ImportError} from '../../ImportError';
import {getProperty} from '../../text/documentValues';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ImportFormat, LineReader} from '../types';
import {
  createResourceJsonReader,
  isKubernetesDocument,
  listKafkaTopics,
  readKafkaTopic,
} from './readKafkaTopic';
import {createManifestScanner} from './scanManifests';

/** Kubernetes accepts merge keys (`<<`), which the core schema lacks. */
const MANIFEST_SCHEMA = CORE_SCHEMA.withTags(mergeTag);

const MAX_ALIAS_COUNT = 50;

/** js-yaml cannot yield, so this bounds the duration of one call. */
const MAX_RESOURCE_LENGTH = 1_000_000;

const SIGNATURE_PATTERN =
  /^[\s-]*(?:apiVersion:\s*["']?kafka\.strimzi\.io\/|kind:\s*["']?KafkaTopic)/;

/** An unquoted value whose prefix is valid too. Replica counts have one digit, so they are complete. */
const TRUNCATABLE_VALUE_PATTERN =
  /^\s*["']?(topicName|name|partitions|partitionCount|\w+[._][\w.]+)["']?:\s+(?!\S*delete$)[\w.,+-]+$/;

function isManifestLine(text: string): boolean {
  return SIGNATURE_PATTERN.test(text);
}

function createYamlError(error: YAMLException, lines: Line[]): ImportError {
  if (error.reason.includes('maxAliases')) {
    return new ImportError(
      'tooLarge',
      `A YAML document has more than ${MAX_ALIAS_COUNT} aliases.`,
      'Import the output of kubectl get kafkatopics -o yaml, which has none.',
    );
  }
  const line = lines[error.mark?.line ?? 0] ?? lines[lines.length - 1];
  return new ImportError(
    'unreadable',
    `The YAML is not valid at line ${formatNumber(line?.lineNumber ?? 1)}: ${error.reason}.`,
    'Copy the whole manifest with its indentation. Render a Helm template first.',
  );
}

function loadDocument(lines: Line[]): unknown {
  const source = lines.map(line => line.text).join('\n');
  if (!source.includes('KafkaTopic')) {
    return null;
  }
  if (source.length > MAX_RESOURCE_LENGTH) {
    throw new ImportError(
      'tooLarge',
      `A YAML resource has more than ${formatNumber(MAX_RESOURCE_LENGTH)} characters.`,
      'Import the output of kubectl get kafkatopics -o yaml.',
    );
  }
  try {
    return load(source, {schema: MANIFEST_SCHEMA, maxAliases: MAX_ALIAS_COUNT});
  } catch (error) {
    throw error instanceof YAMLException ? createYamlError(error, lines) : error;
  }
}

/** Returns the key of a document's last `resource` whose value may be truncated, if any. */
function findTruncatedKey(document: unknown, resource: unknown, lastLine: Line): string | null {
  // kubectl adds a uid and sorts keys: `topicName` ends the spec, then come `status` and `kind: List`.
  const endsInKubectlSpec =
    getProperty(getProperty(resource, 'metadata'), 'uid') !== undefined &&
    getProperty(resource, 'status') === undefined &&
    (document === resource ? lastLine.mayBeTruncated : getProperty(document, 'kind') !== 'List');
  if (endsInKubectlSpec) {
    return 'topicName';
  }
  return lastLine.mayBeTruncated
    ? (TRUNCATABLE_VALUE_PATTERN.exec(lastLine.text)?.[1] ?? null)
    : null;
}

/** Reads KafkaTopic manifests, and the lists that `kubectl get kafkatopics -o yaml` prints. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  let resourceCount = 0;

  const scanner = createManifestScanner((lines, endsDocument) => {
    const document = loadDocument(lines);
    const lastLine = lines[lines.length - 1];
    listKafkaTopics(document).forEach((resource, index, resources) => {
      const isLast = endsDocument && index === resources.length - 1;
      const truncatedKey =
        isLast && lastLine ? findTruncatedKey(document, resource, lastLine) : null;
      resourceCount += 1;
      readKafkaTopic(resource, resourceCount, truncatedKey, collector);
    });
  });
  return {
    readLine: scanner.readLine,
    getRecords() {
      scanner.endInput();
      return collector.buildRecords('strimziYaml');
    },
  };
}

export const KAFKA_TOPIC_RESOURCE_FORMAT: ImportFormat = {
  kind: 'strimziYaml',
  label: 'KafkaTopic resources',
  needs: ['topics'],
  commandLines: ['kubectl get kafkatopics', '-n "$NAMESPACE" -o yaml'],
  lines: {
    isSignatureLine: isManifestLine,
    markers: ['KafkaTopic'],
    createReader,
    isHandEdited: true,
  },
  json: {
    marker: '"KafkaTopic"',
    isDocument: isKubernetesDocument,
    createReader: createResourceJsonReader,
  },
};
