import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { RecordPage } from '../../src/api/account-api';
import type { CollectionName, Schemas } from '../../src/api/api-types';
import { HttpError } from './messages';

const PAGE_SIZE = 20;

/** What a database backup holds. */
export interface AccountData {
  version: number;
  projects: Map<string, Schemas['SyncRecord']>;
  films: Map<string, Schemas['SyncRecord']>;
  versionsByMutation: Map<string, number>;
  media: Map<string, Uint8Array>;
}

function assertVersion(remoteVersion: number, storedVersion: number): void {
  if (remoteVersion !== storedVersion) {
    throw new HttpError(409, {
      code: 'version_conflict',
      message: `remoteVersion ${remoteVersion}, stored version ${storedVersion}`,
    });
  }
}

function countManifestBytes(record?: { document?: unknown }): number {
  return Buffer.byteLength(JSON.stringify(record?.document) ?? '');
}

export class Account {
  readonly id = randomUUID();
  readonly events = new EventEmitter<{ commit: [] }>();
  quotaBytes = 10 * 2 ** 30;
  manifestQuotaBytes = 256 * 2 ** 20;
  data: AccountData = {
    version: 0,
    projects: new Map(),
    films: new Map(),
    versionsByMutation: new Map(),
    media: new Map(),
  };
  /** Uploaded and not yet in a record. They count towards the quota, as referenced media does. */
  private readonly pendingKeys = new Set<string>();

  constructor(readonly email: string) {}

  describeAccount(): Schemas['Account'] {
    const countedKeys = new Set([
      ...this.pendingKeys,
      ...this.listAllRecords().flatMap(record => record.mediaKeys),
    ]);
    const storageBytes = [...countedKeys].reduce(
      (sum, mediaKey) => sum + (this.data.media.get(mediaKey)?.length ?? 0),
      0,
    );
    return {
      accountId: this.id,
      email: this.email,
      storageBytes,
      quotaBytes: this.quotaBytes,
    };
  }

  listRecords(
    collectionName: CollectionName,
    since: number,
  ): Omit<RecordPage, 'epoch'> {
    const changes = [...this.data[collectionName].values()]
      .filter(record => record.remoteVersion > since)
      .sort((first, second) => first.remoteVersion - second.remoteVersion);
    const records = changes.slice(0, PAGE_SIZE);
    return {
      records,
      cursor: records.at(-1)?.remoteVersion ?? since,
      hasMore: changes.length > PAGE_SIZE,
    };
  }

  putRecord(
    collectionName: CollectionName,
    id: string,
    request: Schemas['PutRecordRequest'],
  ): Schemas['PutRecordResult'] {
    const { mutationId, remoteVersion: baseVersion, ...fields } = request;
    const mutationKey = `${collectionName}/${id}/${mutationId}`;
    let remoteVersion = this.data.versionsByMutation.get(mutationKey);
    if (remoteVersion === undefined) {
      assertVersion(
        baseVersion,
        this.data[collectionName].get(id)?.remoteVersion ?? 0,
      );
      const missingMediaKeys = fields.mediaKeys.filter(
        mediaKey => !this.data.media.has(mediaKey),
      );
      if (missingMediaKeys.length > 0) {
        throw new HttpError(422, {
          code: 'missing_media',
          message: 'mediaKeys names missing objects',
          missingMediaKeys,
        });
      }
      this.assertManifestQuota(
        countManifestBytes(fields) -
          countManifestBytes(this.data[collectionName].get(id)),
      );
      remoteVersion = this.commitRecord(collectionName, {
        ...fields,
        id,
        deleted: false,
      });
      this.data.versionsByMutation.set(mutationKey, remoteVersion);
    }
    return { remoteVersion };
  }

  deleteRecord(
    collectionName: CollectionName,
    id: string,
    remoteVersion: number,
  ): void {
    const record = this.data[collectionName].get(id);
    if (record === undefined) {
      throw new HttpError(404, {
        code: 'not_found',
        message: `record ${id} does not exist`,
      });
    }
    if (!record.deleted) {
      assertVersion(remoteVersion, record.remoteVersion);
      this.commitRecord(collectionName, {
        id,
        deleted: true,
        title: '',
        updatedAt: record.updatedAt,
        mediaKeys: [],
      });
    }
  }

  putMedia(mediaKey: string, bytes: Uint8Array): void {
    if (createHash('sha256').update(bytes).digest('hex') !== mediaKey) {
      throw new HttpError(400, {
        code: 'digest_mismatch',
        message: `the SHA-256 of the body is not ${mediaKey}`,
      });
    }
    if (
      !this.data.media.has(mediaKey) &&
      this.describeAccount().storageBytes + bytes.length > this.quotaBytes
    ) {
      throw new HttpError(413, {
        code: 'quota_exceeded',
        message: `${bytes.length} bytes exceed the quota`,
        limitBytes: this.quotaBytes,
      });
    }
    this.data.media.set(mediaKey, bytes);
    this.pendingKeys.add(mediaKey);
  }

  getMedia(mediaKey: string): Buffer {
    const bytes = this.data.media.get(mediaKey);
    if (bytes === undefined) {
      throw new HttpError(404, {
        code: 'not_found',
        message: `media ${mediaKey} does not exist`,
      });
    }
    return Buffer.from(bytes);
  }

  private listAllRecords(): Schemas['SyncRecord'][] {
    return [...this.data.projects.values(), ...this.data.films.values()];
  }

  private assertManifestQuota(addedBytes: number): void {
    const manifestBytes = this.listAllRecords().reduce(
      (sum, record) => sum + countManifestBytes(record),
      addedBytes,
    );
    if (addedBytes > 0 && manifestBytes > this.manifestQuotaBytes) {
      throw new HttpError(413, {
        code: 'manifest_quota_exceeded',
        message: `${addedBytes} more bytes exceed the manifest quota`,
        limitBytes: this.manifestQuotaBytes,
      });
    }
  }

  private commitRecord(
    collectionName: CollectionName,
    record: Omit<Schemas['SyncRecord'], 'remoteVersion'>,
  ): number {
    record.mediaKeys.forEach(mediaKey => this.pendingKeys.delete(mediaKey));
    this.data.version += 1;
    this.data[collectionName].set(record.id, {
      ...record,
      remoteVersion: this.data.version,
    });
    this.events.emit('commit');
    return this.data.version;
  }
}
