import FileDown from 'lucide-react-native/icons/file-down';
import type {ReactNode} from 'react';
import type {Finding} from '../../domain/findings';
import {useAppNavigation} from '../../navigation/routes';
import {IconButton} from '../Button';
import {ENTITY_ICONS} from '../entityIcons';
import {Header} from '../Header';
import {Screen} from '../Screen';
import {FindingTable} from './FindingTable';
import type {FindingTableProps} from './FindingTable';
import {NoRecordsState} from './NoRecordsState';

type FindingTableScreenProps<F extends Finding> = FindingTableProps<F> & {
  workspaceName: string;
  title: string;
  emptyMessage: string;
};

/** The layout of the Topics and Groups tabs. */
export function FindingTableScreen<F extends Finding>({
  workspaceName,
  title,
  emptyMessage,
  ...tableProps
}: FindingTableScreenProps<F>): ReactNode {
  const navigation = useAppNavigation();
  const {entityType, findings} = tableProps;
  const isEmpty = findings.length === 0;

  const header = (
    <Header overline={workspaceName} title={title}>
      {!isEmpty && (
        <IconButton icon={FileDown} label="Import" onPress={() => navigation.navigate('Import')} />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      {isEmpty ? (
        <NoRecordsState
          entityType={entityType}
          icon={ENTITY_ICONS[entityType]}
          title={`No ${entityType}s yet`}
          message={emptyMessage}
        />
      ) : (
        <FindingTable {...tableProps} />
      )}
    </Screen>
  );
}
