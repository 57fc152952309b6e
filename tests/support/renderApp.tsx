import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from './adapters';
import { buildActionSummary, buildPage, NURSE } from './builders';
import { createStandInServer, STAND_IN_ACCESS_TOKEN } from '../../dev/stand-ins/apiServer';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { writeSession } from '../../src/services/storedSession';

/**
 * Renders the whole app against the stand-in server, which also answers `routes`.
 * `screenName` and `params` open a screen on top of the first one.
 */
export async function renderApp({
  user = NURSE,
  isSignedIn = true,
  routes = {},
  adapters = createTestAdapters(),
  screenName = undefined,
  params = undefined,
} = {}) {
  const server = createStandInServer(user);
  Object.assign(
    server.routes,
    { 'GET /action-summary': () => buildActionSummary(), 'GET /tickets': () => buildPage([]) },
    routes,
  );
  globalThis.fetch = server.fetch;
  if (isSignedIn) {
    await writeSession(adapters.tokenStorage, { accessToken: STAND_IN_ACCESS_TOKEN, user });
  }

  render(<App adapters={adapters} />);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screenName) await act(async () => navigationRef.navigate(screenName, params));
  return { server, adapters };
}

export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route);
}
