import type { Schemas } from '../../src/api/api-types';
import type { z } from 'zod';
import { parseJson } from '../../src/storage/parse-json';

const MAX_JSON_BYTES = 2 * 2 ** 20;

export interface ServerRequest {
  method: string;
  url: URL;
  authorization?: string;
  body: Buffer;
}

export interface ServerResponse {
  status: number;
  json?: unknown;
  bytes?: Buffer;
}

/** Ends a request with an error response. */
export class HttpError extends Error {
  readonly response: ServerResponse;

  constructor(status: number, body: Schemas['ErrorBody']) {
    super(body.message);
    this.response = { status, json: body };
  }
}

export function parseBody<Body>(
  { body }: ServerRequest,
  schema: z.ZodType<Body>,
): Body {
  if (body.length > MAX_JSON_BYTES) {
    throw new HttpError(413, {
      code: 'body_too_large',
      message: `body has ${body.length} bytes`,
      limitBytes: MAX_JSON_BYTES,
    });
  }
  const value = parseJson(body.toString(), schema);
  if (value === undefined) {
    throw new HttpError(400, {
      code: 'invalid_request',
      message: 'body does not match the schema',
    });
  }
  return value;
}
