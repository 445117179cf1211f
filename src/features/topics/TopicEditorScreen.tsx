import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import type {ScreenProps} from '../../app/routes';
import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {formatCount} from '../../presentation/formatting';
import {RecordEditor} from '../../records/RecordEditor';
import type {DeleteOption} from '../../records/RecordEditor';
import {useRecordForm} from '../../records/useRecordForm';
import {deleteTopic, saveTopic} from '../../store/commands/topics';
import {useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import type {Commit} from '../../store/types';
import {useLastDefinedValue} from '../../ui/hooks/useLastDefinedValue';
import {showErrorToast, showSuccessToast} from '../../ui/overlays/toast';
import {TopicFields} from './TopicFields';
import {createTopicFormSchema, createTopicFormValues, resolveTopicFields} from './topicForm';
import type {TopicFormOutput} from './topicForm';

export function TopicEditorScreen({route}: ScreenProps<'TopicEditor'>): ReactNode {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const {recordId, initialName} = route.params ?? {};
  const topic = useLastDefinedValue(
    recordId === undefined ? undefined : queries.getTopic(recordId),
  );

  const schema = useMemo(() => createTopicFormSchema(queries, topic), [queries, topic]);
  const storedValues = useMemo(
    () => createTopicFormValues(topic, initialName),
    [topic, initialName],
  );
  const form = useRecordForm(zodResolver(schema), storedValues);

  async function saveRecord({evidenceEdits, ...output}: TopicFormOutput): Promise<void> {
    await saveTopic(store, {recordId, fields: resolveTopicFields(output, topic), evidenceEdits});
    if (hasPartitionDecrease(output)) {
      showErrorToast(
        'Saved with an error',
        'Kafka cannot reduce partitions, so the change plan leaves this out.',
      );
    } else {
      showSuccessToast('Saved');
    }
  }

  function describeDeletion(topicId: string): {message: string; options: DeleteOption[]} {
    const groupCount = queries.listTopicGroups(topicId).length;
    const unlinkGroups = (): Promise<Commit | null> => deleteTopic(store, topicId, 'unlink');
    if (groupCount === 0) {
      return {
        message: 'Its evidence is deleted too.',
        options: [{label: 'Delete topic', deleteRecord: unlinkGroups}],
      };
    }
    const groupsText = formatCount(groupCount, 'group');
    return {
      message: `It is read by ${groupsText}. An unlinked group links again when you add a topic with this name.`,
      options: [
        {label: `Delete topic, unlink ${groupsText}`, deleteRecord: unlinkGroups},
        {
          label: `Delete topic and ${groupsText}`,
          deleteRecord: () => deleteTopic(store, topicId, 'delete'),
        },
      ],
    };
  }

  return (
    <RecordEditor
      entityType="topic"
      record={topic}
      form={form}
      lookup={queries}
      saveRecord={saveRecord}
      describeDeletion={describeDeletion}
    >
      <TopicFields
        queries={queries}
        recordId={recordId}
        setValue={form.setValue}
        trigger={form.trigger}
      />
    </RecordEditor>
  );
}
