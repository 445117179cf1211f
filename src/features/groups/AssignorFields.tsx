import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {ASSIGNOR_OPTIONS, describeAssignorRisks} from '../../presentation/recovery/planText';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {Field} from '../../ui/forms/fields';
import type {GroupFormValues} from './groupForm';

function UnmemoizedAssignorFields(): ReactNode {
  const {field: current} = useController<GroupFormValues, 'assignor'>({name: 'assignor'});
  const {field: proposed} = useController<GroupFormValues, 'proposedAssignor'>({
    name: 'proposedAssignor',
  });
  const isChanged = proposed.value !== null && proposed.value !== current.value;
  return (
    <>
      <Field
        label="Assignor"
        hint="Decides which partitions each consumer gets. Range is Kafka's default."
      >
        <SegmentedControl
          label="Assignor"
          options={ASSIGNOR_OPTIONS}
          value={current.value}
          onChange={current.onChange}
        />
      </Field>
      {proposed.value !== null && (
        <Field
          label="Proposed assignor"
          hint={isChanged ? describeAssignorRisks(current.value) : 'No change.'}
        >
          <SegmentedControl
            label="Proposed assignor"
            options={ASSIGNOR_OPTIONS}
            value={proposed.value}
            onChange={proposed.onChange}
          />
        </Field>
      )}
    </>
  );
}

export const AssignorFields = memo(UnmemoizedAssignorFields);
