import {CORE_SCHEMA, load, mergeTag, YAMLException} from 'js-yaml';
import {formatNumber} from '../../domain/formatting';
import {ImportError} from '../ImportError';
import type {IncrementalTask, ParsedRecords} from '../types';
import {getProperty} from './documentValues';
import {scanLines} from './scanLines';
import type {Line} from './scanLines';
import {listKafkaTopics, readKafkaTopic} from './strimziResources';
import {TopicCollector} from './TopicCollector';

/** Kubernetes accepts merge keys (`<<`), which the core schema lacks. */
const MANIFEST_SCHEMA = CORE_SCHEMA.withTags(mergeTag);

const MAX_ALIAS_COUNT = 50;

/** js-yaml cannot yield, so this bounds the duration of one call. */
const MAX_RESOURCE_LENGTH = 1_000_000;

const SIGNATURE_PATTERN =
  /^[\s-]*(?:apiVersion:\s*["']?kafka\.strimzi\.io\/|kind:\s*["']?KafkaTopic)/;
const TOP_LEVEL_KEY_PATTERN =
  /^\s*(?:(?:- )?(?:apiVersion|kind|metadata|spec|status|items):(?:\s|$)|[\w.-]+: &\w)/;
const LIST_ITEM_PATTERN = /^\s*-(?:\s|$)/;
const ANCHOR_PATTERN = /[:-] &\w/;

/** An unquoted value whose prefix is valid too. Replica counts have one digit, so they are whole. */
const TRUNCATABLE_VALUE_PATTERN =
  /^\s*["']?(topicName|partitions|retention\.ms|cleanup\.policy)["']?:\s+(?!\S*delete$)[\w.,+-]+$/;

export function isStrimziLine(text: string): boolean {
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

/** Returns the key of `resource` that is unreliable because the text ends inside `lastLine`. */
function findTruncatedKey(document: unknown, resource: unknown, lastLine: Line): string | null {
  // kubectl adds a uid and sorts keys, so `topicName` ends the spec and `status` follows it.
  const endsInsideKubectlSpec =
    getProperty(getProperty(resource, 'metadata'), 'uid') !== undefined &&
    getProperty(resource, 'status') === undefined &&
    getProperty(document, 'kind') !== 'List';
  return endsInsideKubectlSpec
    ? 'topicName'
    : (TRUNCATABLE_VALUE_PATTERN.exec(lastLine.text)?.[1] ?? null);
}

/**
 * Parses KafkaTopic manifests. Each document, and each item of a list, is loaded separately, which
 * skips the prompts between them and keeps the slices of a large list short.
 */
export function* parseStrimziYaml(text: string): IncrementalTask<ParsedRecords> {
  const collector = new TopicCollector();
  let resourceCount = 0;
  let lines: Line[] = [];
  let documentIndent = 0;
  let itemIndent: number | null = null;
  let hasAnchor = false;

  function readBufferedLines(): void {
    const document = loadDocument(lines);
    listKafkaTopics(document).forEach((resource, index, resources) => {
      resourceCount += 1;
      const lastLine = index === resources.length - 1 ? lines[lines.length - 1] : undefined;
      const truncatedKey = lastLine?.mayBeTruncated
        ? findTruncatedKey(document, resource, lastLine)
        : null;
      readKafkaTopic(resource, resourceCount, truncatedKey, collector);
    });
    lines = [];
    hasAnchor = false;
  }

  yield* scanLines(text, line => {
    const content = line.text.trimStart();
    const indent = line.text.length - content.length;
    if (content.startsWith('#')) {
      return;
    }
    const isListItem = content.startsWith('-') && LIST_ITEM_PATTERN.test(content);
    if (isListItem && lines[lines.length - 1]?.text.slice(documentIndent) === 'items:') {
      itemIndent = indent;
    } else if (isListItem && indent === itemIndent) {
      // A later item can refer to an anchor, so a list that has one is loaded whole.
      if (!hasAnchor) {
        readBufferedLines();
        lines.push({...line, text: `${' '.repeat(documentIndent)}items:`});
      }
    } else if (lines.length === 0 || indent <= documentIndent) {
      itemIndent = null;
      if (!TOP_LEVEL_KEY_PATTERN.test(content)) {
        readBufferedLines();
        return;
      }
      documentIndent = indent;
    }
    hasAnchor ||= content.includes('&') && ANCHOR_PATTERN.test(content);
    lines.push(line);
  });
  readBufferedLines();
  return collector.buildRecords('strimziYaml');
}
