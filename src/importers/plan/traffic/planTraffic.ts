import {groupByKey} from '../../../domain/groupByKey';
import {BYTES_PER_MEGABYTE, MAX_RATE} from '../../../domain/limits';
import {createTopic, TRAFFIC_MEASURES} from '../../../domain/schemas';
import type {Topic} from '../../../domain/schemas';
import {MS_PER_DAY, MS_PER_HOUR} from '../../../domain/traffic/timeZone';
import {formatCount, formatTruncatedList} from '../../../presentation/formatting';
import {
  describeTrafficPeriod,
  formatTrafficRate,
  getPeriodSeconds,
  MEASURE_LABELS,
} from '../../../presentation/traffic/trafficText';
import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {getUnitKind} from '../../formats/metrics/describeSeries';
import type {ParsedMetrics, UnitKind} from '../../formats/metrics/types';
import {updateDraft} from '../drafts';
import type {Draft, PartContext, PartPlans} from '../types';
import {applyAnswers, findOpenQuestion, listMeasureQuestions} from './measureQuestions';
import {createSeriesClock, summarizeTraffic} from './summarizeTraffic';
import type {SeriesClock} from './summarizeTraffic';
import type {PlannedSeries, PlannedTopicTraffic} from './types';

const MAX_PEAKS: Record<UnitKind, number> = {
  bytes: MAX_RATE * BYTES_PER_MEGABYTE,
  messages: MAX_RATE,
};
const MAX_LISTED_NAME_COUNT = 3;

const SEVERAL_METRICS_NOTE =
  'Several metrics give the same measure. The one with the highest peak is used.';
const EXCESSIVE_RATE_NOTE = 'A series is too high to be a rate per second, and is left out.';
const SHORT_PERIOD_NOTE =
  'The series cover less than a day, so they can miss the daily peak and give no daily curve.';
const LONG_STEP_NOTE = 'Steps longer than an hour hide peaks and give no daily curve.';

type NoteRecorder = (note: string) => void;

/** A lowercased name matches no topic when several topics differ only in case. */
function createDraftFinder(
  draftsByName: ReadonlyMap<string, Draft<Topic>>,
  {hasLowercasedNames}: ParsedMetrics,
): (topicName: string) => Draft<Topic> | undefined {
  if (!hasLowercasedNames) {
    return topicName => draftsByName.get(topicName);
  }
  const draftsByLowercaseName = groupByKey(Array.from(draftsByName.values()), draft =>
    draft.record.name.toLowerCase(),
  );
  return topicName => {
    const drafts = draftsByLowercaseName.get(topicName.toLowerCase());
    return drafts?.length === 1 ? drafts[0] : undefined;
  };
}

function getPeak(entry: PlannedSeries | undefined): number {
  return entry === undefined ? 0 : entry.series.peak * entry.factor;
}

/** Returns one entry for each known measure, then the entries whose measure is unknown. */
function selectEntries(entries: readonly PlannedSeries[], addNote: NoteRecorder): PlannedSeries[] {
  const knownEntries = TRAFFIC_MEASURES.flatMap(measure => {
    const [entry, ...otherEntries] = entries
      .filter(candidate => candidate.measure === measure)
      .sort((left, right) => getPeak(right) - getPeak(left));
    if (getPeak(entry) > MAX_PEAKS[getUnitKind(measure)]) {
      addNote(EXCESSIVE_RATE_NOTE);
      return [];
    }
    if (otherEntries.length > 0) {
      addNote(SEVERAL_METRICS_NOTE);
    }
    return entry ?? [];
  });
  return knownEntries.concat(entries.filter(entry => entry.measure === null));
}

