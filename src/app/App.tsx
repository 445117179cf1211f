import {useCallback} from 'react';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ServicesContext} from '../services/ServicesContext';
import type {Services} from '../services/types';
import {CatalogContext} from '../store/hooks';
import {openCatalog} from '../store/openCatalog';
import {ConfirmationProvider} from '../ui/ConfirmationProvider';
import {ModalBackground} from '../ui/ModalBackground';
import {LoadingState} from '../ui/progress';
import {Screen} from '../ui/Screen';
import {IsDarkThemeContext} from '../ui/theme';
import {ToastHost} from '../ui/toast';
import {ErrorBoundary} from './ErrorBoundary';
import {LoadFailure} from './LoadFailure';
import {RootNavigator} from './RootNavigator';
import {ThemeProvider} from './ThemeProvider';
import {useAsyncValue} from './useAsyncValue';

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
  const catalog = useAsyncValue(useCallback(() => openCatalog(services), [services]));

  if (catalog.status === 'loaded') {
    return (
      <CatalogContext value={catalog.value}>
        <RootNavigator />
      </CatalogContext>
    );
  }
  return (
    <Screen>
      {catalog.status === 'loading' ? (
        <LoadingState label="Opening your workspaces" />
      ) : (
        <LoadFailure
          title="Could not open your data"
          error={catalog.error}
          onRetry={catalog.retryLoad}
        />
      )}
    </Screen>
  );
}
