import * as fs from '@dr.pogodin/react-native-fs';
import type { FileTransfer } from '../services/file-transfer';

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
    return { status: statusCode, body };
  },

  async downloadFile({ url, path, headers, signal, onProgress }) {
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
    });
    const { statusCode } = await waitForJob(job, fs.stopDownload, signal);
    return { status: statusCode, body: '' };
  },
};
