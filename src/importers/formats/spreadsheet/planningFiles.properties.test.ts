import fc from 'fast-check';
import {importText, parseText} from '../../../../test/support/importText';
import {
  formatPlanningJson,
  formatSpreadsheet,
  listCells,
  planningFileArbitrary,
} from '../../../../test/support/planningFileArbitrary';

const PARAMETERS = {seed: 1, numRuns: 150};

/** Each one changes the cells of a row at `index`. */
const DAMAGES = {
  missingCell: (cells, index) => cells.toSpliced(index, 1),
  extraCell: (cells, index) => cells.toSpliced(index, 0, ''),
  truncatedRow: (cells, index) => cells.slice(0, index + 1),
  unquotedComma: (cells, index) => cells.toSpliced(index, 1, ...cells[index].split(',')),
  wordForNumber: (cells, index) => cells.with(index, cells[index].replace(/^\d.*/, 'default')),
  foreignUnit: (cells, index) => cells.with(index, cells[index].replace(/^(\d+).*/, '$1 GB/day')),
};

const damagedFileArbitrary = fc
  .tuple(planningFileArbitrary, fc.constantFrom(...Object.keys(DAMAGES)), fc.nat(), fc.nat())
  .map(([file, damage, rowSeed, cellSeed]) => {
    const rows = listCells(file);
    const rowIndex = 1 + (rowSeed % file.records.length);
    rows[rowIndex] = DAMAGES[damage](rows[rowIndex], cellSeed % file.fields.length);
    const rowCount = rows.filter(cells => /\w/.test(cells.join(''))).length - 1;
    return {records: file.records, rowCount, text: formatSpreadsheet(file, rows)};
  });

function createMatcher(record) {
  const entries = Object.entries(record).map(([field, value]) => [
    field,
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  ]);
  return expect.objectContaining(Object.fromEntries(entries));
}

/** Every row has an error, has a warning, or equals the one of `records` with its name. */
function expectTrueOrReported({topics, groups, rowErrors}, records, rowCount = records.length) {
  const getName = record => record.name ?? record.groupId;
  const unreportedRows = [...topics, ...groups].filter(row => row.warning === undefined);

  expect(topics.length + groups.length + rowErrors.length).toBe(rowCount);
  expect(unreportedRows).toEqual(
    unreportedRows.map(row =>
      createMatcher(records.find(record => getName(record) === getName(row))),
    ),
  );
}

/** An undamaged file can only have numbers with two readings. */
function listOtherProblems({rowErrors, warnings}) {
  return rowErrors
    .map(error => error.message)
    .filter(message => !message.includes('could mean'))
    .concat(warnings);
}

test.each([
  ['a spreadsheet', file => formatSpreadsheet(file, listCells(file))],
  ['planning JSON', formatPlanningJson],
])('every value of %s is true or is reported as ambiguous', (_format, formatFile) => {
  fc.assert(
    fc.property(planningFileArbitrary, file => {
      const parsed = parseText(formatFile(file));

      expectTrueOrReported(parsed, file.records);
      expect(listOtherProblems(parsed)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('every value of a damaged spreadsheet is true or is reported', () => {
  fc.assert(
    fc.property(damagedFileArbitrary, ({records, rowCount, text}) =>
      expectTrueOrReported(parseText(text), records, rowCount),
    ),
    PARAMETERS,
  );
});

test('every ready row of a damaged spreadsheet is saved', async () => {
  await fc.assert(
    fc.asyncProperty(damagedFileArbitrary, async ({text}) => {
      const {plan, topics, groups} = await importText(text);

      expect(topics.length + groups.length).toBe(plan.acceptedCount);
    }),
    {...PARAMETERS, numRuns: 25},
  );
});
