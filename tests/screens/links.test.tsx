import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '../../src/navigation/NavigationRoot';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

async function expectCurrentRoute(expectedRoute) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

async function tapNotification(adapters, url) {
  const [[reportTap]] = adapters.notifications.addTapListener.mock.calls;
  await act(async () => reportTap(url));
}

test.each([
  ['wardfix://tickets/abc', { name: 'TicketDetail', params: { ticketId: 'abc' } }],
  [
    'wardfix://transfer-requests/abc',
    { name: 'TransferRequestDetail', params: { requestId: 'abc' } },
  ],
  ['wardfix://scrap-requests/abc', { name: 'ScrapRequestDetail', params: { requestId: 'abc' } }],
  ['wardfix://maintenance', { name: 'Maintenance' }],
  ['wardfix://unknown/abc', { name: 'Messages' }],
])('%s leads to %j', async (url, expectedRoute) => {
  const { adapters } = await renderApp();

  await tapNotification(adapters, url);

  await expectCurrentRoute(expectedRoute);
});

test('an open sheet does not cover the screen that a notification opens', async () => {
  const { adapters } = await renderApp({ screenName: 'Tabs', params: { screen: 'Me' } });
  await pressControl('button', 'Sign out');

  await tapNotification(adapters, 'wardfix://tickets/abc');

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});

test('a link that launched the app opens after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('wardfix://tickets/abc');
  await renderApp({ isSignedIn: false });

  fireEvent.changeText(screen.getByLabelText('Account name'), 'g.okafor');
  fireEvent.changeText(screen.getByLabelText('Password'), 'any-password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await expectCurrentRoute({ name: 'TicketDetail', params: { ticketId: 'abc' } });
});
