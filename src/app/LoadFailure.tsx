import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import type {ReactNode} from 'react';
import {NewerSchemaError} from '../store/errors';
import {Button} from '../ui/controls/Button';
import {EmptyState} from '../ui/layout/EmptyState';

type LoadFailureProps = {title: string; error: unknown; onRetry: () => void};

export function LoadFailure({title, error, onRetry}: LoadFailureProps): ReactNode {
  if (error instanceof NewerSchemaError) {
    return (
      <EmptyState
        icon={CircleArrowUp}
        title="Update the app"
        message="A newer version of the app saved this data. Nothing was changed. Install the latest version to open it."
      />
    );
  }
  return (
    <EmptyState
      icon={Database}
      tone="critical"
      title={title}
      message="Nothing was overwritten. Check that the phone has free storage, then try again."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
