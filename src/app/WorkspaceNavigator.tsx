import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {UnreadableRecordsScreen} from '../features/workspaces/UnreadableRecordsScreen';
import type {WorkspaceStackParamList} from '../navigation/routes';
import {createLazyScreen} from './createLazyScreen';
import {TabNavigator} from './TabNavigator';

const TopicEditorScreen = createLazyScreen(
  async () => (await import('../features/topics/TopicEditorScreen')).TopicEditorScreen,
);
const GroupEditorScreen = createLazyScreen(
  async () => (await import('../features/groups/GroupEditorScreen')).GroupEditorScreen,
);
const DecisionEditorScreen = createLazyScreen(
  async () => (await import('../features/decisions/DecisionEditorScreen')).DecisionEditorScreen,
);
const ConsumerAssignmentsScreen = createLazyScreen(
  async () =>
    (await import('../features/recovery/ConsumerAssignmentsScreen')).ConsumerAssignmentsScreen,
);
const BulkProposalScreen = createLazyScreen(
  async () => (await import('../features/proposals/BulkProposalScreen')).BulkProposalScreen,
);
const CompareScreen = createLazyScreen(
  async () => (await import('../features/compare/CompareScreen')).CompareScreen,
);
const AssumptionsScreen = createLazyScreen(
  async () => (await import('../features/settings/AssumptionsScreen')).AssumptionsScreen,
);
const ImportScreen = createLazyScreen(
  async () => (await import('../features/import/ImportScreen')).ImportScreen,
);
const ImportHistoryScreen = createLazyScreen(
  async () => (await import('../features/import/ImportHistoryScreen')).ImportHistoryScreen,
);
const ExportScreen = createLazyScreen(
  async () => (await import('../features/export/ExportScreen')).ExportScreen,
);

const Stack = createNativeStackNavigator<WorkspaceStackParamList>();

type WorkspaceNavigatorProps = {isReadOnly: boolean; recoveryRecordId: string | undefined};

export function WorkspaceNavigator({
  isReadOnly,
  recoveryRecordId,
}: WorkspaceNavigatorProps): ReactNode {
  const initialTab: WorkspaceStackParamList['Tabs'] =
    recoveryRecordId === undefined
      ? undefined
      : {screen: 'Recovery', params: {recordId: recoveryRecordId}};

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isReadOnly ? (
        <Stack.Screen name="UnreadableRecords" component={UnreadableRecordsScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} initialParams={initialTab} />
      )}
      <Stack.Screen name="TopicEditor" component={TopicEditorScreen} />
      <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
      <Stack.Screen name="DecisionEditor" component={DecisionEditorScreen} />
      <Stack.Screen name="ConsumerAssignments" component={ConsumerAssignmentsScreen} />
      <Stack.Screen name="BulkProposal" component={BulkProposalScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Assumptions" component={AssumptionsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
