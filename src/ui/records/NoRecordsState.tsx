import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import type {EntityType} from '../../domain/schemas';
import {openEntityEditor, useAppNavigation} from '../../navigation/routes';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import type {IconComponent} from '../Icon';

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
