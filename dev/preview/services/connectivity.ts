import { SwitchableConnectivity } from '../../stand-ins/switchable-connectivity';

/** Starts online: `navigator.onLine` is false on a machine with only the loopback interface. */
export function createConnectivity(): SwitchableConnectivity {
  const connectivity = new SwitchableConnectivity();
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  return connectivity;
}
