import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { CollectionName } from '../../src/api/api-types';
import { mediaKeySchema } from '../../src/project/schema/media';
import { titleSchema } from '../../src/project/schema/project';
import type { Account } from './account';
import { Authenticator } from './authenticator';
import { consumeFault, type Fault } from './faults';
import {
  HttpError,
  parseBody,
  type ServerRequest,
  type ServerResponse,
} from './messages';

const NO_CONTENT = { status: 204 };

const emailSchema = z.object({ email: z.string() });
const verifySchema = emailSchema.extend({ code: z.string() });
const refreshSchema = z.object({ refreshToken: z.string() });
const putRecordSchema = z.object({
  remoteVersion: z.int().nonnegative(),
  mutationId: z.string().min(1),
  title: titleSchema,
  updatedAt: z.iso.datetime({ offset: true }),
  document: z.unknown(),
  mediaKeys: z.array(mediaKeySchema),
});

export interface LoggedRequest {
  /** "<method> <path>". */
  route: string;
  status: number;
  bodyByteLength: number;
}

/** The routes of server/openapi.yaml, without a transport. */
export class InMemoryBackend {
  readonly authenticator = new Authenticator();
  readonly requestLog: LoggedRequest[] = [];
  faults: Fault[] = [];
  epoch: string = randomUUID();

  handleRequest(
    request: ServerRequest,
  ): ServerResponse | 'timeout' | 'lostResponse' {
    const route = `${request.method} ${request.url.pathname}`;
    const fault = consumeFault(this.faults, route);
    if (fault === 'timeout') {
      return fault;
    }
    const response = this.createResponse(request, route, fault);
    this.requestLog.push({
      route,
      status: response.status,
      bodyByteLength: request.body.length,
    });
    return fault === 'lostResponse' ? fault : response;
  }

  private createResponse(
    request: ServerRequest,
    route: string,
    fault: Fault['kind'] | undefined,
  ): ServerResponse {
    if (fault === 'conflict') {
      return {
        status: 409,
        json: { code: 'version_conflict', message: 'injected fault' },
      };
    }
    if (fault === 'internalError') {
      return {
        status: 500,
        json: { code: 'internal', message: 'injected fault' },
      };
    }
    try {
      return (
        this.routePublicRequest(request, route) ??
        this.routeAccountRequest(request, route)
      );
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  private routePublicRequest(
    request: ServerRequest,
    route: string,
  ): ServerResponse | undefined {
    const { authenticator } = this;
    switch (route) {
      case 'GET /healthz':
        return { status: 200 };
      case 'GET /readyz':
        return {
          status: 200,
          json: { database: true, redis: true, objectStore: true },
        };
      case 'POST /auth/request-code':
        authenticator.requestCode(parseBody(request, emailSchema).email);
        return NO_CONTENT;
      case 'POST /auth/verify': {
        const { email, code } = parseBody(request, verifySchema);
        return { status: 200, json: authenticator.verifyCode(email, code) };
      }
      case 'POST /auth/refresh':
        return {
          status: 200,
          json: authenticator.refreshTokens(
            parseBody(request, refreshSchema).refreshToken,
          ),
        };
      case 'POST /auth/sign-out':
        authenticator.signOut(parseBody(request, refreshSchema).refreshToken);
        return NO_CONTENT;
      default:
        return undefined;
    }
  }

  private routeAccountRequest(
    request: ServerRequest,
    route: string,
  ): ServerResponse {
    const account = this.authenticator.authenticateToken(
      request.authorization?.replace('Bearer ', '') ?? '',
    );
    const [, resource, id] = request.url.pathname.split('/');
    if (resource === 'projects' || resource === 'films') {
      return this.routeRecordRequest(request, account, resource, id);
    }
    switch (`${request.method} ${resource}`) {
      case 'GET account':
        return { status: 200, json: account.describeAccount() };
      case 'DELETE account':
        this.authenticator.deleteAccount(account);
        return NO_CONTENT;
      case 'PUT media':
        account.putMedia(id, request.body);
        return NO_CONTENT;
      case 'GET media':
      case 'HEAD media':
        return { status: 200, bytes: account.getMedia(id) };
      default:
        throw new HttpError(404, {
          code: 'not_found',
          message: `${route} is not a route`,
        });
    }
  }

  private routeRecordRequest(
    request: ServerRequest,
    account: Account,
    collectionName: CollectionName,
    id: string,
  ): ServerResponse {
    const { searchParams } = request.url;
    if (request.method === 'PUT') {
      return {
        status: 200,
        json: account.putRecord(
          collectionName,
          id,
          parseBody(request, putRecordSchema),
        ),
      };
    }
    if (request.method === 'DELETE') {
      account.deleteRecord(
        collectionName,
        id,
        Number(searchParams.get('remoteVersion')),
      );
      return NO_CONTENT;
    }
    const { records, ...page } = account.listRecords(
      collectionName,
      Number(searchParams.get('since')),
    );
    return {
      status: 200,
      json: { ...page, [collectionName]: records, epoch: this.epoch },
    };
  }
}
