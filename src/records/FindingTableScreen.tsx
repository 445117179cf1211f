import FileDown from 'lucide-react-native/icons/file-down';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../app/routes';
import type {Finding} from '../domain/findings/findings';
import {IconButton} from '../ui/controls/Button';
import {Header} from '../ui/layout/Header';
import {Screen} from '../ui/layout/Screen';
import {ENTITY_ICONS} from './entityIcons';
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
