interface Credentials {
  accessToken: string;
  /** Called when the server answers 401 to `accessToken`. */
  onRejected: () => void;
}

let credentials: Credentials | null = null;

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
  if (authorization === getAuthorization()) credentials?.onRejected();
}
