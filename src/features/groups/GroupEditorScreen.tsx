import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import type {ScreenProps} from '../../app/routes';
import {RecordEditor} from '../../records/RecordEditor';
import {useRecordForm} from '../../records/useRecordForm';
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
  const storedValues = useMemo(() => createGroupFormValues(group), [group]);
  const form = useRecordForm(zodResolver(schema), storedValues);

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
