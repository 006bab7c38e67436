import * as fs from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../services/file-system';
import { fileTransfer } from './file-transfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
  downloadFile: jest.fn(),
  getFSInfo: async () => ({ freeSpace: 2 ** 30 }),
}));
jest.mock('react-native-quick-base64', () => ({}));

const request = {
  url: 'https://sync.example/media/key',
  path: '/documents/file',
  headers: {},
};

function mockUpload(promise = new Promise<fs.UploadResultT>(() => {})) {
  jest.mocked(fs.uploadFiles).mockReturnValueOnce({ jobId: 1, promise });
}

function mockDownload(promise = new Promise<fs.DownloadResultT>(() => {})) {
  jest.mocked(fs.downloadFile).mockReturnValueOnce({ jobId: 1, promise });
}

test('resolves an upload that the server refuses', async () => {
  mockUpload(
    Promise.reject(
      Object.assign(new Error(), {
        result: { statusCode: 413, body: 'limit' },
      }),
    ),
  );
  expect(await fileTransfer.uploadFile(request)).toEqual({
    status: 413,
    body: 'limit',
  });
});

test('rejects on a network failure', async () => {
  mockUpload(Promise.reject(new Error('connection reset')));
  await expect(fileTransfer.uploadFile(request)).rejects.toThrow(
    'connection reset',
  );
});

test('rejects an upload that resolves without a status', async () => {
  mockUpload(Promise.resolve({ jobId: 1, body: '' } as fs.UploadResultT));
  await expect(fileTransfer.uploadFile(request)).rejects.toThrow('no response');
});

test('rejects on abort although the job never settles', async () => {
  mockUpload();
  const controller = new AbortController();
  const upload = fileTransfer.uploadFile({
    ...request,
    signal: controller.signal,
  });
  controller.abort();
  await expect(upload).rejects.toThrow('aborted');
});

test("ignores another upload's progress", () => {
  mockUpload();
  const onProgress = jest.fn();
  fileTransfer.uploadFile({ ...request, onProgress });
  const [{ progress }] = jest.mocked(fs.uploadFiles).mock.lastCall!;
  progress!({ jobId: 2, totalBytesSent: 3, totalBytesExpectedToSend: 4 });
  progress!({ jobId: 1, totalBytesSent: 1, totalBytesExpectedToSend: 4 });
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('rejects a download that the library suspends as resumable', async () => {
  mockDownload();
  const download = fileTransfer.downloadFile(request);
  const [{ resumable }] = jest.mocked(fs.downloadFile).mock.lastCall!;
  resumable!({ jobId: 1 });
  await expect(download).rejects.toThrow('interrupted');
});

test('reports full storage during a download', async () => {
  mockDownload(Promise.reject(new Error('write failed: ENOSPC')));
  await expect(fileTransfer.downloadFile(request)).rejects.toThrow(
    StorageFullError,
  );
});
