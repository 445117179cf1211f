import {buildImportOptions, parseText} from '../../../test/support/importText';
import {openIncidentWorkspace} from '../../../test/support/incidentActions';
import {formatSnapshotAt} from '../../../test/support/mergeSnapshotText';
import {createImportRequest, isCompleteGroupOutput} from './importRequest';

/** One consumer for each partition, so the output may omit idle ones. */
const PARTITIONS = [1, 2].map(member => ({
  member,
  lag: 900_000,
  produceRate: 100,
  consumeRate: 500,
}));

test.each([
  ['only a recurring warning', PARTITIONS, true],
  ['a missing partition', PARTITIONS.slice(0, 1), false],
])(
  'decides whether a new snapshot with %s needs a preview',
  async (_description, partitions, expectedIsComplete) => {
    const {services, store, importAt, setTime} = await openIncidentWorkspace();
    await importAt(0, formatSnapshotAt(0, PARTITIONS));
    setTime(60);
    const target = {
      isNewWorkspace: false,
      getResidentData: () => store.getQueries().getResidentData(),
    };
    const parsed = await parseText(formatSnapshotAt(60, partitions));

    const request = await createImportRequest(
      parsed,
      buildImportOptions(),
      target,
      services.clock,
      {},
    );

    expect(request.plan.warnings).not.toEqual([]);
    expect(isCompleteGroupOutput(request, target)).toBe(expectedIsComplete);
  },
);
