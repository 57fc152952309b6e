import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { ADMINISTRATOR, buildAsset, buildPage } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

// A press is lost if its control is remounted between touch down and touch up.
async function renderHeaderButton(listAssets) {
  const routes = { 'GET /assets': listAssets };
  await renderApp({ user: ADMINISTRATOR, routes, screenName: 'Assets' });
  return screen.getByRole('button', { name: 'All departments' });
}

test('the header stays mounted when the first page arrives', async () => {
  let sendPage;
  const page = new Promise((resolve) => (sendPage = resolve));
  const headerButton = await renderHeaderButton(() => page);

  sendPage(buildPage([buildAsset()]));
  await screen.findByText('Infusion pump');

  expect(headerButton).toBeOnTheScreen();
});

test('the header stays mounted when a search empties the list', async () => {
  const headerButton = await renderHeaderButton(({ query }) =>
    buildPage(query.q ? [] : [buildAsset()]),
  );
  await screen.findByText('Infusion pump');

  await fillField(/^Search/, 'Lithotripter');
  await screen.findByText('No matching assets');

  expect(headerButton).toBeOnTheScreen();
});

describe('a next page that failed to load', () => {
  function reachListEnd() {
    return act(async () => void fireEvent(screen.getByText('Infusion pump'), 'endReached'));
  }

  async function renderFailedPage() {
    const routes = {
      'GET /assets': ({ query }) =>
        query.cursor
          ? createErrorResponse(429, 'rate_limited')
          : buildPage([buildAsset()], 'next-cursor'),
    };
    const { server } = await renderApp({ routes, screenName: 'Assets' });
    await screen.findByText('Infusion pump');
    await reachListEnd();
    await screen.findByText(/Couldn’t refresh/);
    return server;
  }

  test('is not requested again automatically', async () => {
    const server = await renderFailedPage();

    await reachListEnd();

    expect(listRequests(server, 'GET /assets').filter(({ query }) => query.cursor)).toHaveLength(1);
  });

  test('is loaded by the Load more button', async () => {
    const server = await renderFailedPage();
    server.routes['GET /assets'] = () =>
      buildPage([buildAsset({ id: 'ventilator-id', name: 'Ventilator' })]);

    await pressControl('button', 'Load more');

    expect(await screen.findByText('Ventilator')).toBeOnTheScreen();
  });
});
