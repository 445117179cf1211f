import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import type {TopicFinding} from '../../domain/findings/findings';
import {compareByName} from '../../domain/findings/reviewOrder';
import {formatCount} from '../../presentation/formatting';
import {NameField} from '../../records/NameField';
import {IconButton} from '../../ui/controls/Button';
import {PickerSheet} from '../../ui/overlays/PickerSheet';
import type {GroupFormValues} from './groupForm';

type TopicFieldProps = {
  topicFindings: readonly TopicFinding[];
  selectedTopicId: string | null;
};

/** The group's topic, which can be picked or, for an unlinked group, typed. */
export function TopicField({topicFindings, selectedTopicId}: TopicFieldProps): ReactNode {
  const {setValue} = useFormContext<GroupFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <NameField
        name="topicName"
        label="Topic"
        placeholder="orders.v1"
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
          selectedId={selectedTopicId}
          getDetails={({topic}) => ({description: formatCount(topic.partitions, 'partition')})}
          onSelect={({name}) =>
            setValue('topicName', name, {shouldDirty: true, shouldValidate: true})
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
