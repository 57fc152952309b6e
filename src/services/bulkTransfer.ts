import { fetchWithTimeout } from './fetchWithTimeout';

// Uploading 20 MB at 1 Mbit/s takes 168 s. The documented reverse proxy also waits 300 s.
const BULK_TRANSFER_TIMEOUT_MS = 300_000;

/** The `fetch` option of a request whose duration grows with the size of the inventory. */
export function fetchBulkTransfer(request: Request): Promise<Response> {
  return fetchWithTimeout(request, BULK_TRANSFER_TIMEOUT_MS);
}
