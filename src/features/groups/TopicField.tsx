import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {compareByName} from '../../domain/findings/reviewOrder';
import {formatCount} from '../../presentation/formatting';
import {NameField} from '../../records/NameField';
import type {WorkspaceQueries} from '../../store/types';
import {IconButton} from '../../ui/controls/Button';
import {PickerSheet} from '../../ui/overlays/PickerSheet';
import type {GroupFormValues} from './groupForm';

type TopicFieldProps = {name: `subscriptions.${number}.topicName`; queries: WorkspaceQueries};

/** One topic of the group. It can be picked or, when the workspace lacks it, typed. */
export function TopicField({name, queries}: TopicFieldProps): ReactNode {
  const {getValues, setValue} = useFormContext<GroupFormValues>();
  const topicFindings = queries.listTopicFindings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <NameField
        name={name}
        label="Topic"
        placeholder="e.g. orders.v1"
        trailing={
          topicFindings.length > 0 && (
            <IconButton
              icon={ChevronDown}
              label="Choose topic"
              color="muted"
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {isPickerOpen && (
        <PickerSheet
          title="Choose a topic"
          noun="topics"
          items={topicFindings.slice().sort(compareByName)}
          selectedId={queries.findTopicByName(getValues(name))?.id ?? null}
          getDetails={({topic}) => ({description: formatCount(topic.partitions, 'partition')})}
          onSelect={({topic}) =>
            setValue(name, topic.name, {shouldDirty: true, shouldValidate: true})
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
