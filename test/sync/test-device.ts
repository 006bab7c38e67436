import type { Account } from '../../dev/in-memory-server/account';
import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import type { Auth } from '../../src/auth/auth';
import { getById } from '../../src/project/list-operations';
import type { ProjectSummary } from '../../src/storage/project-summary';
import type { SyncFailure } from '../../src/storage/record-state';
import { openStorage, type Storage } from '../../src/storage/storage';
import {
  type AccountContext,
  createAccountContext,
} from '../../src/sync/account-context';
import { syncCollection } from '../../src/sync/sync-collection';
import type { SyncEngine } from '../../src/sync/sync-engine';
import { listLayerNames } from '../builders/stored-projects';
import { FakeTokenStorage } from '../fakes/fake-token-storage';
import { MemoryFileSystem } from '../fakes/memory-file-system';
import { DirectTransport } from './direct-transport';

/** The app's storage, sign-in and sync on fake device services. It syncs only when told to. */
export class TestDevice implements AccountContext {
  readonly fileSystem = new MemoryFileSystem();
  readonly tokenStorage = new FakeTokenStorage();
  readonly transport: DirectTransport;
  auth!: Auth;
  storage!: Storage;
  sync!: SyncEngine;

  private constructor(private readonly backend: InMemoryBackend) {
    this.transport = new DirectTransport(backend, this.fileSystem);
  }

  static async createGuest(backend: InMemoryBackend): Promise<TestDevice> {
    const device = new TestDevice(backend);
    await device.restartApp();
    return device;
  }

  static async createSignedIn(backend: InMemoryBackend): Promise<TestDevice> {
    const device = await TestDevice.createGuest(backend);
    await device.signIn();
    return device;
  }

  async restartApp(): Promise<void> {
    const { fileSystem, tokenStorage, transport } = this;
    fileSystem.resetCrash();
    const services = { fileTransfer: transport, tokenStorage };
    Object.assign(
      this,
      await createAccountContext(
        transport.httpClient,
        services,
        await openStorage(fileSystem),
      ),
    );
  }

  async signIn(email = 'robin@example.com'): Promise<void> {
    await this.auth.requestCode(email);
    await this.auth.signIn(
      email,
      this.backend.authenticator.challengesByEmail.get(email)?.code ?? '',
    );
  }

  async syncOnce(
    collectionNames = ['projects', 'films'],
  ): Promise<SyncFailure[]> {
    const failures: SyncFailure[] = [];
    for (const context of this.sync.listContexts(this.auth.getSession())) {
      if (collectionNames.includes(context.collection.name)) {
        failures.push(...(await syncCollection(context)).failures);
      }
    }
    return failures;
  }

  getServerAccount(): Account {
    return getById(
      [...this.backend.authenticator.accountsByEmail.values()],
      this.auth.getSession().accountId,
    );
  }

  listSummaries(): ProjectSummary[] {
    return this.storage.projects.store.getState().summaries;
  }

  getSummary(id: string): ProjectSummary {
    return getById(this.listSummaries(), id);
  }

  /** Returns "<title>: <layer names>" for each project, sorted. */
  async describeProjects(): Promise<string[]> {
    const projects = await Promise.all(
      this.listSummaries().map(({ id }) =>
        this.storage.projects.readProject(id),
      ),
    );
    return projects
      .map(project => `${project.title}: ${listLayerNames(project).join(' ')}`)
      .sort();
  }
}
