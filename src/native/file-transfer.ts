import * as fs from '@dr.pogodin/react-native-fs';
import type { FileTransfer, TransferRequest } from '../services/file-transfer';
import { throwWriteError } from './file-system';

const PROGRESS_INTERVAL_MS = 100;

interface TransferJob<Result> {
  jobId: number;
  promise: Promise<Result>;
}

/** Rejects on abort by itself: Android ignores `stopUpload`, and iOS may never settle a stopped download. */
function waitForJob<Result>(
  job: TransferJob<Result>,
  stopJob: (jobId: number) => void,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function abortJob(): void {
      stopJob(job.jobId);
      reject(new Error(`transfer job ${job.jobId} was aborted`));
    }
    signal?.addEventListener('abort', abortJob);
    job.promise
      .finally(() => signal?.removeEventListener('abort', abortJob))
      .then(resolve, reject);
    if (signal?.aborted) {
      abortJob();
    }
  });
}

/** The library rejects an upload whose status is 400 or more, and attaches the response. */
function recoverUploadResult(
  error: Error & { result?: fs.UploadResultT },
): fs.UploadResultT {
  if (!error.result) {
    throw error;
  }
  return error.result;
}

function runDownload({
  url,
  path,
  headers,
  signal,
  onProgress,
}: TransferRequest): Promise<fs.DownloadResultT> {
  return new Promise((resolve, reject) => {
    const job = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // iOS reports a lost connection only here if the server supports Range requests.
      resumable: () => reject(new Error(`GET ${url} was interrupted`)),
    });
    waitForJob(job, fs.stopDownload, signal).then(resolve, reject);
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, path, headers, signal, onProgress }) {
    const job = fs.uploadFiles({
      toUrl: url,
      method: 'PUT',
      headers: { 'Content-Type': 'application/octet-stream', ...headers },
      binaryStreamOnly: true,
      files: [{ filename: 'body', filepath: path }],
      // Every upload's progress reaches every listener.
      progress: ({ jobId, totalBytesSent, totalBytesExpectedToSend }) => {
        if (jobId === job.jobId && totalBytesExpectedToSend > 0) {
          onProgress?.(totalBytesSent / totalBytesExpectedToSend);
        }
      },
    });
    const { statusCode, body } = await waitForJob(
      job,
      fs.stopUpload,
      signal,
    ).catch(recoverUploadResult);
    // iOS resolves without a status after a network failure.
    if (statusCode === undefined) {
      throw new Error(`PUT ${url} received no response`);
    }
    return { status: statusCode, body };
  },

  async downloadFile(request) {
    const { statusCode } = await runDownload(request).catch(error =>
      throwWriteError(error, request.path),
    );
    return { status: statusCode, body: '' };
  },
};
