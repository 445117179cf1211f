import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {BrokerScreen} from '../features/cluster/BrokerScreen';
import {ClusterScreen} from '../features/cluster/ClusterScreen';
import {BrokerEditorScreen} from '../features/cluster/editors/BrokerEditorScreen';
import {ClusterSettingsScreen} from '../features/cluster/editors/ClusterSettingsScreen';
import {RetentionScreen} from '../features/cluster/retention/RetentionScreen';
import {CompareScreen} from '../features/compare/CompareScreen';
import {DecisionEditorScreen} from '../features/decisions/editor/DecisionEditorScreen';
import {ExportScreen} from '../features/export/ExportScreen';
import {GroupEditorScreen} from '../features/groups/GroupEditorScreen';
import {ImportHistoryScreen} from '../features/import/ImportHistoryScreen';
import {ImportScreen} from '../features/import/ImportScreen';
import {OutageScreen} from '../features/outage/OutageScreen';
import {BulkProposalScreen} from '../features/proposals/BulkProposalScreen';
import {MovePartitionsScreen} from '../features/reassignment/MovePartitionsScreen';
import {ReassignmentPlanScreen} from '../features/reassignment/plan/ReassignmentPlanScreen';
import {AssumptionsScreen} from '../features/settings/AssumptionsScreen';
import {SkipBacklogScreen} from '../features/skip/SkipBacklogScreen';
import {TopicEditorScreen} from '../features/topics/TopicEditorScreen';
import {UnreadableRecordsScreen} from '../features/workspaces/UnreadableRecordsScreen';
import type {WorkspaceStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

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
        <Stack.Screen name="UnreadableRecords" getComponent={() => UnreadableRecordsScreen} />
      ) : (
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} initialParams={initialTab} />
      )}
      <Stack.Screen name="TopicEditor" getComponent={() => TopicEditorScreen} />
      <Stack.Screen name="GroupEditor" getComponent={() => GroupEditorScreen} />
      <Stack.Screen name="DecisionEditor" getComponent={() => DecisionEditorScreen} />
      <Stack.Screen name="SkipBacklog" getComponent={() => SkipBacklogScreen} />
      <Stack.Screen name="BulkProposal" getComponent={() => BulkProposalScreen} />
      <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
      <Stack.Screen name="Assumptions" getComponent={() => AssumptionsScreen} />
      <Stack.Screen name="Cluster" getComponent={() => ClusterScreen} />
      <Stack.Screen name="ClusterSettings" getComponent={() => ClusterSettingsScreen} />
      <Stack.Screen name="Broker" getComponent={() => BrokerScreen} />
      <Stack.Screen name="BrokerEditor" getComponent={() => BrokerEditorScreen} />
      <Stack.Screen name="Retention" getComponent={() => RetentionScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="ImportHistory" getComponent={() => ImportHistoryScreen} />
      <Stack.Screen name="Outage" getComponent={() => OutageScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="MovePartitions" getComponent={() => MovePartitionsScreen} />
      <Stack.Screen name="ReassignmentPlan" getComponent={() => ReassignmentPlanScreen} />
    </Stack.Navigator>
  );
}
