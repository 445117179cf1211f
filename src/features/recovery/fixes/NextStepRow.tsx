import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {ConsumerGroup} from '../../../domain/schemas';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {showUndoToast} from '../../../records/undoToast';
import {retireTopics} from '../../../store/commands/groups';
import {useWorkspaceStore} from '../../../store/hooks';
import type {IconComponent} from '../../../ui/controls/Icon';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {ListRow} from '../../../ui/layout/ListRow';
import type {NextStep, StepAction} from './nextSteps';
import {RowAction} from './RowAction';

const ACTION_STYLES: Record<StepAction['kind'], {icon: IconComponent; label?: string}> = {
  openPlate: {icon: RotateCw, label: 'Why'},
  importSnapshot: {icon: ClipboardPaste},
  enterValues: {icon: Play},
  editTopic: {icon: ENTITY_ICONS.topic},
  retireTopics: {icon: EyeOff, label: 'Confirm'},
};

type NextStepRowProps = {step: NextStep; group: ConsumerGroup; onEnterValues: () => void};

export function NextStepRow({
  step: {title, description, action},
  group,
  onEnterValues,
}: NextStepRowProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const {runAction: confirmUnread} = useAsyncAction(
    'Could not save',
    async (topicNames: string[]) =>
      showUndoToast(await retireTopics(store, group.id, topicNames), 'Marked as no longer read'),
  );

  function runStep(): void {
    switch (action.kind) {
      case 'openPlate':
        return navigation.navigate('Plate', {plateId: action.plateId});
      case 'importSnapshot':
        return navigation.navigate('Import', {isIncident: true, groupId: group.groupId});
      case 'enterValues':
        return onEnterValues();
      case 'editTopic': {
        const recordId = store.getQueries().findTopicByName(action.topicName)?.id;
        return navigation.navigate(
          'TopicEditor',
          recordId ? {recordId} : {initialName: action.topicName},
        );
      }
      case 'retireTopics':
        confirmUnread(action.topicNames);
    }
  }

  const {icon, label} = ACTION_STYLES[action.kind];
  return (
    <ListRow
      icon={icon}
      title={title}
      description={description}
      trailing={label && <RowAction label={label} />}
      onPress={runStep}
    />
  );
}
