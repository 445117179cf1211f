import FileClock from 'lucide-react-native/icons/file-clock';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {formatDateTime} from '../../presentation/dateFormatting';
import {useWorkspaceQueries} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardSegment} from '../../ui/layout/Card';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SourceSummary} from './SourceSummary';

export function ImportHistoryScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const importRecords = useMemo(() => queries.listImports(), [queries]);

  return (
    <Screen header={<Header title="Import history" overline={queries.getWorkspace().name} />}>
      {importRecords.length === 0 ? (
        <EmptyState
          icon={FileClock}
          title="No imports yet"
          message="Each file or pasted text that you import is listed here with its row counts."
        >
          <Button label="Import" onPress={() => navigation.navigate('Import')} />
        </EmptyState>
      ) : (
        <VirtualList
          data={importRecords}
          keyExtractor={record => record.id}
          renderItem={({item: record, index}) => (
            <CardSegment isFirst={index === 0} isLast={index === importRecords.length - 1}>
              <SourceSummary
                fileName={record.fileName}
                kind={record.kind}
                detail={formatDateTime(record.importedAt, now)}
                acceptedCount={record.rowsOk}
                acceptedLabel="imported"
                errorCount={record.rowsFailed}
                isStacked
              />
            </CardSegment>
          )}
        />
      )}
    </Screen>
  );
}
