import testLogins from '../../dev/test-logins.json';

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;

/** Each method resolves to the JSON reply, and rejects if the status is not 2xx. */
export async function createApiClient(serverUrl: string, accountName: string) {
  const headers: Record<string, string> = { 'Content-Type': 'application/json' };

  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  const session = await sendRequest('POST', '/auth/login', {
    accountName,
    password: testLogins.password,
  });
  headers.Authorization = `Bearer ${session.accessToken}`;

  return {
    user: session.user,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
  };
}
