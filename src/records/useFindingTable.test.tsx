import {act, renderHook} from '@testing-library/react-native';
import {buildAssumptions, buildTopic} from '../../test/support/builders';
import {createTopicFinding} from '../domain/findings/findings';
import {useFindingTable} from './useFindingTable';

test('sorts names without regard to letter case', async () => {
  const findings = ['Zeta', 'alpha'].map(name =>
    createTopicFinding(buildTopic({name}), buildAssumptions(), false),
  );
  const valueColumns = [];
  const {result} = await renderHook(() => useFindingTable(findings, valueColumns, null));

  await act(() => result.current.table.setSorting([{id: 'name', desc: false}]));

  expect(result.current.rows.map(finding => finding.name)).toEqual(['alpha', 'Zeta']);
});