/** Replaces the measures that `entries` have, and keeps the topic's other measures. */
function updateTopicTraffic(
  draft: Draft<Topic>,
  entries: readonly PlannedSeries[],
  clock: SeriesClock,
  addNote: NoteRecorder,
): void {
  const topic = createTopic(draft.record);
  const evidenceLines: string[] = [];
  entries.forEach(entry => {
    const {measure} = entry;
    if (measure === null) {
      return;
    }
    if (measure === 'bytesIn') {
      topic.peakMBps = getPeak(entry) / BYTES_PER_MEGABYTE;
    }
    const peakText = `${MEASURE_LABELS[measure]}: peak ${formatTrafficRate(measure, getPeak(entry))}`;
    const summary = summarizeTraffic(entry, clock);
    if (summary === null) {
      evidenceLines.push(`${peakText}.`);
      return;
    }
    topic.traffic = {
      bytesIn: null,
      bytesOut: null,
      messagesIn: null,
      ...topic.traffic,
      [measure]: summary,
    };
    evidenceLines.push(
      `${peakText}, mean ${formatTrafficRate(measure, summary.mean)}, in ${describeTrafficPeriod(summary)} to ${summary.periodEnd.slice(0, 10)}.`,
    );
    if (summary.stepSeconds * 1000 > MS_PER_HOUR) {
      addNote(LONG_STEP_NOTE);
    } else if (getPeriodSeconds(summary) * 1000 < MS_PER_DAY) {
      addNote(SHORT_PERIOD_NOTE);
    }
  });
  const isChanged =
    topic.peakMBps !== draft.record.peakMBps ||
    JSON.stringify(topic.traffic) !== JSON.stringify(draft.record.traffic);
  updateDraft(draft, isChanged ? topic : draft.record, evidenceLines.join('\n'));
}

/** Gives each topic its series. Metrics have no partition count, so they create no topic. */
export function* planTraffic({
  parsed: {metrics},
  options,
  topicDraftsByName,
}: PartContext): IncrementalTask<PartPlans> {
  if (metrics === undefined) {
    return {};
  }
  const trafficOptions = options.traffic ?? {};
  const clock = createSeriesClock(metrics, trafficOptions);
  const findDraft = createDraftFinder(topicDraftsByName, metrics);
  const allSeries =
    metrics.ambiguity && trafficOptions.decimalSeparator === ','
      ? metrics.ambiguity.decimalCommaSeries
      : metrics.series;
  const seriesByDraft = groupByKey(allSeries, series => findDraft(series.topicName));
  const topics: PlannedTopicTraffic[] = [];
  const topicNamesByNote = new Map<string, Set<string>>();

  yield* visitItems(Array.from(seriesByDraft), ([draft, topicSeries]) => {
    if (draft === undefined) {
      return;
    }
    const {name: topicName, peakMBps: previousPeakMBps} = draft.record;
    const addNote: NoteRecorder = note =>
      topicNamesByNote.set(note, (topicNamesByNote.get(note) ?? new Set<string>()).add(topicName));
    const entries = selectEntries(
      topicSeries.flatMap(series => applyAnswers(series, metrics, trafficOptions) ?? []),
      addNote,
    );
    if (entries.length > 0) {
      topics.push({topicName, previousPeakMBps, entries});
      updateTopicTraffic(draft, entries, clock, addNote);
    }
  });

  const questions = listMeasureQuestions(
    allSeries.filter(series => findDraft(series.topicName)),
    metrics,
  );
  const ambiguousSeries = allSeries.find(
    series => series.hasAmbiguousParts && findDraft(series.topicName),
  );
  return {
    traffic: {
      changes: {},
      acceptedCount: topics.length,
      acceptedLabels:
        topics.length > 0 ? [`traffic for ${formatCount(topics.length, 'topic')}`] : [],
      warnings: Array.from(topicNamesByNote, ([note, names]) =>
        names.size === topics.length
          ? note
          : `${formatTruncatedList(Array.from(names), MAX_LISTED_NAME_COUNT)}: ${note}`,
      ),
      openQuestion:
        topics.length > 0
          ? findOpenQuestion({questions, ambiguousSeries}, metrics, trafficOptions)
          : undefined,
      topics: topics.sort((left, right) => getPeak(right.entries[0]) - getPeak(left.entries[0])),
      unmatchedNames: Array.from(
        new Set(seriesByDraft.get(undefined)?.map(series => series.topicName)),
      ),
      questions,
      ambiguousSeries,
      timeZone: clock.timeZone,
    },
  };
}
