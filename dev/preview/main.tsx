import {createRoot} from 'react-dom/client';
import {SafeAreaInsetsContext, SafeAreaProvider} from 'react-native-safe-area-context';
import type {EdgeInsets} from 'react-native-safe-area-context';
import {App} from '../../src/app/App';
import {createBrowserServices} from './services/createBrowserServices';

/** Reads `?safeArea=TOP,BOTTOM`, which simulates a phone's status bar and home indicator. */
function parseSafeAreaInsets(queryString: string): EdgeInsets {
  const [top, bottom] = new URLSearchParams(queryString).get('safeArea')?.split(',') ?? [];
  return {top: Number(top) || 0, bottom: Number(bottom) || 0, left: 0, right: 0};
}

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id="root"');
}

createRoot(rootElement).render(
  <SafeAreaProvider>
    <SafeAreaInsetsContext value={parseSafeAreaInsets(window.location.search)}>
      <App services={createBrowserServices()} />
    </SafeAreaInsetsContext>
  </SafeAreaProvider>,
);
