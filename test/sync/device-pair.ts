import { InMemoryBackend } from '../../dev/in-memory-server/backend';
import { storeProject } from '../builders/stored-projects';
import { TestDevice } from './test-device';

export async function syncInTurn(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.syncOnce();
  }
}

/** Two devices of one account, which both have the synced project "Picnic" with the layer "base". */
export async function createDevicePair() {
  const backend = new InMemoryBackend();
  const phone = await TestDevice.createSignedIn(backend);
  const tablet = await TestDevice.createSignedIn(backend);
  const { id: projectId } = await storeProject(phone.storage);
  await syncInTurn(phone, tablet);
  backend.requestLog.length = 0;
  return { backend, phone, tablet, projectId };
}
