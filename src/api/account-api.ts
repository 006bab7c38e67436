import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { hasStatus } from './api-error';
import type { CollectionName, Schemas } from './api-types';
import { type Authorizer, createBearerHeaders } from './authorizer';

export interface RecordPage extends Omit<Schemas['ProjectPage'], 'projects'> {
  records: Schemas['SyncRecord'][];
}

/** The JSON routes of a signed-in account. */
export class AccountApi {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly authorizer: Authorizer,
  ) {}

  getAccount(): Promise<Schemas['Account']> {
    return this.sendRequest({ method: 'GET', url: '/account' });
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/account' });
  }

  async listRecords(
    collectionName: CollectionName,
    since: number,
  ): Promise<RecordPage> {
    const page = await this.sendRequest<
      Schemas['ProjectPage'] | Schemas['FilmPage']
    >({
      method: 'GET',
      url: `/${collectionName}`,
      params: { since },
    });
    const { cursor, hasMore, epoch } = page;
    return {
      records: 'projects' in page ? page.projects : page.films,
      cursor,
      hasMore,
      epoch,
    };
  }

  putRecord(
    collectionName: CollectionName,
    id: string,
    request: Schemas['PutRecordRequest'],
  ): Promise<Schemas['PutRecordResult']> {
    return this.sendRequest({
      method: 'PUT',
      url: `/${collectionName}/${id}`,
      data: request,
    });
  }

  /** Also succeeds if the server has no such record. */
  async deleteRecord(
    collectionName: CollectionName,
    id: string,
    remoteVersion: number,
  ): Promise<void> {
    await this.sendRequestAllowingNotFound({
      method: 'DELETE',
      url: `/${collectionName}/${id}`,
      params: { remoteVersion },
    });
  }

  hasMedia(mediaKey: string): Promise<boolean> {
    return this.sendRequestAllowingNotFound({
      method: 'HEAD',
      url: `/media/${mediaKey}`,
    });
  }

  /** Resolves to false for a 404. */
  private async sendRequestAllowingNotFound(
    config: AxiosRequestConfig,
  ): Promise<boolean> {
    try {
      await this.sendRequest(config);
      return true;
    } catch (error) {
      if (hasStatus(error, 404)) {
        return false;
      }
      throw error;
    }
  }

  private sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.authorizer.authorizeRequest(async accessToken => {
      const response = await this.httpClient.request<Body>({
        ...config,
        headers: createBearerHeaders(accessToken),
        signal: this.authorizer.signal,
      });
      return response.data;
    });
  }
}
