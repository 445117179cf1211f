import {useMemo} from 'react';
import {sortHistory} from '../../../domain/incidents/history';
import type {IncidentRecords} from '../../../domain/incidents/timeline';
import {useOnDemandRecords} from '../../../store/hooks';

export type LoadedIncidentRecords = IncidentRecords & {
  status: 'loading' | 'loaded' | 'failed';
  unreadableRecordCount: number;
};

export function useIncidentRecords(recordId: string): LoadedIncidentRecords {
  const totals = useOnDemandRecords('snapshotTotals', recordId);
  const entries = useOnDemandRecords('incidentEntries', recordId);
  return useMemo(
    () => ({
      history: sortHistory(totals.data),
      entries: entries.data,
      status: totals.status === 'loaded' ? entries.status : totals.status,
      unreadableRecordCount: totals.unreadableRecordCount + entries.unreadableRecordCount,
    }),
    [totals, entries],
  );
}
