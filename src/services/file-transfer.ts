export interface TransferRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  /** The response text of an upload; empty for a download. */
  body: string;
}

/** Streams files over HTTP. Any status resolves; a network failure or an abort rejects. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** The caller must check the status and verify the file. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
