import {useNavigation} from '@react-navigation/native';
import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {DraftedText} from '../domain/decisions/decisionRules';
import type {EntityLink} from '../domain/decisions/entities';
import type {EntityType, ReassignmentGoal} from '../domain/schemas';
import type {ImportNeed} from '../importers/formats/types';
import type {PlateId} from '../presentation/plateIds';
import type {ReceivedFile} from '../services/types';

// `recordId` is the `id` of a record, never a topic name or Kafka's group id.

/** With `receivedFile`, the screen opens on that file's preview. */
type ImportParams = {
  isIncident: boolean;
  /** The group whose new snapshot the user expects to paste. */
  groupId?: string;
  need?: ImportNeed;
  /** After the import, show the screen that asked for it instead of the imported records. */
  returnsToCaller?: boolean;
  receivedFile?: ReceivedFile;
};

export type TabParamList = {
  Review: undefined;
  Topics: undefined;
  Groups: undefined;
  Recovery: {recordId: string} | undefined;
  Decisions: undefined;
  More: undefined;
};

export type WorkspaceStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TopicEditor: {recordId?: string; initialName?: string} | undefined;
  GroupEditor: {recordId?: string} | undefined;
  /** A new decision is prefilled from `entity`, and decides the changes of `supersededId` again. */
  DecisionEditor:
    | {recordId?: string; entity?: EntityLink; supersededId?: string; draft?: DraftedText}
    | undefined;
  /** `recordId` is a group's. */
  SkipBacklog: {recordId: string};
  BulkProposal: undefined;
  Compare: undefined;
  Assumptions: undefined;
  Cluster: undefined;
  ClusterSettings: undefined;
  Broker: {brokerId: number};
  BrokerEditor: {brokerId: number} | undefined;
  /** `recordId` is a topic's. `retentionHours` is the value to try. */
  Retention: {recordId: string; retentionHours?: number; retentionBytes?: number};
  /** With `isIncident`, it asks for group output and returns to the calling screen. */
  Import: ImportParams | undefined;
  ImportHistory: undefined;
  Outage: {recordId: string};
  Export: undefined;
  /** With parameters, it asks for the goal of a new plan although one is saved. */
  MovePartitions: {goal?: Partial<ReassignmentGoal>; newBrokerCount?: number} | undefined;
  ReassignmentPlan: {goal: ReassignmentGoal};
  UnreadableRecords: undefined;
};

export type RootStackParamList = {
  Workspaces: undefined;
  /** With `recoveryRecordId`, the workspace opens on that group's Recovery tab. */
  Workspace: {workspaceId: string; recoveryRecordId?: string};
  /** With `isIncident`, the new workspace opens on the Recovery tab of the group with most lag. */
  NewWorkspaceImport: ImportParams;
  Reference: undefined;
  Plate: {plateId: PlateId};
  About: undefined;
};

type StackParamList = RootStackParamList & WorkspaceStackParamList;
type ParamList = StackParamList & TabParamList;

export type AppNavigation = NativeStackNavigationProp<StackParamList>;
export type ScreenProps<RouteName extends keyof ParamList> = {
  route: RouteProp<ParamList, RouteName>;
};

/** Actions propagate to parent navigators, so one type covers the routes of both stacks. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes the screens above the tab navigator and selects `tab`. */
export function openTab(navigation: AppNavigation, tab: NavigatorScreenParams<TabParamList>): void {
  navigation.popTo('Tabs', tab);
}

/** Without `recordId`, the editor creates a record. */
export function openEntityEditor(
  navigation: AppNavigation,
  entityType: EntityType,
  recordId?: string,
): void {
  navigation.navigate(entityType === 'topic' ? 'TopicEditor' : 'GroupEditor', {recordId});
}
