import {createItemPass} from '../../../tasks/passes';
import {combineRecords} from '../../combineRecords';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import {isCommandLine} from '../../text/commandLine';
import {parseTimestampLine} from '../../text/parseTimestamp';
import {createWrappedLineError, splitJoinedLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ImportFormat, LineReader} from '../types';
import {isExporterLine, parseExporterSample} from './exporterSample';
import type {ExporterSample} from './exporterSample';
import {ExporterScrape} from './ExporterScrape';

const JOINED_LINE_SEPARATOR_PATTERN = /(?=kafka_\w+\{|# (?:HELP|TYPE) )|\s(?=[a-z]\w+ \d)/;
/** The end of a value on the next line of a narrow terminal. */
const WRAPPED_VALUE_PATTERN = /^[\d.e+]+$/;

function hasJoinedLines(lineText: string): boolean {
  const labelsIndex = lineText.indexOf('{');
  return (
    labelsIndex !== -1 &&
    lineText.includes('kafka_') &&
    (lineText.includes('{', labelsIndex + 1) ||
      lineText.includes('# ') ||
      !lineText.startsWith('kafka_') ||
      lineText.lastIndexOf('kafka_', labelsIndex) > 0)
  );
}

/** Reads one or more scrapes of kafka_exporter's `/metrics`. */
function createReader(): LineReader {
  const snapshotCollector = new SnapshotCollector();
  const topicCollector = new TopicCollector();
  const scrapes: ExporterScrape[] = [];
  let currentScrape: ExporterScrape | null = null;
  let sampleLineNumber = -1;

  function addRowError({groupId, topicName, value}: ExporterSample, line: Line): void {
    const message =
      value === null
        ? 'This line is cut off, or its value is not a whole number.'
        : 'The text ends at this value, so it may be cut off. Add a line break to import it.';
    if (groupId === null) {
      const source = {lineNumber: line.lineNumber, sourceText: line.text.trim()};
      topicCollector.addRowError(source, topicName, message);
    } else {
      snapshotCollector.addRowError(line, groupId, message);
    }
  }

  function readSingleLine(line: Line): void {
    const sample = parseExporterSample(line.text);
    if (sample === null) {
      const timestamp = parseTimestampLine(line.text);
      if (
        timestamp === null &&
        line.lineNumber === sampleLineNumber + 1 &&
        WRAPPED_VALUE_PATTERN.test(line.text)
      ) {
        throw createWrappedLineError(sampleLineNumber);
      }
      snapshotCollector.addTimestamp(timestamp);
      currentScrape = timestamp === null ? currentScrape : null;
      return;
    }
    // Other lines of the same length have lost only the end of their value.
    if (
      sample.isCutOff &&
      !line.mayBeTruncated &&
      (sample.partition !== null || sample.seriesText === '')
    ) {
      throw createWrappedLineError(line.lineNumber);
    }
    sampleLineNumber = line.lineNumber;
    if (currentScrape === null || currentScrape.hasSeries(sample)) {
      currentScrape = new ExporterScrape(snapshotCollector);
      scrapes.push(currentScrape);
    }
    const isComplete =
      !line.mayBeTruncated || sample.hasTimestamp || currentScrape.confirmsValue(sample);
    const value = isComplete ? sample.value : null;
    if (value === null) {
      addRowError(sample, line);
    }
    currentScrape.addSample(sample, value, line);
  }

  return {
    readLine(line) {
      const isJoined = hasJoinedLines(line.text) && !isCommandLine(line.text);
      (isJoined ? splitJoinedLines(line, JOINED_LINE_SEPARATOR_PATTERN) : [line]).forEach(
        readSingleLine,
      );
    },
    passes: [
      createItemPass(
        () => scrapes,
        scrape => scrape.collectTopics(topicCollector),
      ),
      createItemPass(
        () =>
          scrapes.flatMap(scrape =>
            scrape.listPartitions().map(partition => ({scrape, partition})),
          ),
        ({scrape, partition}) => scrape.collectPartition(partition),
      ),
      snapshotCollector.createSummaryPass('kafkaExporter'),
    ],
    getRecords: () =>
      combineRecords(
        topicCollector.buildRecords('kafkaExporter'),
        snapshotCollector.buildRecords('kafkaExporter'),
      ),
  };
}

export const KAFKA_EXPORTER_FORMAT: ImportFormat = {
  kind: 'kafkaExporter',
  label: 'kafka_exporter',
  needs: ['lag'],
  commandLines: ['date -u; curl -s', '"$EXPORTER_HOST:9308/metrics"'],
  lines: {
    isSignatureLine: isExporterLine,
    markers: ['kafka_topic_partition', 'kafka_consumergroup_'],
    createReader,
  },
};
