import {createItemPass} from '../../../tasks/passes';
import {createArgumentReader, isCommandLine} from '../../text/commandLine';
import {getRowSource, splitJoinedLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {
  describeMissingConfigs,
  describeUnusualFinalValue,
  isLineComplete,
  recordClippedLength,
} from '../../topics/configLine';
import type {ConfigLine, OutputWidth} from '../../topics/configLine';
import {TopicCollector} from '../../topics/TopicCollector';
import {CONFIG_FRAGMENT_PATTERN, parseConfigList} from '../../topics/topicConfig';
import type {ConfigValues} from '../../topics/topicConfig';
import type {ImportFormat, LineReader} from '../types';
import {readBrokerDefaults} from './brokerDefaults';

/** Captures the entity's type and name. Before Kafka 2.5, its configs follow on the same line. */
const HEADER_PATTERN =
  /^(?:(?:Dynamic|All|Default)\s+c|C)onfigs\s+for\s+([\w-]+)\s+(?:in\s+the\s+cluster|['‘]?([^\s'’]+)['’]?)\s+are:?\s*(.*)/;
const HEADER_START_PATTERN = /^(?:(?:Dynamic|All|Default)\s+c|C)onfigs\s+for\s+topic/;
/** Captures a key, its value, and the start of `sensitive=` or of a remark, which proves the value whole. */
const ENTRY_PATTERN = /^([a-z][\w.-]*)=([^\s{}]*)(?:(\s+[s#(])|$)/;
const SIGNATURE_ENTRY_PATTERN = /^\s*[a-z][\w.-]*=\S*\s+sensitive=/;
const JOINED_LINE_SEPARATOR_PATTERN = /\}|(?=(?:Dynamic|All|Default) configs for)/;

const BROKER_KEY_PREFIX = 'log.retention.';

const UNNAMED_TOPIC_WARNING =
  'Some topic configs have no line above them that names their topic, so they are left out.';

const readTopicArgument = createArgumentReader(
  /--topic|--entity-type[\s=]+topics?\b.*--entity-name/,
);

type ConfigEntry = {key: string; value: string; line: Line; isProvenWhole: boolean};

type Entity = {
  type: string;
  name: string;
  firstLine: Line;
  entries: Map<string, ConfigEntry>;
  /** True when `sensitive=` follows each whole value. */
  hasSensitiveFlags: boolean;
  /** The configs on the header's line. */
  inlineList: ConfigLine | null;
};

/** Appends `line` to the inline list of `entity` if it continues that list. Returns whether it does. */
function extendInlineList({inlineList}: Entity, line: Line): boolean {
  const fragment = line.text.trim();
  if (
    inlineList?.lastLine.lineNumber !== line.lineNumber - 1 ||
    !CONFIG_FRAGMENT_PATTERN.test(fragment)
  ) {
    return false;
  }
  inlineList.text += `\n${fragment}`;
  inlineList.lastLine = line;
  return true;
}

/** Reads `kafka-configs.sh --describe`, for topics and for brokers. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  const entities: Entity[] = [];
  const brokerValues: ConfigValues[] = [];
  let current: Entity | null = null;
  let latestEntry: ConfigEntry | null = null;
  let commandTopicName: string | null = null;
  let longestLength = 0;
  const headerWidth: OutputWidth = {longestLength: 0, longestClippedLength: 0};

  function startEntity(type: string, name: string, firstLine: Line): Entity {
    const entity: Entity = {
      type,
      name,
      firstLine,
      entries: new Map(),
      hasSensitiveFlags: false,
      inlineList: null,
    };
    entities.push(entity);
    headerWidth.longestLength = Math.max(headerWidth.longestLength, firstLine.text.length);
    commandTopicName = null;
    return entity;
  }

  /** After `grep`, there is no header, so the key or the command identifies the entity. */
  function startEntityWithoutHeader({key, line}: ConfigEntry): Entity | null {
    if (key.startsWith(BROKER_KEY_PREFIX)) {
      return startEntity('broker', '', line);
    }
    return commandTopicName === null ? null : startEntity('topic', commandTopicName, line);
  }

  function addEntry(entry: ConfigEntry): void {
    // A repeated key belongs to the next entity.
    if (
      entry.isProvenWhole &&
      (current === null || current.entries.get(entry.key)?.isProvenWhole)
    ) {
      current = startEntityWithoutHeader(entry);
      if (current === null && entry.key.startsWith('retention.')) {
        collector.addWarning(UNNAMED_TOPIC_WARNING);
      }
    }
    if (entry.isProvenWhole || !current?.entries.has(entry.key)) {
      current?.entries.set(entry.key, entry);
    }
    latestEntry = entry;
  }

  function readEntries(entryText: string, line: Line): void {
    const [, key, value = '', proof] = ENTRY_PATTERN.exec(entryText) ?? [];
    if (key === 'sensitive' && latestEntry?.line.lineNumber === line.lineNumber - 1) {
      latestEntry.isProvenWhole = true;
    } else if (key !== undefined) {
      addEntry({key, value, line, isProvenWhole: proof !== undefined});
    } else if (HEADER_START_PATTERN.test(entryText)) {
      current = startEntity('unknown', '', line);
      collector.addRowError(
        getRowSource(line),
        null,
        'This line is cut off, so the name of its topic may be too.',
      );
    } else if (isCommandLine(entryText) || entryText.startsWith('--')) {
      current = null;
      const continuedName = entryText.startsWith('--') ? commandTopicName : null;
      commandTopicName = readTopicArgument(entryText) ?? continuedName;
    }
  }

  function readSingleLine(line: Line): void {
    const [, type, name = '', entryText = ''] = HEADER_PATTERN.exec(line.text.trim()) ?? [];
    if (type === undefined) {
      if (current === null || !extendInlineList(current, line)) {
        readEntries(line.text.trim(), line);
      }
      return;
    }
    current = startEntity(type, name, line);
    if (entryText.includes(' s')) {
      readEntries(entryText, line);
    } else if (entryText !== '') {
      current.inlineList = {text: entryText, lastLine: line};
    }
  }

  function readLine(line: Line): void {
    const {text} = line;
    longestLength = Math.max(longestLength, text.includes('--') ? 0 : text.length);
    const isJoined =
      text.slice(0, -1).includes('}') || text.trim().lastIndexOf(' configs for') > 'Dynamic'.length;
    (isJoined ? splitJoinedLines(line, JOINED_LINE_SEPARATOR_PATTERN) : [line]).forEach(
      readSingleLine,
    );
    if (current !== null && text.includes('sensitive=')) {
      current.hasSensitiveFlags = true;
    }
  }

  /** Inline lists are read last, because only the whole output shows whether they were cut off. */
  function measureHeader({type, firstLine, inlineList}: Entity): void {
    if (inlineList !== null) {
      recordClippedLength(headerWidth, inlineList);
    } else if (type === 'unknown') {
      recordClippedLength(headerWidth, {text: firstLine.text, lastLine: firstLine});
    }
  }

  function readValues({entries, hasSensitiveFlags, inlineList}: Entity): ConfigValues {
    const values: ConfigValues =
      inlineList === null
        ? new Map()
        : parseConfigList(inlineList.text, isLineComplete(inlineList, headerWidth));
    entries.forEach(({value, line, isProvenWhole}, key) => {
      // A longer line shows that the terminal was wide enough for this one.
      const endsWholeLine =
        !hasSensitiveFlags && !line.mayBeTruncated && line.text.length < longestLength;
      values.set(key, isProvenWhole || endsWholeLine ? value : null);
    });
    return values;
  }

  function readEntity(entity: Entity): void {
    const {type, name, firstLine, inlineList} = entity;
    const isBroker = type === 'broker' || type === 'brokers';
    if (!isBroker && type !== 'topic') {
      return;
    }
    const values = readValues(entity);
    const warningCount = collector.countWarnings();
    if (isBroker) {
      brokerValues.push(values);
    } else {
      const entryTexts = Array.from(values, ([key, value]) => `  ${key}=${value ?? '…'}`);
      collector.addTopic({
        lineNumber: firstLine.lineNumber,
        sourceText: [`Configs for topic ${name}:`, ...entryTexts].join('\n'),
        name,
        partitions: null,
        replicationFactor: null,
        ...collector.readConfig(values, name),
      });
    }
    if (inlineList !== null) {
      const entityName = isBroker ? `broker ${name}` : name;
      if (collector.countWarnings() === warningCount) {
        collector.addWarning(describeMissingConfigs(inlineList, headerWidth, entityName));
      }
      collector.addWarning(describeUnusualFinalValue(inlineList, headerWidth, entityName));
    }
  }

  return {
    readLine,
    passes: [
      createItemPass(() => entities, measureHeader),
      createItemPass(() => entities, readEntity),
    ],
    getRecords() {
      const brokerDefaults = readBrokerDefaults(brokerValues, warning =>
        collector.addWarning(warning),
      );
      return {...collector.buildRecords('kafkaConfigs'), brokerDefaults};
    },
  };
}

export const KAFKA_CONFIGS_FORMAT: ImportFormat = {
  kind: 'kafkaConfigs',
  label: 'Kafka configs',
  needs: ['topics'],
  commandLines: [
    'kafka-configs.sh --describe --all',
    '--bootstrap-server "$BOOTSTRAP"',
    '--entity-type brokers',
  ],
  lines: {
    isSignatureLine: lineText =>
      HEADER_PATTERN.test(lineText.trim()) || SIGNATURE_ENTRY_PATTERN.test(lineText),
    markers: ['onfigs for ', 'sensitive='],
    createReader,
  },
};
