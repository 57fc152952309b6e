interface Credentials {
  accessToken: string;
  /** Called when the server answers 401 to `accessToken`. */
  onRejected: () => void;
}

let credentials: Credentials | null = null;
let isReplacingToken = false;

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

export function formatAuthorization(accessToken: string): string {
  return `Bearer ${accessToken}`;
}

/** The Authorization header of the current session. */
export function getAuthorization(): string | null {
  return credentials && formatAuthorization(credentials.accessToken);
}

/** Ignores a late 401 for an earlier token, which must not end the current session. */
export function reportRejectedAuthorization(authorization: string | null): void {
  if (!isReplacingToken && authorization === getAuthorization()) credentials?.onRejected();
}

/** Ignores 401s while `replaceToken` runs: the old token is revoked before the new one arrives. */
export async function runTokenReplacement(replaceToken: () => Promise<void>): Promise<void> {
  isReplacingToken = true;
  try {
    await replaceToken();
  } finally {
    isReplacingToken = false;
  }
}
