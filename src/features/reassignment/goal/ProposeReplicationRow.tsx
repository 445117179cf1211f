import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {Topic} from '../../../domain/schemas';
import {compareNames} from '../../../domain/text';
import {formatOptionalNumber} from '../../../presentation/formatting';
import {useWorkspaceQueries} from '../../../store/hooks';
import {ListRow} from '../../../ui/layout/ListRow';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';

/** A replication factor is a proposal of its topic, so this opens the topic's editor. */
export function ProposeReplicationRow({onOpenTopic}: {onOpenTopic: () => void}): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const [pickerTopics, setPickerTopics] = useState<Topic[] | null>(null);

  function openPicker(): void {
    const topics = queries.getResidentData().topics.filter(topic => !topic.isPendingCreation);
    setPickerTopics(topics.sort((left, right) => compareNames(left.name, right.name)));
  }

  function openTopic(topic: Topic): void {
    onOpenTopic();
    navigation.navigate('TopicEditor', {recordId: topic.id});
  }

  return (
    <>
      <ListRow
        title="Change a replication factor"
        description="Propose it on the topic"
        onPress={openPicker}
      />
      {pickerTopics && (
        <PickerSheet
          title="Choose a topic"
          noun="topics"
          items={pickerTopics}
          selectedId={null}
          getDetails={({replicationFactor}) => ({
            description: `Replication factor ${formatOptionalNumber(replicationFactor)}`,
          })}
          onSelect={openTopic}
          onClose={() => setPickerTopics(null)}
        />
      )}
    </>
  );
}
