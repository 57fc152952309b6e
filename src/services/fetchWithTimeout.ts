import { ApiError } from './apiError';

/** Rejects with the code `timeout` or `network_error` when no reply arrives. */
export async function fetchWithTimeout(request: Request, timeoutMs: number): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetch(request, { signal });
  } catch (error) {
    // expo/fetch rejects with the same error class for an abort and for a network failure.
    const code = signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError(0, { code, message: `${request.method} ${request.url} failed: ${error}` });
  }
}
