// An in-memory server for component tests. It signs in any demo account and stores uploads.
import type { Schemas } from '../../src/types/api';
import testLogins from '../test-logins.json';

export const STAND_IN_ACCESS_TOKEN = 'stand-in-access-token';

export interface ReceivedRequest {
  /** Such as "GET /tickets". */
  route: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  authorization: string | null;
}

/** Returns a `Response`, or any other value to send it as JSON with status 200. */
export type RouteHandler = (request: ReceivedRequest) => unknown;

export interface StandInServer {
  fetch: (request: Request) => Promise<Response>;
  /** Handlers by route. A test may add or replace them at any time. */
  routes: Record<string, RouteHandler>;
  requests: ReceivedRequest[];
  uploadedFiles: Map<string, unknown>;
}

export function createStandInServer(user: Schemas['Profile']): StandInServer {
  const requests: ReceivedRequest[] = [];
  const uploadedFiles = new Map<string, unknown>();

  const routes: Record<string, RouteHandler> = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /me': () => user,
    'POST /auth/logout': () => new Response(null, { status: 204 }),
    'POST /auth/login': ({ body }) =>
      testLogins.accounts.some(({ accountName }) => accountName === body.accountName)
        ? { accessToken: STAND_IN_ACCESS_TOKEN, user }
        : createErrorResponse(401, 'invalid_credentials'),
    'POST /media': ({ body: { file, ...fields } }) => {
      const url = `/media/${fields.id}`;
      uploadedFiles.set(url, file);
      return { ...fields, url, thumbnailUrl: url };
    },
  };

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const received: ReceivedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: await readBody(request),
      authorization: request.headers.get('Authorization'),
    };
    requests.push(received);
    const result = await (routes[received.route]?.(received) ??
      createErrorResponse(404, 'not_found'));
    return result instanceof Response ? result : Response.json(result);
  }

  return { fetch: handleRequest, routes, requests, uploadedFiles };
}

export function createErrorResponse(
  status: number,
  code: string,
  details: Partial<Schemas['Error']> = {},
): Response {
  return Response.json({ code, message: code, ...details }, { status });
}

async function readBody(request: Request): Promise<Record<string, unknown>> {
  const contentType = request.headers.get('Content-Type');
  if (contentType === null) return {};
  if (contentType === 'application/json') return request.json();
  return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
}
