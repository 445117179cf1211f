import {useCallback} from 'react';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ServicesContext} from '../services/ServicesContext';
import type {Services} from '../services/types';
import {openCatalog} from '../store/catalog/openCatalog';
import {CatalogContext} from '../store/hooks';
import {useTask} from '../store/useTask';
import {LoadingState} from '../ui/controls/progress';
import {Screen} from '../ui/layout/Screen';
import {ConfirmationProvider} from '../ui/overlays/ConfirmationProvider';
import {ModalBackground} from '../ui/overlays/ModalBackground';
import {ToastHost} from '../ui/overlays/toast';
import {IsDarkThemeContext} from '../ui/theme';
import {ErrorBoundary} from './ErrorBoundary';
import {LoadFailure} from './LoadFailure';
import {RootNavigator} from './RootNavigator';
import {ThemeProvider} from './ThemeProvider';

type AppProps = {services: Services};

/** The entry point supplies `services` and an enclosing `SafeAreaProvider`. */
export function App({services}: AppProps): ReactNode {
  const isDarkTheme = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <IsDarkThemeContext value={isDarkTheme}>
        <ErrorBoundary>
          <ThemeProvider>
            <ModalBackground>
              <ConfirmationProvider>
                <CatalogLoader services={services} />
              </ConfirmationProvider>
            </ModalBackground>
          </ThemeProvider>
          <ToastHost />
        </ErrorBoundary>
      </IsDarkThemeContext>
    </ServicesContext>
  );
}

function CatalogLoader({services}: AppProps): ReactNode {
  const catalog = useTask(
    useCallback(({onProgress}) => openCatalog(services, onProgress), [services]),
  );

  if (catalog.status === 'done') {
    return (
      <CatalogContext value={catalog.value}>
        <RootNavigator />
      </CatalogContext>
    );
  }
  return (
    <Screen>
      {catalog.status === 'running' ? (
        <LoadingState
          label={catalog.progress === 0 ? 'Opening your workspaces' : 'Updating your workspaces'}
          fraction={catalog.progress || undefined}
        />
      ) : (
        <LoadFailure
          title="Could not open your data"
          error={catalog.error}
          onRetry={catalog.retryTask}
        />
      )}
    </Screen>
  );
}
