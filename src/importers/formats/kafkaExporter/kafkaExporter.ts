import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {combineRecords} from '../../combineRecords';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import {parseTimestampLine} from '../../text/parseTimestamp';
import {scanLines} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import type {ParsedRecords} from '../../types';
import {parseExporterSample} from './exporterSample';
import type {ExporterSample} from './exporterSample';
import {ExporterScrape} from './ExporterScrape';

/** Parses one or more scrapes of kafka_exporter's `/metrics`. */
export function* parseKafkaExporter(text: string): IncrementalTask<ParsedRecords> {
  const snapshotCollector = new SnapshotCollector();
  const topicCollector = new TopicCollector();
  const scrapes: ExporterScrape[] = [];
  let currentScrape: ExporterScrape | null = null;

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

  const scan = scanLines(text, line => {
    const sample = parseExporterSample(line.text);
    if (sample === null) {
      const timestamp = parseTimestampLine(line.text);
      snapshotCollector.addTimestamp(timestamp);
      currentScrape = timestamp === null ? currentScrape : null;
      return;
    }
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
  });
  yield* scaleProgress(scan, 0, 0.8);

  const scrapeShare = 0.1 / scrapes.length;
  for (const [index, scrape] of scrapes.entries()) {
    const start = 0.8 + index * scrapeShare;
    yield* scaleProgress(scrape.collectRecords(topicCollector), start, start + scrapeShare);
  }
  const groupRecords = yield* scaleProgress(
    snapshotCollector.buildRecords('kafkaExporter'),
    0.9,
    1,
  );
  return combineRecords(topicCollector.buildRecords('kafkaExporter'), groupRecords);
}
