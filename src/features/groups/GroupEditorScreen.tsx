import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import type {ScreenProps} from '../../app/routes';
import {RecordEditor} from '../../records/RecordEditor';
import {deleteGroup, saveGroup} from '../../store/commands/groups';
import {useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import {useLastDefinedValue} from '../../ui/hooks/useLastDefinedValue';
import {showSuccessToast} from '../../ui/overlays/toast';
import {GroupFields} from './GroupFields';
import {createGroupFormSchema, createGroupFormValues, createSubscriptions} from './groupForm';
import type {GroupFormOutput} from './groupForm';

export function GroupEditorScreen({route}: ScreenProps<'GroupEditor'>): ReactNode {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const recordId = route.params?.recordId;
  const group = useLastDefinedValue(
    recordId === undefined ? undefined : queries.getGroup(recordId),
  );

  const schema = useMemo(() => createGroupFormSchema(queries, group), [queries, group]);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    // A screen above this one can save the same record, which must not discard the input here.
    resetOptions: {keepDirtyValues: true},
    values: createGroupFormValues(group),
  });

  async function saveRecord({evidenceEdits, ...fields}: GroupFormOutput): Promise<void> {
    const subscriptions = createSubscriptions(fields.subscriptions, group);
    await saveGroup(store, {recordId, fields: {...fields, subscriptions}, evidenceEdits});
    subscriptions.forEach(({topicName}, index) => {
      if (fields.subscriptions[index]?.storedTopicName !== topicName) {
        form.setValue(`subscriptions.${index}.storedTopicName`, topicName);
      }
    });
    showSuccessToast('Saved');
  }

  return (
    <RecordEditor
      entityType="group"
      record={group && {id: group.id, name: group.groupId}}
      form={form}
      lookup={queries}
      saveRecord={saveRecord}
      describeDeletion={id => ({
        message: 'Its evidence is deleted too.',
        options: [{label: 'Delete group', deleteRecord: () => deleteGroup(store, id)}],
      })}
    >
      <GroupFields queries={queries} storedGroup={group} />
    </RecordEditor>
  );
}
