import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {NewWorkspaceImportScreen} from '../features/import/NewWorkspaceImportScreen';
import {PlateScreen} from '../features/reference/PlateScreen';
import {ReferenceScreen} from '../features/reference/ReferenceScreen';
import {AboutScreen} from '../features/settings/AboutScreen';
import {ReceivedFilePrompt} from '../features/workspaces/ReceivedFilePrompt';
import {WorkspacesScreen} from '../features/workspaces/WorkspacesScreen';
import {useColors, useIsDarkTheme} from '../ui/theme';
import type {RootStackParamList} from './routes';
import {WorkspaceLoader} from './WorkspaceLoader';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const isDark = useIsDarkTheme();
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background, card: colors.surface},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Workspaces" getComponent={() => WorkspacesScreen} />
        <Stack.Screen
          name="Workspace"
          getComponent={() => WorkspaceLoader}
          // From iOS 26 any rightward drag goes back by default, including one on Recovery's chart.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="NewWorkspaceImport" getComponent={() => NewWorkspaceImportScreen} />
        <Stack.Screen name="Reference" getComponent={() => ReferenceScreen} />
        <Stack.Screen name="Plate" getComponent={() => PlateScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
      <ReceivedFilePrompt />
    </NavigationContainer>
  );
}
