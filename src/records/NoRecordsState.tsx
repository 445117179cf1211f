import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {openEntityEditor, useAppNavigation} from '../app/routes';
import type {EntityType} from '../domain/schemas';
import {Button} from '../ui/controls/Button';
import type {IconComponent} from '../ui/controls/Icon';
import {EmptyState} from '../ui/layout/EmptyState';

type NoRecordsStateProps = {
  entityType: EntityType;
  icon: IconComponent;
  title: string;
  message: string;
};

/** An empty state that offers an import or a new record of `entityType`. */
export function NoRecordsState({entityType, ...stateProps}: NoRecordsStateProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState {...stateProps}>
      <Button label="Import" icon={FileDown} onPress={() => navigation.navigate('Import')} />
      <Button
        label={`Add ${entityType}`}
        icon={Plus}
        variant="secondary"
        onPress={() => openEntityEditor(navigation, entityType)}
      />
    </EmptyState>
  );
}
