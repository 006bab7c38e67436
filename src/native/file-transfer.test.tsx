import * as fs from '@dr.pogodin/react-native-fs';
import { fileTransfer } from './file-transfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
}));

const request = {
  url: 'https://sync.example/media/key',
  path: '/documents/file',
  headers: {},
};

function mockUpload(promise = new Promise<fs.UploadResultT>(() => {})) {
  jest.mocked(fs.uploadFiles).mockReturnValueOnce({ jobId: 1, promise });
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
