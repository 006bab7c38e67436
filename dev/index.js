// The entry of debug builds on phones: the real adapters, fake billing and the development server.
import 'react-native-get-random-values';
import '../global.css';
import { AppRegistry, DevSettings, TurboModuleRegistry } from 'react-native';
import appConfig from '../app.json';
import { createNativeServices } from '../src/native/create-native-services';
import { toggleBillingPanel } from './BillingPanel';
import { DevApp } from './DevApp';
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

function PhoneDevApp() {
  return <DevApp services={services} />;
}

DevSettings.addMenuItem('Fake billing', toggleBillingPanel);
AppRegistry.registerComponent(appConfig.name, () => PhoneDevApp);
