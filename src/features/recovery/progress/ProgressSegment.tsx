import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {findOpenIncident} from '../../../domain/incidents/incident';
import {buildTimeline} from '../../../domain/incidents/timeline';
import type {ConsumerGroup, IncidentNote} from '../../../domain/schemas';
import {formatCount} from '../../../presentation/formatting';
import {OTHER_EVENTS_TITLE} from '../../../presentation/incidents/timelineText';
import {showUndoToast} from '../../../records/undoToast';
import {endIncident} from '../../../store/commands/incidents';
import {useWorkspaceStore} from '../../../store/hooks';
import type {WorkspaceQueries} from '../../../store/types';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {Banner} from '../../../ui/layout/Banner';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {NoteDialog} from './NoteDialog';
import {TargetRow} from './TargetRow';
import {TimelineList} from './TimelineList';
import type {LoadedIncidentRecords} from './useIncidentRecords';

function EndIncidentRow({recordId}: {recordId: string}): ReactNode {
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const {runAction: saveEnd} = useAsyncAction('Could not end the incident', async () =>
    showUndoToast(await endIncident(store, recordId), 'Incident ended'),
  );

  function confirmEnd(): void {
    requestConfirmation({
      title: 'End this incident?',
      message:
        'Its timeline is kept. The next snapshot with a backlog starts a new incident, with a new target.',
      actions: [{label: 'End incident', onPress: saveEnd}],
    });
  }

  return (
    <ListRow
      icon={Flag}
      title="End the incident"
      description="It ends by itself when the group keeps up"
      trailing={null}
      onPress={confirmEnd}
    />
  );
}

function DropTargetRow({recordId}: {recordId: string}): ReactNode {
  const store = useWorkspaceStore();
  const {runAction: dropTarget} = useAsyncAction('Could not drop the target', async () =>
    showUndoToast(await endIncident(store, recordId), 'Target dropped'),
  );
  return (
    <ListRow
      icon={Flag}
      title="Drop the incident’s target"
      description="Use the one in Assumptions again"
      trailing={null}
      onPress={dropTarget}
    />
  );
}

type ProgressSegmentProps = {
  group: ConsumerGroup;
  records: LoadedIncidentRecords;
  queries: WorkspaceQueries;
};

export function ProgressSegment({group, records, queries}: ProgressSegmentProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const [editedNote, setEditedNote] = useState<IncidentNote | null>(null);
  const {status, history, unreadableRecordCount} = records;

  if (status === 'loading') {
    return (
      <CardList>
        <CardNote text="Loading the timeline…" />
      </CardList>
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="high"
        title="Could not load the timeline"
        message="Nothing was changed. Open the workspace again to retry."
      />
    );
  }
  const {events, otherEvents} = buildTimeline(group, records, queries, now);
  const openIncident = findOpenIncident(group, now);
  return (
    <>
      {unreadableRecordCount > 0 && (
        <Banner
          tone="medium"
          title={`${formatCount(unreadableRecordCount, 'stored event')} cannot be read`}
        />
      )}
      {history.length < 2 && (
        <CardList>
          <ListRow
            icon={ClipboardPaste}
            title={history.length === 0 ? 'Paste a snapshot' : 'Paste another snapshot'}
            description="Each one adds a point to the chart and the timeline"
            onPress={() =>
              navigation.navigate('Import', {isIncident: true, groupId: group.groupId})
            }
          />
        </CardList>
      )}
      {events.length > 0 && <TimelineList events={events} now={now} onEditNote={setEditedNote} />}
      {openIncident && (
        <CardList>
          <TargetRow recordId={group.id} targetAt={openIncident.targetAt} />
          <EndIncidentRow recordId={group.id} />
        </CardList>
      )}
      {openIncident === null && group.incident?.end === null && (
        <CardList>
          <DropTargetRow recordId={group.id} />
        </CardList>
      )}
      {otherEvents.length > 0 && (
        <Section title={OTHER_EVENTS_TITLE}>
          <TimelineList
            events={otherEvents}
            initialCount={3}
            now={now}
            onEditNote={setEditedNote}
          />
        </Section>
      )}
      {editedNote && (
        <NoteDialog recordId={group.id} note={editedNote} onClose={() => setEditedNote(null)} />
      )}
    </>
  );
}
