import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { StorageFullError } from '../services/file-system';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../services/file-transfer';
import { parseJson } from '../storage/parse-json';
import { ApiError, NetworkError } from './api-error';
import { type Authorizer, createBearerHeaders } from './authorizer';

/** A transfer may take any time, but is aborted after this long without progress. */
export const STALL_TIMEOUT_MS = 120_000;

export type TransferOptions = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** Streams media between files and the server. */
export class MediaApi {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly fileTransfer: FileTransfer,
    private readonly authorizer: Authorizer,
  ) {}

  uploadMedia(mediaKey: string, path: string): Promise<void> {
    return this.transferMedia('uploadFile', mediaKey, { path });
  }

  downloadMedia(
    mediaKey: string,
    path: string,
    options?: TransferOptions,
  ): Promise<void> {
    return this.transferMedia('downloadFile', mediaKey, { ...options, path });
  }

  private transferMedia(
    method: keyof FileTransfer,
    mediaKey: string,
    request: Omit<TransferRequest, 'url' | 'headers'>,
  ): Promise<void> {
    const url = this.httpClient.getUri({ url: `/media/${mediaKey}` });
    return this.authorizer.authorizeRequest(async accessToken => {
      const headers = createBearerHeaders(accessToken);
      const { status, body } = await this.runTransfer(method, {
        ...request,
        url,
        headers,
      });
      if (status >= 300) {
        throw new ApiError(status, parseJson(body, z.unknown()));
      }
    });
  }

  private async runTransfer(
    method: keyof FileTransfer,
    request: TransferRequest,
  ): Promise<TransferResponse> {
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    const signals = [this.authorizer.signal, request.signal];
    signals.forEach(signal => signal?.addEventListener('abort', abortTransfer));
    if (request.signal?.aborted) {
      abortTransfer();
    }
    let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    try {
      return await this.fileTransfer[method]({
        ...request,
        signal: controller.signal,
        onProgress: fraction => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
          request.onProgress?.(fraction);
        },
      });
    } catch (error) {
      throw error instanceof StorageFullError
        ? error
        : new NetworkError(`${method} for ${request.url} failed: ${error}`);
    } finally {
      clearTimeout(stallTimer);
      signals.forEach(signal =>
        signal?.removeEventListener('abort', abortTransfer),
      );
    }
  }
}
