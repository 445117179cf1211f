import FileClock from 'lucide-react-native/icons/file-clock';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {ImportedSnapshot, ImportRecord} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {formatClockTime, formatDateTime} from '../../presentation/dateFormatting';
import {formatCompactNumber, formatCount} from '../../presentation/formatting';
import {undoCommit} from '../../records/undoToast';
import {useOnDemandRecords, useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {LoadingState} from '../../ui/controls/progress';
import {MutedText, Text} from '../../ui/controls/Text';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {CardNote, CardSegment} from '../../ui/layout/Card';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Column, Row} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {VirtualList} from '../../ui/layout/VirtualList';
import {SPACING} from '../../ui/theme';
import {SourceSummary} from './SourceSummary';

/** Newest first. */
function compareImports(left: ImportRecord, right: ImportRecord): number {
  return compareCodeUnits(right.importedAt, left.importedAt) || compareCodeUnits(right.id, left.id);
}

function SnapshotList({
  snapshots,
  now,
}: {
  snapshots: readonly ImportedSnapshot[];
  now: Date;
}): ReactNode {
  return (
    <Column gap="xs" style={styles.details}>
      {snapshots.map(({capturedAt, lag, groupId, groupCount}, index) => (
        <Row key={index} accessible gap="sm">
          <MutedText numberOfLines={1} isNumeric isFlexible>
            {formatClockTime(capturedAt, now)} · {groupId ?? formatCount(groupCount, 'group')}
          </MutedText>
          <Text variant="secondaryStrong" isNumeric>
            Lag {formatCompactNumber(lag)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function ImportHistoryScreen(): ReactNode {
  const queries = useWorkspaceQueries();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {status, data, unreadableRecordCount} = useOnDemandRecords('imports');
  const importRecords = useMemo(() => data.slice().sort(compareImports), [data]);
  const storedCount = data.length + unreadableRecordCount;
  const commit = useWorkspaceStore().getUndoableCommit();
  const undoAction = useAsyncAction('Could not undo', undoCommit);

  return (
    <Screen header={<Header title="Import history" overline={queries.getWorkspace().name} />}>
      {status === 'failed' && (
        <EmptyState
          icon={FileClock}
          tone="high"
          title="Could not load the history"
          message="Nothing was changed. Open this screen again to retry."
        />
      )}
      {status === 'loading' && <LoadingState label="Loading the history" />}
      {status === 'loaded' && storedCount === 0 && (
        <EmptyState
          icon={FileClock}
          title="No imports yet"
          message="Each file or pasted text that you import is listed here with its row counts."
        >
          <Button label="Import" onPress={() => navigation.navigate('Import')} />
        </EmptyState>
      )}
      {storedCount > 0 && (
        <VirtualList
          ListFooterComponent={
            unreadableRecordCount > 0 ? (
              <CardNote
                text={`${formatCount(unreadableRecordCount, 'stored entry', 'stored entries')} cannot be read.`}
              />
            ) : undefined
          }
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
              {record.snapshots && <SnapshotList snapshots={record.snapshots} now={now} />}
              {commit?.importId === record.id && (
                <View style={styles.details}>
                  <Button
                    label="Undo this import"
                    variant="secondary"
                    isLoading={undoAction.isPending}
                    onPress={() => undoAction.runAction(commit)}
                  />
                </View>
              )}
            </CardSegment>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
