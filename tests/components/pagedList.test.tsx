import { screen } from '@testing-library/react-native';

import { ADMINISTRATOR, buildAsset, buildPage } from '../support/builders';
import { fillField } from '../support/controls';
import { renderApp } from '../support/renderApp';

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
