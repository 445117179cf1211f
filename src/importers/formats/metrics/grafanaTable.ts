import type {DecimalSeparator} from '../../../domain/parseNumber';
import type {TrafficMeasure} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {formatCount, formatNumber} from '../../../presentation/formatting';
import {ImportError} from '../../ImportError';
import {readRows} from '../spreadsheet/readRows';
import type {SpreadsheetRow} from '../spreadsheet/readRows';
import type {Reader} from '../types';
import {createLabels, describeLabels, describeLegend, getUnitKind} from './describeSeries';
import {LEGEND_HEADER_PATTERN} from './grafanaLayout';
import type {GrafanaLayout} from './grafanaLayout';
import {createCachedTimeParser} from './parseMetricTime';
import {createQuantityParser, parseLegendSuffix} from './parseQuantity';
import type {Points, SeriesDescription, SourceSeries} from './types';

/** One series while its cells are read. `unit` is the `Suffix.unit` that they share. */
type TableSeries = Points & {
  description: SeriesDescription;
  legend: string;
  unit: string;
};

const MEASURES_BY_DIRECTION_AND_UNIT: Record<string, TrafficMeasure> = {
  'in bytes': 'bytesIn',
  'out bytes': 'bytesOut',
  'in messages': 'messagesIn',
};

const METRIC_NAME_PATTERN = /^[a-z\d]+[_.:][\w.:]+$/i;

/** The end of daylight saving repeats one hour of clock times, which is fewer rows than this. */
const MAX_REPEATED_TIME_RATIO = 0.4;

const EXPORT_REMEDY = 'Download the CSV again, with Formatted data turned off.';

/** A unit can complete "in" or "out", or contradict the legend. It never names a measure alone. */
function resolveMeasure(
  {measure, metricName}: SeriesDescription,
  unit: string,
): TrafficMeasure | null {
  if (measure === null) {
    const [direction] = metricName.toLowerCase().split(' ');
    return MEASURES_BY_DIRECTION_AND_UNIT[`${direction} ${unit}`] ?? null;
  }
  return unit === '' || unit === getUnitKind(measure) ? measure : null;
}

function createSourceSeries(
  {description, legend, timesMs, values, unit: cellUnit}: TableSeries,
  index: number,
): SourceSeries {
  const {factor, unit} = cellUnit === '' ? parseLegendSuffix(legend) : {factor: 1, unit: cellUnit};
  const measure = resolveMeasure(description, unit);
  const unitNote = measure === null && unit !== '' ? `(${unit})` : '';
  return {
    ...description,
    measure,
    metricName: `${description.metricName} ${unitNote}`.trim(),
    unitKind: unit === 'bytes' || unit === 'messages' ? unit : undefined,
    identity: String(index),
    timesMs,
    values: factor === 1 ? values : values.map(value => value * factor),
  };
}

/** Rows do not show which of two series with one name they belong to. */
function assertOneSeries(name: string, timesMs: readonly number[]): void {
  if (1 - new Set(timesMs).size / timesMs.length > MAX_REPEATED_TIME_RATIO) {
    throw new ImportError(
      'unreadable',
      `"${truncateText(name.replace(/\n/g, ' '), 60)}" has several rows for the same time. They could be brokers to add, or different queries.`,
      'Sum the query by topic, and give each query its own legend.',
    );
  }
}

/** Returns a reader of every series in the table. */
export function createGrafanaTableReader(
  text: string,
  layout: GrafanaLayout,
  headers: readonly string[],
  decimalSeparator: DecimalSeparator,
): Required<Reader<SourceSeries[]>> {
  const {delimiter, headerCursor, timeIndex, nameIndexes} = layout;
  const valueIndexes = headers.flatMap((header, index) =>
    layout.isValueColumn(header, index) ? index : [],
  );
  const parseQuantity = createQuantityParser(decimalSeparator);
  const parseCachedTime = createCachedTimeParser();
  /** For each distinct content of the name columns: its times, and a series per value column. */
  const rowGroups = new Map<string, {timesMs: number[]; columns: TableSeries[]}>();
  let cursor = headerCursor;

  function createTableSeries(
    nameCells: string[],
    valueHeader: string,
    timesMs: number[],
  ): TableSeries {
    const nameHeaders = nameIndexes.map(index => headers[index] ?? '');
    const points = {timesMs, values: [], unit: ''};
    if (nameHeaders.every(header => LEGEND_HEADER_PATTERN.test(header))) {
      const legend = nameCells[0] ?? valueHeader;
      return {...points, legend, description: describeLegend(legend)};
    }
    const entries = nameHeaders.map((header, index) => [
      LEGEND_HEADER_PATTERN.test(header) ? '__name__' : header,
      nameCells[index],
    ]);
    const headerLabel = METRIC_NAME_PATTERN.test(valueHeader) ? '__name__' : 'measure';
    const labels = createLabels({[headerLabel]: valueHeader, ...Object.fromEntries(entries)});
    return {...points, legend: valueHeader, description: describeLabels(labels)};
  }

  function addValue(series: TableSeries, cell: string, lineNumber: number): void {
    const quantity = parseQuantity(cell);
    if (
      quantity === null ||
      (quantity.unit !== '' && series.unit !== '' && quantity.unit !== series.unit)
    ) {
      const problem =
        quantity === null ? 'is not a number' : 'has another unit than the values above it';
      throw new ImportError(
        'unreadable',
        `"${truncateText(cell, 40)}" on line ${formatNumber(lineNumber)} ${problem}.`,
        EXPORT_REMEDY,
      );
    }
    series.unit ||= quantity.unit;
    series.values.push(quantity.value);
  }

  function addRow({cells, lineNumber, hasInvalidQuotes}: SpreadsheetRow): void {
    if (hasInvalidQuotes || cells.length !== headers.length) {
      throw new ImportError(
        'unreadable',
        `Line ${formatNumber(lineNumber)} is damaged or cut off: the header has ${formatCount(headers.length, 'cell')}, and it has ${formatNumber(cells.length)}.`,
        EXPORT_REMEDY,
      );
    }
    const nameCells = nameIndexes.map(index => cells[index]?.trim() ?? '');
    const key = timeIndex === null ? String(lineNumber) : nameCells.join('\n');
    let group = rowGroups.get(key);
    if (group === undefined) {
      const timesMs: number[] = [];
      group = {
        timesMs,
        columns: valueIndexes.map(index =>
          createTableSeries(nameCells, headers[index] ?? '', timesMs),
        ),
      };
      rowGroups.set(key, group);
    }
    group.timesMs.push(timeIndex === null ? 0 : parseCachedTime(cells[timeIndex]));
    group.columns.forEach((series, index) =>
      addValue(series, cells[valueIndexes[index] ?? 0] ?? '', lineNumber),
    );
  }

  function readChunk(): number {
    const {rows, nextCursor} = readRows(text, delimiter, cursor);
    rows
      .filter(row => row.lineNumber > headerCursor.lineNumber && !row.sourceText.startsWith('```'))
      .forEach(addRow);
    cursor = nextCursor;
    return cursor.offset / text.length;
  }

  return {
    passes: [readChunk],
    getRecords: () => {
      if (nameIndexes.length > 0) {
        rowGroups.forEach(({timesMs}, name) => assertOneSeries(name, timesMs));
      }
      return Array.from(rowGroups.values())
        .flatMap(group => group.columns)
        .map(createSourceSeries);
    },
  };
}
