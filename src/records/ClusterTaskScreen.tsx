import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {Button} from '../ui/controls/Button';
import {LoadingState} from '../ui/controls/progress';
import {EmptyState} from '../ui/layout/EmptyState';
import {Screen} from '../ui/layout/Screen';

type ClusterTaskScreenProps = {
  header: ReactNode;
  state: {status: 'running'; progress?: number} | {status: 'failed'; retryTask: () => void};
  label: string;
  onCancel?: () => void;
};

/** The screen while a task reads the cluster, and after it has failed. */
export function ClusterTaskScreen({
  header,
  state,
  label,
  onCancel,
}: ClusterTaskScreenProps): ReactNode {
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
