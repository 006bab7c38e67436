// The entry of debug builds on phones: the real adapters, fake billing and the development server.
import 'react-native-get-random-values';
import '../global.css';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { App } from '../App';
import appConfig from '../app.json';
import { createNativeServices } from '../src/native/create-native-services';
import { FakeBilling } from './fake-billing';
import { getDevServerUrl } from './server-url';

const { scriptURL } =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  serverUrl: getDevServerUrl(scriptURL),
  billing: new FakeBilling(
    nativeServices.fileSystem,
    nativeServices.connectivity,
  ),
};

function DevApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => DevApp);
