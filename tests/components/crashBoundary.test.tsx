import { screen } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { buildTicket, emitTicketChange } from '../support/tickets';
import { flushCacheWrites } from '../support/timers';

let consoleError;

// React logs each error that a boundary catches.
beforeEach(() => void (consoleError = jest.spyOn(console, 'error').mockImplementation()));
afterEach(() => consoleError.mockRestore());

async function renderCrashedApp() {
  const { server } = await renderApp();
  await screen.findByText('Nothing needs your action.');
  server.routes['GET /tickets'] = () => buildPage([buildTicket({ assetCategory: 'unknown' })]);
  await emitTicketChange();
  return server;
}

test('a rendering error shows a message and offers a restart', async () => {
  await renderCrashedApp();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restart Wardfix' })).toBeEnabled();
});

test('a restart does not restore the response that caused the error', async () => {
  const server = await renderCrashedApp();
  await screen.findByText('Something went wrong');
  await flushCacheWrites();
  server.routes['GET /tickets'] = () => buildPage([]);

  await pressControl('button', 'Restart Wardfix');

  expect(await screen.findByText('Nothing needs your action.')).toBeOnTheScreen();
});
