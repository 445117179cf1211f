import {WORKSPACE_ID} from '../../../test/support/builders';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {selectOnDemandRows, selectRecordRows} from './recordsTable';

/** Resolves to the step of SQLite's plan that reads `records` in the query of `selectRows`. */
async function explainQuery(selectRows, filter) {
  const {databaseService} = (await openTestWorkspace()).services;
  const spy = jest.spyOn(databaseService, 'execute');
  await selectRows(databaseService, WORKSPACE_ID, filter);
  const [[{sql, parameters}]] = spy.mock.calls;
  const steps = await databaseService.execute({sql: `EXPLAIN QUERY PLAN ${sql}`, parameters});
  return steps.map(step => step.detail).find(detail => detail.includes('records'));
}

test.each([
  ['one table', selectRecordRows, {tableIds: ['imports']}, ''],
  [
    'one table by entity',
    selectRecordRows,
    {tableIds: ['evidence'], entityIds: ['a']},
    ' AND entity_id=?',
  ],
  ['the on-demand tables', selectOnDemandRows, {}, ''],
  ['the on-demand tables by entity', selectOnDemandRows, {entityIds: ['a']}, ' AND entity_id=?'],
  ['the on-demand tables by id', selectOnDemandRows, {rowIds: ['a']}, ' AND row_id=?'],
])('an index covers every condition on %s', async (_description, selectRows, filter, condition) => {
  expect(await explainQuery(selectRows, filter)).toContain(
    `(workspace_id=? AND table_id=?${condition})`,
  );
});
