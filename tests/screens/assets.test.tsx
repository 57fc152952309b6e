import { fireEvent, screen } from '@testing-library/react-native';

import { ADMINISTRATOR, buildAsset, buildPage } from '../support/builders';
import { renderApp } from '../support/renderApp';

test('choosing a department lists its assets', async () => {
  const routes = {
    'GET /departments': () => buildPage([{ id: 'icu-id', name: 'ICU' }]),
    'GET /assets': ({ query }) =>
      buildPage(query.departmentId === 'icu-id' ? [buildAsset({ name: 'Ventilator' })] : []),
  };
  await renderApp({ user: ADMINISTRATOR, routes, screenName: 'Assets' });

  fireEvent.press(await screen.findByRole('button', { name: 'All departments' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'ICU' }));

  expect(await screen.findByText('Ventilator')).toBeOnTheScreen();
});
