import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {name as appName} from './app.json';
import {App} from './src/app/App';
import {createNativeServices} from './src/services/native/createNativeServices';
import {deleteExportFiles} from './src/services/native/exportDirectory';

const services = createNativeServices();

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
deleteExportFiles();
