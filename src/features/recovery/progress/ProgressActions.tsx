import {useState} from 'react';
import type {ReactNode} from 'react';
import {buildTimeline} from '../../../domain/incidents/timeline';
import type {ConsumerGroup} from '../../../domain/schemas';
import {buildTimelineArtifact} from '../../../exporters/timelineMarkdown';
import {useServices} from '../../../services/ServicesContext';
import type {WorkspaceQueries} from '../../../store/types';
import {Button} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {useIsLargeText} from '../../../ui/theme';
import {NoteDialog} from './NoteDialog';
import type {LoadedIncidentRecords} from './useIncidentRecords';

type ProgressActionsProps = {
  group: ConsumerGroup;
  records: LoadedIncidentRecords;
  queries: WorkspaceQueries;
};

export function ProgressActions({group, records, queries}: ProgressActionsProps): ReactNode {
  const {clock, shareService} = useServices();
  const isLargeText = useIsLargeText();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const {runAction: shareTimeline} = useAsyncAction('Could not share the timeline', () => {
    const exportedAt = clock.getCurrentTime().toISOString();
    const timeline = buildTimeline(group, records, queries, exportedAt);
    return shareService.shareFiles('timeline', [
      buildTimelineArtifact(group, timeline, exportedAt),
    ]);
  });

  return (
    <>
      <ButtonRow>
        <Button label="Add a note" variant="secondary" onPress={() => setIsAddingNote(true)} />
        <Button
          label={isLargeText ? 'Share' : 'Share timeline'}
          accessibilityLabel="Share timeline"
          isDisabled={
            records.status !== 'loaded' || records.history.length + records.entries.length === 0
          }
          onPress={shareTimeline}
        />
      </ButtonRow>
      {isAddingNote && <NoteDialog recordId={group.id} onClose={() => setIsAddingNote(false)} />}
    </>
  );
}
