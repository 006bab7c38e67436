import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { toggleBillingPanel } from '../BillingPanel';
import { DevApp } from '../DevApp';
import {
  createPreviewServices,
  type PreviewServices,
} from './create-preview-services';

declare global {
  interface Window {
    /** The running app's services. Their public fields are switches for tests and the console. */
    bobbinPreview: PreviewServices;
    /** If a test defines it before the page loads, it is awaited before the app mounts. */
    configureBobbinPreview?: (services: PreviewServices) => unknown;
  }
}

export async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  await window.configureBobbinPreview?.(services);
  window.bobbinPreview = services;
  window.addEventListener('keydown', ({ altKey, code }) => {
    if (altKey && code === 'KeyB') {
      toggleBillingPanel();
    }
  });
  AppRegistry.registerComponent(appName, () => DevApp);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
}
