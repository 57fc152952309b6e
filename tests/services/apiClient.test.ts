import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { api, unwrapResponse } from '../../src/services/apiClient';
import { setCredentials } from '../../src/services/credentials';

const fetchProfile = () => unwrapResponse(api.GET('/me'));
const waitForHealthCheck = () => jest.advanceTimersByTimeAsync(0);

function answerProfileRequests(handleRequest) {
  globalThis.fetch = async (request, options) =>
    request.url.endsWith('/health') ? Response.json({}) : handleRequest(options);
}

afterEach(async () => {
  await waitForHealthCheck();
  jest.restoreAllMocks();
});

test('a request without a reply for 15 seconds fails with a timeout', async () => {
  const controller = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  answerProfileRequests(({ signal }) => {
    controller.abort();
    signal.throwIfAborted();
  });

  await expect(fetchProfile()).rejects.toMatchObject({ body: { code: 'timeout' } });
  expect(createTimeout).toHaveBeenNthCalledWith(1, 15_000);
});

test('a proxy’s error page becomes an error with its status', async () => {
  answerProfileRequests(() => new Response('<html>Bad Gateway</html>', { status: 502 }));

  await expect(fetchProfile()).rejects.toMatchObject({ status: 502, body: { code: 'http_error' } });
});

test('one lost response leaves the app online', async () => {
  answerProfileRequests(() => Promise.reject(new TypeError('Network request failed')));

  await fetchProfile().catch(waitForHealthCheck);

  expect(onlineManager.isOnline()).toBe(true);
});

test('an unreachable API puts the app offline', async () => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await fetchProfile().catch(() => undefined);

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  const onRejected = jest.fn();
  setCredentials({ accessToken: 'old-token', onRejected });
  answerProfileRequests(() => {
    setCredentials({ accessToken: 'new-token', onRejected });
    return createErrorResponse(401, 'invalid_token');
  });

  await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });
  expect(onRejected).not.toHaveBeenCalled();
});
