import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {CheckboxRow} from '../../ui/layout/ListRow';
import type {TopicFormValues} from './topicForm';

function UnmemoizedPendingCreationRow(): ReactNode {
  const {field} = useController<TopicFormValues, 'isPendingCreation'>({name: 'isPendingCreation'});
  return (
    <CheckboxRow
      title="Not created yet"
      description="Once accepted, the runbook creates it."
      isChecked={field.value}
      onChange={field.onChange}
    />
  );
}

export const PendingCreationRow = memo(UnmemoizedPendingCreationRow);
