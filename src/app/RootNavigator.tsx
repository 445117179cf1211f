import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {WorkspacesScreen} from '../features/workspaces/WorkspacesScreen';
import type {RootStackParamList} from '../navigation/routes';
import {useColors, useIsDarkTheme} from '../ui/theme';
import {createLazyScreen} from './createLazyScreen';

const WorkspaceLoader = createLazyScreen(
  async () => (await import('./WorkspaceLoader')).WorkspaceLoader,
);
const NewWorkspaceImportScreen = createLazyScreen(
  async () =>
    (await import('../features/import/NewWorkspaceImportScreen')).NewWorkspaceImportScreen,
);
const ReferenceScreen = createLazyScreen(
  async () => (await import('../features/reference/ReferenceScreen')).ReferenceScreen,
);
const PlateScreen = createLazyScreen(
  async () => (await import('../features/reference/PlateScreen')).PlateScreen,
);
const AboutScreen = createLazyScreen(
  async () => (await import('../features/settings/AboutScreen')).AboutScreen,
);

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
        <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
        <Stack.Screen
          name="Workspace"
          component={WorkspaceLoader}
          // From iOS 26 any rightward drag goes back by default, including one on Recovery's chart.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="NewWorkspaceImport" component={NewWorkspaceImportScreen} />
        <Stack.Screen name="Reference" component={ReferenceScreen} />
        <Stack.Screen name="Plate" component={PlateScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
