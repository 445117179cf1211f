import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import type {UnfinishedTaskState} from '../../store/useTask';
import {Button} from '../../ui/controls/Button';
import {LoadingState} from '../../ui/controls/progress';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';

type TaskStateScreenProps = {
  header: ReactNode;
  state: UnfinishedTaskState;
  label: string;
  onCancel?: () => void;
};

/** The screen while a task runs, and after it has failed. */
export function TaskStateScreen({header, state, label, onCancel}: TaskStateScreenProps): ReactNode {
  if (state.status === 'failed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CircleAlert}
          tone="critical"
          title="Could not read the cluster"
          message="Nothing was changed."
        >
          <Button label="Retry" onPress={state.retryTask} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} />}
    >
      <LoadingState label={label} fraction={onCancel && state.progress} />
    </Screen>
  );
}
