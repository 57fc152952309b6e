import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { ADMINISTRATOR, buildAsset } from '../support/builders';
import { pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const LABELS_ROUTE = 'GET /assets/labels';
const SEARCH_PARAMS = { filter: { q: 'pump', status: 'idle' }, description: 'Idle pumps' };
const PDF_FILE = expect.objectContaining({ name: 'asset-labels.pdf', mimeType: 'application/pdf' });

function createPdfResponse() {
  return new Response('%PDF-', { headers: { 'Content-Type': 'application/pdf' } });
}

function renderLabels(params, handler = createPdfResponse) {
  return renderApp({
    user: ADMINISTRATOR,
    screenName: 'Labels',
    params,
    routes: { [LABELS_ROUTE]: handler },
  });
}

test('one asset’s label prints on the chosen paper and position', async () => {
  const { server, adapters } = await renderLabels({ asset: buildAsset() });

  await pressControl('radio', 'A4');
  await pressControl('radio', 'Label 5');
  await pressControl('button', 'Print');

  await waitFor(() => expect(adapters.files.printPdf).toHaveBeenCalledWith(PDF_FILE));
  expect(listRequests(server, LABELS_ROUTE)[0].query).toEqual({
    assetId: 'asset-id',
    paperSize: 'a4',
    startPosition: '5',
  });
});

test('the labels of a search are shared', async () => {
  const { server, adapters } = await renderLabels(SEARCH_PARAMS);

  await pressControl('button', 'Share');

  await waitFor(() => expect(adapters.files.shareFile).toHaveBeenCalledWith(PDF_FILE));
  expect(listRequests(server, LABELS_ROUTE)[0].query).toMatchObject(SEARCH_PARAMS.filter);
});

test('changing the paper resets the start position', async () => {
  await renderLabels(SEARCH_PARAMS);
  await pressControl('radio', 'Label 30');

  await pressControl('radio', 'A4');

  expect(screen.getByLabelText('Label 1')).toBeChecked();
});

test.each([
  [413, 'too_many_labels', /more than 1,000 labels/],
  [404, 'asset_not_found', /no assets to label/],
])('the reply %d %s is explained', async (status, code, expectedMessage) => {
  await renderLabels(SEARCH_PARAMS, () => createErrorResponse(status, code));

  await pressControl('button', 'Print');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
