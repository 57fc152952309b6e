import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { setApiReachable } from '../../src/services/connectivity';
import { ADMINISTRATOR, buildAsset, buildPage, NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const CONTRACT = {
  key: 'sc-0412',
  contractNo: 'SC-0412',
  lastUploadedAt: '2026-11-03T12:00:00Z',
  assets: [buildAsset()],
  documents: [],
};

async function renderInvoice(pageCount = 2) {
  const params = { asset: buildAsset() };
  const { server, adapters } = await renderApp({
    user: ADMINISTRATOR,
    screenName: 'DocumentUpload',
    params,
  });
  adapters.images.pickImages.mockResolvedValue(
    Array.from({ length: pageCount }, (_, index) => `file:///page-${index}.jpg`),
  );
  await pressControl('radio', 'Invoice');
  await pressControl('button', 'Add from gallery');
  return server;
}

function failSecondUpload(server, status = 500, code = 'internal_error') {
  const storeUpload = server.routes['POST /media'];
  server.routes['POST /media'] = (request) =>
    listRequests(server, 'POST /media').length === 2
      ? createErrorResponse(status, code)
      : storeUpload(request);
}

function listUploadIds(server) {
  return listRequests(server, 'POST /media').map(({ body }) => body.id);
}

function renderContracts(user, contract = CONTRACT) {
  const routes = { 'GET /contracts': ({ query }) => buildPage(query.q ? [] : [contract]) };
  return renderApp({ user, routes, screenName: 'Contracts' });
}

test('an upload needs an asset, a type and an image', async () => {
  await renderApp({ user: ADMINISTRATOR, screenName: 'DocumentUpload', params: {} });

  await pressControl('button', 'Upload');

  expect(await screen.findByText('Choose an asset.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a document type.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one image.')).toBeOnTheScreen();
});

test('the upload is disabled offline, with a notice', async () => {
  await renderInvoice();

  await act(async () => setApiReachable(false));

  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to send.')).toBeOnTheScreen();
});

test('a retry uploads only the failed image, under the same id', async () => {
  const server = await renderInvoice();
  failSecondUpload(server);
  await pressControl('button', 'Upload');

  await pressControl('button', 'Retry');

  await screen.findByText('2 images uploaded');
  const [, failedId, ...retriedIds] = listUploadIds(server);
  expect(retriedIds).toEqual([failedId]);
});

test('a retried page is uploaded before the page after it', async () => {
  const server = await renderInvoice(3);
  failSecondUpload(server);
  await pressControl('button', 'Upload');

  await pressControl('button', 'Retry');

  await screen.findByText('3 images uploaded');
  const [, failedId, nextId] = listUploadIds(server);
  expect(nextId).toBe(failedId);
});

test('a page that the server refuses does not block the page after it', async () => {
  failSecondUpload(await renderInvoice(3), 422, 'invalid_image');

  await pressControl('button', 'Upload');

  expect(await screen.findByText(/2 of 3 uploaded/)).toBeOnTheScreen();
});

test('the document type cannot change once an image is uploaded', async () => {
  failSecondUpload(await renderInvoice());

  await pressControl('button', 'Upload');

  await screen.findByText(/1 of 2 uploaded/);
  expect(screen.queryByRole('radio', { name: 'Contract' })).toBeNull();
});

test('the document type cannot change after an upload with an unknown result', async () => {
  const server = await renderInvoice();
  server.routes['POST /media'] = () => createErrorResponse(504, 'gateway_timeout');

  await pressControl('button', 'Upload');

  await screen.findByText('Retry');
  expect(screen.queryByRole('radio', { name: 'Contract' })).toBeNull();
});

test('continuing without a failed image closes the form', async () => {
  failSecondUpload(await renderInvoice());
  await pressControl('button', 'Upload');

  await pressControl('button', 'Continue without it');

  await screen.findByText('1 image uploaded');
  expect(screen.queryByRole('heading', { name: 'Upload document' })).toBeNull();
});

test('an attachment to a contract with one asset takes its number and asset', async () => {
  const { server } = await renderContracts(ADMINISTRATOR);

  await pressControl('button', 'Add attachment: SC-0412');
  await pressControl('button', 'Add from gallery');
  await pressControl('button', 'Upload');

  await screen.findByText('1 image uploaded');
  const [{ body }] = listRequests(server, 'POST /media');
  expect(body).toMatchObject({ ownerId: 'asset-id', docType: 'contract', contractNo: 'SC-0412' });
});

test('a department user cannot add to contracts', async () => {
  await renderContracts(NURSE);

  await screen.findByText('SC-0412');

  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('a contract search without matches says so', async () => {
  await renderContracts(NURSE);

  await fillField(/^Search/, 'SC-9');

  expect(await screen.findByText('No matching contracts')).toBeOnTheScreen();
});

test('a contract with many assets lists the rest on request', async () => {
  const assets = [1, 2, 3, 4].map((index) => buildAsset({ id: `${index}`, name: `Pump ${index}` }));
  await renderContracts(NURSE, { ...CONTRACT, assets });
  await screen.findByText('Pump 3');
  expect(screen.queryByText('Pump 4')).toBeNull();

  await pressControl('button', /^Show 4 assets/);

  expect(screen.getByText('Pump 4')).toBeOnTheScreen();
});
