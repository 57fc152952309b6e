import createClient from 'openapi-fetch';

import { ApiError, isRetryableError } from './apiError';
import { checkApiReachability, setApiReachable } from './connectivity';
import { getAuthorization, reportRejectedAuthorization } from './credentials';
import { fetchWithTimeout } from './fetchWithTimeout';
import { API_URL } from '../config/environment';
import type { DownloadedFile } from '../types/adapters';
import type { Schemas } from '../types/api';
import type { paths } from '../types/api.generated';

const REQUEST_TIMEOUT_MS = 15_000;
const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;
// Uploading 20 MB at 1 Mbit/s takes 168 s. The documented reverse proxy also waits 300 s.
const BULK_TRANSFER_TIMEOUT_MS = 300_000;

export const api = createApiClient(REQUEST_TIMEOUT_MS);
export const photoApi = createApiClient(PHOTO_UPLOAD_TIMEOUT_MS);
/** For imports, exports and labels, whose duration grows with the data. */
export const bulkApi = createApiClient(BULK_TRANSFER_TIMEOUT_MS);

function createApiClient(timeoutMs: number): ReturnType<typeof createClient<paths>> {
  const client = createClient<paths>({
    baseUrl: API_URL,
    fetch: (request) => fetchWithTimeout(request, timeoutMs),
  });
  client.use({
    onRequest({ request }) {
      const authorization = getAuthorization();
      if (authorization) request.headers.set('Authorization', authorization);
    },
    // Must return nothing: expo/fetch's response is not an instance of the global Response.
    onResponse({ request, response }) {
      if (response.status === 401)
        reportRejectedAuthorization(request.headers.get('Authorization'));
      if (response.status < 500) setApiReachable(true);
    },
  });
  return client;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Resolves to the body of a successful reply, and rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  try {
    const { data, error, response } = await request;
    if (!response.ok) throw createResponseError(response.status, error);
    return data as Data;
  } catch (cause) {
    const error =
      cause instanceof ApiError
        ? cause
        : new ApiError(0, { code: 'network_error', message: `Unreadable response body: ${cause}` });
    if (isRetryableError(error)) void checkApiReachability();
    throw error;
  }
}

function createResponseError(status: number, body: unknown): ApiError {
  // A reverse proxy answers with its own error page.
  const isApiErrorBody = typeof body === 'object' && body !== null && 'code' in body;
  return new ApiError(
    status,
    isApiErrorBody ? (body as Schemas['Error']) : { code: 'http_error', message: `HTTP ${status}` },
  );
}

/** The options of a multipart request. The generated types describe a binary field as a string. */
export function buildUpload<Fields extends object>(
  fields: Fields,
  file: Blob,
): { body: Fields & { file: string }; bodySerializer: () => FormData } {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) formData.append(name, String(value));
  }
  formData.append('file', file);
  return { body: { ...fields, file: '' }, bodySerializer: () => formData };
}

/** `request` is a `bulkApi` call with `parseAs: 'arrayBuffer'`. */
export async function unwrapFile(
  request: Promise<ApiResult<ArrayBuffer>>,
  name: string,
): Promise<DownloadedFile> {
  const content = await unwrapResponse(request);
  const { response } = await request;
  return { name, content, mimeType: response.headers.get('Content-Type') ?? '' };
}
