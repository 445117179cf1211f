import {readdirSync, readFileSync} from 'node:fs';
import {getImportError} from '../../../../test/support/kafkaSamples';
import {parseSeriesFigures} from '../../../../test/support/metricsText';

const DIRECTORY = 'test/fixtures/kafka/metrics';
const FILE_NAMES = readdirSync(DIRECTORY).filter(name => !name.endsWith('.expected.json'));

function roundFigures(series) {
  return series.map(entry => ({
    ...entry,
    peak: entry.peak.toPrecision(10),
    mean: entry.mean.toPrecision(10),
  }));
}

test.each(FILE_NAMES)('%s matches its expected file', fileName => {
  const expected = JSON.parse(
    readFileSync(`${DIRECTORY}/${fileName.replace(/\.\w+$/, '.expected.json')}`, 'utf8'),
  );

  const series = parseSeriesFigures(readFileSync(`${DIRECTORY}/${fileName}`));

  expect(roundFigures(series)).toEqual(roundFigures(expected.series));
});

describe.each(FILE_NAMES.filter(name => name.endsWith('.json')))('%s', fileName => {
  const text = readFileSync(`${DIRECTORY}/${fileName}`, 'utf8');

  test('gives the same series when indented between prompts', () => {
    const transcript = `$ curl "$URL" | jq .\n${JSON.stringify(JSON.parse(text), null, 2)}\n$ `;

    expect(parseSeriesFigures(transcript)).toEqual(parseSeriesFigures(text));
  });

  test('is refused when cut off', () => {
    expect(getImportError(text.slice(0, text.length * 0.7)).reason).toBe(
      'The JSON is cut off or damaged.',
    );
  });
});
