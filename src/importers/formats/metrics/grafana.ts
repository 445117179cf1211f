import {matchesConvention} from '../../../domain/parseNumber';
import type {DecimalSeparator} from '../../../domain/parseNumber';
import type {ImportFormat, Reader} from '../types';
import {findGrafanaLayout, readLeadingRows} from './grafanaLayout';
import type {GrafanaLayout} from './grafanaLayout';
import {createGrafanaTableReader} from './grafanaTable';
import {isZonelessTime} from './parseMetricTime';
import {splitQuantity} from './parseQuantity';
import {PROMETHEUS_QUERY} from './prometheus';
import {assertTimeRange, createMetricsRecords, createSeriesSummarizer} from './summarizeSeries';
import type {SeriesSummary} from './summarizeSeries';

const KIND = 'grafanaCsv';
/** The number convention is decided by this many leading cells. */
const SAMPLE_CELL_COUNT = 2_000;

type NumberConvention = {decimalSeparator: DecimalSeparator; ambiguousText?: string};

/** Only Grafana's "Locale format" and a spreadsheet group digits, and neither adds a suffix. */
function detectNumberConvention(cells: readonly string[]): NumberConvention {
  let ambiguousText: string | undefined;
  for (const cell of cells) {
    const {numberText = '', suffixText = ''} = splitQuantity(cell) ?? {};
    if (!/[.,]/.test(numberText)) {
      continue;
    }
    if (!matchesConvention(numberText, '.')) {
      return {decimalSeparator: ','};
    }
    if (!matchesConvention(numberText, ',') || (suffixText !== '' && numberText.includes('.'))) {
      return {decimalSeparator: '.'};
    }
    ambiguousText ??= numberText;
  }
  return {decimalSeparator: '.', ambiguousText};
}

function createReader(text: string, layout: GrafanaLayout): Reader {
  const {timeIndex, isValueColumn} = layout;
  const {headers, rows} = readLeadingRows(text, layout, SAMPLE_CELL_COUNT);
  const {decimalSeparator, ambiguousText} = detectNumberConvention(
    rows.flatMap(row => row.cells.filter((_, index) => isValueColumn(headers[index] ?? '', index))),
  );

  function createSeriesReader(separator: DecimalSeparator): Required<Reader<SeriesSummary>> {
    const tableReader = createGrafanaTableReader(text, layout, headers, separator);
    const summarizer = createSeriesSummarizer(tableReader.getRecords);
    return {...summarizer, passes: [...tableReader.passes, ...summarizer.passes]};
  }

  const reader = createSeriesReader(decimalSeparator);
  const alternative =
    ambiguousText === undefined
      ? undefined
      : {exampleText: ambiguousText, reader: createSeriesReader(',')};
  return {
    passes: [...reader.passes, ...(alternative?.reader.passes ?? [])],
    getRecords: () => {
      const {series, warnings} = reader.getRecords();
      if (timeIndex !== null) {
        assertTimeRange(series);
      }
      if (timeIndex !== null && headers.length === 2) {
        warnings.push('The file has one series. To export them all, choose Series joined by time.');
      }
      const metrics = {
        series,
        hasZonelessTimes: timeIndex !== null && isZonelessTime(rows[0]?.cells[timeIndex] ?? ''),
        ambiguity: alternative && {
          exampleText: alternative.exampleText,
          decimalCommaSeries: alternative.reader.getRecords().series,
        },
      };
      return createMetricsRecords(KIND, metrics, warnings);
    },
  };
}

export const GRAFANA_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Grafana CSV',
  needs: ['traffic'],
  instructions:
    'Run this query over the last 7 days. Under Inspect › Data, choose Series joined by time, turn off Formatted data, and download the CSV.',
  script: PROMETHEUS_QUERY,
  findTextReader: text => {
    const layout = findGrafanaLayout(text);
    return layout && createReader(text, layout);
  },
};
