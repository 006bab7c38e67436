import { InMemoryBackend } from '../../dev/in-memory-server/backend';
import {
  createRandom,
  type RandomGenerator,
} from '../../scripts/support/random';
import type { Project } from '../../src/project/schema/project';
import { hasPendingChange } from '../../src/storage/record-state';
import {
  addLayer,
  buildEmptyProject,
  listLayerNames,
} from '../builders/stored-projects';
import { SimulatedCrashError } from '../fakes/memory-file-system';
import { TestDevice } from './test-device';

const DEVICE_COUNT = 3;
const STEP_COUNT = 30;
const CLOCK_OFFSETS_MS = [-3_600_000, 0, 0, 3_600_000];
/** One round uploads, one resolves conflicts and one delivers the copies. The rest is margin. */
const MAX_SETTLING_ROUND_COUNT = 8;

interface User {
  device: TestDevice;
  clockOffsetMs: number;
  openProject: Project | null;
  isSyncing: boolean;
}

type Action = (user: User) => Promise<unknown>;

/** Random use of one account on three devices. Each edit adds a layer with a unique name. Needs fake timers. */
export class Simulation {
  /** The layers that were saved, and that no user had in a project when deleting it. */
  readonly expectedLayerNames = new Set<string>();
  private readonly backend = new InMemoryBackend();
  private readonly users: User[] = [];
  private readonly getRandom: RandomGenerator;
  private editCount = 0;
  private timeMs = Date.parse('2027-01-01T00:00:00Z');
  private canInterleave = true;

  constructor(seed: number) {
    this.getRandom = createRandom(String(seed));
  }

  /** Resolves to the devices, after the faults have ended and they have synced until nothing changed. */
  async runSimulation(): Promise<TestDevice[]> {
    for (let index = 0; index < DEVICE_COUNT; index++) {
      const device = await TestDevice.createSignedIn(this.backend);
      if (index === 0) {
        await device.storage.projects.createProject(buildEmptyProject());
      }
      await device.syncOnce(['projects']);
      device.transport.beforeResponse = () => this.interleaveAction();
      this.users.push({
        device,
        clockOffsetMs: this.pickItem(CLOCK_OFFSETS_MS),
        openProject: null,
        isSyncing: false,
      });
    }
    for (let index = 0; index < STEP_COUNT; index++) {
      await this.runAction([
        ...this.listUserActions(),
        user => this.crashDuringAction(user),
        user => user.device.storage.collectGarbage(),
        async ({ device }) =>
          (device.transport.isConnected = this.pickIndex(3) > 0),
        async () => this.injectServerFault(),
        async () => this.backend.authenticator.expireAccessTokens(),
      ]);
    }
    await this.settleDevices();
    return this.users.map(user => user.device);
  }

  private pickIndex(count: number): number {
    return Math.floor(this.getRandom() * count);
  }

  private pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickIndex(items.length)];
  }

  /** An action is repeated to make it more likely. */
  private listUserActions(): Action[] {
    return [
      ...Array<Action>(6).fill(user => this.editProject(user)),
      ...Array<Action>(7).fill(user => this.syncDevice(user)),
      user => this.closeProject(user),
      user => this.deleteProject(user),
    ];
  }

  private async runAction(
    actions: Action[],
    user = this.pickItem(this.users),
  ): Promise<void> {
    // Time often stands still, so that edits on two devices get equal timestamps.
    this.timeMs += this.pickItem([0, 0, 1000]);
    jest.setSystemTime(this.timeMs + user.clockOffsetMs);
    await this.pickItem(actions)(user);
  }

  /** Lets a user act while a request is in flight. */
  private async interleaveAction(): Promise<void> {
    if (this.canInterleave && this.pickIndex(8) === 0) {
      this.canInterleave = false;
      await this.runAction(this.listUserActions());
      this.canInterleave = true;
    }
  }

  private async editProject(user: User): Promise<void> {
    const { storage } = user.device;
    if (user.openProject === null) {
      if (user.device.listSummaries().length === 0) {
        await storage.projects.createProject(buildEmptyProject());
      }
      const { id } = this.pickItem(user.device.listSummaries());
      user.openProject = (await storage.projects.openProject(id)).project;
    }
    const layerName = `edit-${++this.editCount}`;
    user.openProject = await addLayer(storage, user.openProject, layerName);
    await storage.projects.saveProject(user.openProject);
    this.expectedLayerNames.add(layerName);
    if (this.pickIndex(2) === 0) {
      await this.closeProject(user);
    }
  }

  private async closeProject(user: User): Promise<void> {
    if (user.openProject !== null) {
      await user.device.storage.projects.closeProject(user.openProject.id);
      user.openProject = null;
    }
  }

  private async deleteProject(user: User): Promise<void> {
    const { projects } = user.device.storage;
    await this.closeProject(user);
    if (user.device.listSummaries().length > 0) {
      const { id } = this.pickItem(user.device.listSummaries());
      listLayerNames(await projects.readProject(id)).forEach(name =>
        this.expectedLayerNames.delete(name),
      );
      await projects.deleteProject(id);
    }
  }

  private async syncDevice(user: User): Promise<void> {
    if (!user.isSyncing) {
      user.isSyncing = true;
      await user.device.syncOnce(['projects']);
      user.isSyncing = false;
    }
  }

  /** An action that ends before the crashing call is followed by an ordinary restart. */
  private async crashDuringAction(user: User): Promise<void> {
    this.canInterleave = false;
    user.device.fileSystem.crashAtCall(1 + this.pickIndex(50));
    await this.runAction(this.listUserActions(), user).catch(error => {
      if (!(error instanceof SimulatedCrashError)) {
        throw error;
      }
    });
    await user.device.restartApp();
    user.openProject = null;
    this.canInterleave = true;
  }

  private injectServerFault(): void {
    this.backend.faults.push({
      kind: this.pickItem([
        'internalError',
        'timeout',
        'lostResponse',
        'lostResponse',
      ]),
      route: this.pickItem([
        'PUT /projects',
        'PUT /projects',
        'DELETE',
        'GET /projects',
        'GET /media',
        'PUT /media',
        'POST',
      ]),
      count: 1 + this.pickIndex(2),
    });
  }

  private async settleDevices(): Promise<void> {
    this.canInterleave = false;
    this.backend.faults = [];
    for (const user of this.users) {
      user.device.transport.isConnected = true;
      await this.closeProject(user);
    }
    const { data } = this.users[0].device.getServerAccount();
    for (
      let roundIndex = 0;
      roundIndex < MAX_SETTLING_ROUND_COUNT;
      roundIndex++
    ) {
      const startVersion = data.version;
      for (const user of this.users) {
        await this.syncDevice(user);
      }
      const hasPendingWork = this.users.some(({ device }) =>
        device.storage.projects.records.listRecords().some(hasPendingChange),
      );
      if (data.version === startVersion && !hasPendingWork) {
        return;
      }
    }
    throw new Error(
      `devices still change after ${MAX_SETTLING_ROUND_COUNT} rounds`,
    );
  }
}
