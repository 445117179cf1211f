import {buildTopic, TEST_TIMESTAMP} from '../../../test/support/builders';
import {buildImportOptions, parseText} from '../../../test/support/importText';
import {openTestWorkspace} from '../../../test/support/testWorkspace';
import {OutdatedPreviewError} from '../errors';
import {applyImport} from './applyImport';

test('a previewed Replace does not delete a topic that was added after the preview', async () => {
  const {store} = await openTestWorkspace({topics: [buildTopic()]});
  const parsed = parseText('name,partitions\norders.v1,12');
  const options = buildImportOptions({mode: 'replace'});
  const basis = {data: store.getQueries().getResidentData(), timestamp: TEST_TIMESTAMP};
  await applyImport(store, parseText('name,partitions\nreturns,6'), buildImportOptions());

  await expect(applyImport(store, parsed, options, basis)).rejects.toThrow(OutdatedPreviewError);

  expect(store.getQueries().findTopicByName('returns')).toBeDefined();
});

test('rejects an import whose question has no answer', async () => {
  const {store} = await openTestWorkspace();
  const parsed = parseText('name,cluster,partitions\norders,prod,12\norders,staging,3');

  await expect(applyImport(store, parsed, buildImportOptions())).rejects.toThrow('openQuestions');
});
