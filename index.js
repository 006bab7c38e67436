// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import appConfig from './app.json';
import { createNativeServices } from './src/native/create-native-services';

const services = createNativeServices(appConfig.serverUrl);

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => ReleaseApp);
