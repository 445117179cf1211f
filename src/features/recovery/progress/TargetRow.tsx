import {addDays} from 'date-fns/addDays';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {format} from 'date-fns/format';
import {isAfter} from 'date-fns/isAfter';
import {startOfMinute} from 'date-fns/startOfMinute';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {formatClockTime} from '../../../presentation/dateFormatting';
import {formatWholeMinutes} from '../../../presentation/incidents/progressText';
import {parseClockTime} from '../../../presentation/parseClockTime';
import {changeIncidentTarget} from '../../../store/commands/incidents';
import {useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {TextField} from '../../../ui/forms/fields';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useCurrentTime} from '../../../ui/hooks/useCurrentTime';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Column} from '../../../ui/layout/flex';
import {ListRow} from '../../../ui/layout/ListRow';
import {Dialog} from '../../../ui/overlays/Dialog';
import {RowAction} from '../fixes/RowAction';

/** Returns the next occurrence of the clock time `text`, or null when `text` is no time. */
function parseTargetTime(text: string, now: Date): Date | null {
  const timeMs = parseClockTime(text, startOfMinute(now).getTime());
  return timeMs === null ? null : addDays(timeMs, isAfter(timeMs, now) ? 0 : 1);
}

function describeTimeLeft(targetAt: Date | string, now: Date): string {
  const seconds = differenceInSeconds(targetAt, now);
  return seconds > 0
    ? `In ${formatWholeMinutes(seconds)}`
    : `Passed ${formatWholeMinutes(seconds)} ago`;
}

type TargetFormProps = {
  targetAt: string;
  now: Date;
  isSaving: boolean;
  onSave: (targetAt: string) => void;
  onClose: () => void;
};

function TargetForm({targetAt, now, isSaving, onSave, onClose}: TargetFormProps): ReactNode {
  const initialText = format(targetAt, 'HH:mm');
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const target = text === initialText ? new Date(targetAt) : parseTargetTime(text, now);
  const formatText = 'Enter a 24-hour time, such as 0430 or 16:00.';

  function submitTarget(): void {
    setIsSubmitted(true);
    if (text === initialText) {
      onClose();
    } else if (target !== null) {
      onSave(target.toISOString());
    }
  }

  return (
    <Column gap="lg">
      <TextField
        label="Caught up by"
        kind="decimal"
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
        hint={
          target ? `${formatClockTime(target, now)} · ${describeTimeLeft(target, now)}` : formatText
        }
        error={isSubmitted && target === null ? formatText : undefined}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Set target" isLoading={isSaving} onPress={submitTarget} />
      </ButtonRow>
    </Column>
  );
}

/** Shows and changes the target time of the open incident of the group `recordId`. */
export function TargetRow({recordId, targetAt}: {recordId: string; targetAt: string}): ReactNode {
  const store = useWorkspaceStore();
  const now = useCurrentTime();
  const [isEditing, setIsEditing] = useState(false);
  const {runAction: saveTarget, isPending} = useAsyncAction(
    'Could not change the target',
    async (newTargetAt: string) => {
      await changeIncidentTarget(store, recordId, newTargetAt);
      setIsEditing(false);
    },
  );

  return (
    <>
      <ListRow
        icon={AlarmClock}
        title={`Target ${formatClockTime(targetAt, now)}`}
        description={describeTimeLeft(targetAt, now)}
        trailing={<RowAction label="Change" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Dialog title="Change the target" hasTextInput onClose={() => setIsEditing(false)}>
          <TargetForm
            targetAt={targetAt}
            now={now}
            isSaving={isPending}
            onSave={saveTarget}
            onClose={() => setIsEditing(false)}
          />
        </Dialog>
      )}
    </>
  );
}
