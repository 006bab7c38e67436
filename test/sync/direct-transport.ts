import { AxiosError, type AxiosInstance } from 'axios';
import type { InMemoryBackend } from '../../dev/in-memory-server/backend';
import type {
  ServerRequest,
  ServerResponse,
} from '../../dev/in-memory-server/messages';
import { createHttpClient } from '../../src/api/http-client';
import type { FileSystem } from '../../src/services/file-system';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../../src/services/file-transfer';

/** Connects the app's HTTP client and file transfers to a backend without sockets, so it works under fake timers. */
export class DirectTransport implements FileTransfer {
  readonly httpClient: AxiosInstance = createHttpClient(
    'http://in-memory.invalid',
  );
  isConnected = true;
  /** Runs after the backend has handled a request, and before the app gets the response. */
  beforeResponse?: (route: string) => Promise<unknown>;

  constructor(
    private readonly backend: InMemoryBackend,
    private readonly fileSystem: FileSystem,
  ) {
    this.httpClient.defaults.adapter = async config => {
      const { status, json } = await this.sendRequest({
        method: String(config.method).toUpperCase(),
        url: new URL(
          `${config.url}?${new URLSearchParams(config.params)}`,
          config.baseURL,
        ),
        authorization: config.headers.Authorization?.toString(),
        body: Buffer.from(config.data ?? ''),
      });
      const response = {
        status,
        statusText: '',
        data: JSON.stringify(json),
        headers: {},
        config,
      };
      if (status >= 400) {
        throw new AxiosError(
          `status ${status}`,
          undefined,
          config,
          undefined,
          response,
        );
      }
      return response;
    };
  }

  async uploadFile({
    url,
    path,
    headers,
  }: TransferRequest): Promise<TransferResponse> {
    const body = Buffer.from(await this.fileSystem.readBytes(path));
    const { status, json } = await this.sendRequest({
      method: 'PUT',
      url: new URL(url),
      authorization: headers.Authorization,
      body,
    });
    return { status, body: json ? JSON.stringify(json) : '' };
  }

  async downloadFile({
    url,
    path,
    headers,
    onProgress,
  }: TransferRequest): Promise<TransferResponse> {
    const { status, bytes } = await this.sendRequest({
      method: 'GET',
      url: new URL(url),
      authorization: headers.Authorization,
      body: Buffer.alloc(0),
    });
    if (bytes) {
      await this.fileSystem.writeBytes(path, bytes);
      onProgress?.(1);
    }
    return { status, body: '' };
  }

  private async sendRequest(request: ServerRequest): Promise<ServerResponse> {
    const result = this.isConnected
      ? this.backend.handleRequest(request)
      : 'timeout';
    await this.beforeResponse?.(`${request.method} ${request.url.pathname}`);
    if (typeof result === 'string') {
      throw new AxiosError(result);
    }
    return result;
  }
}
