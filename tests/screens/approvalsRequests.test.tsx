import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { setApiReachable } from '../../src/services/connectivity';
import { buildAssetRequest } from '../support/assetBuilders';
import { buildAsset, buildPage, NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const GET_ROUTE = 'GET /scrap-requests/request-id';
const ACTION_ROUTE = 'POST /scrap-requests/request-id/actions';
const STATUS_BY_ACTION = { approve: 'approved', reject: 'rejected', withdraw: 'withdrawn' };
const APPROVER_FIELDS = { availableActions: ['approve', 'reject'] };

async function renderDetail(overrides = {}) {
  const request = buildAssetRequest(overrides);
  const routes = {
    [GET_ROUTE]: () => request,
    [ACTION_ROUTE]: ({ body }) =>
      Object.assign(request, { status: STATUS_BY_ACTION[body.type], availableActions: [] }),
  };
  const params = { requestId: 'request-id' };
  return (await renderApp({ routes, screenName: 'ScrapRequestDetail', params })).server;
}

async function renderForm(screenName, routes = {}) {
  return (await renderApp({ routes, screenName, params: { asset: buildAsset() } })).server;
}

async function submitScrapRequestWithFailingPhoto() {
  const server = await renderForm('ScrapRequestForm', {
    [GET_ROUTE]: () => buildAssetRequest(),
    'POST /scrap-requests': () => buildAssetRequest(),
    'POST /media': () => createErrorResponse(500, 'internal_error'),
  });
  await fillField('Reason', 'The housing has split.');
  await pressControl('button', 'Add from gallery');
  await pressControl('button', 'Send for approval');
  await screen.findByText(/Your request was sent/);
  return server;
}

describe('request forms', () => {
  test('a transfer needs a department and a reason', async () => {
    await renderForm('TransferRequestForm');

    await pressControl('button', 'Send for approval');

    expect(await screen.findByText('Choose a department.')).toBeOnTheScreen();
    expect(screen.getByText('Give the approver a reason.')).toBeOnTheScreen();
  });

  test('the asset’s own department is not a transfer target', async () => {
    const departments = [
      { id: NURSE.departmentId, name: 'Cardiology' },
      { id: 'icu-id', name: 'ICU' },
    ];
    await renderForm('TransferRequestForm', { 'GET /departments': () => buildPage(departments) });

    await pressControl('button', 'Transfer to: Choose');

    await screen.findByRole('radio', { name: 'ICU' });
    expect(screen.queryByRole('radio', { name: 'Cardiology' })).toBeNull();
  });

  test('a refused request says why and keeps its reason', async () => {
    await renderForm('ScrapRequestForm', {
      'POST /scrap-requests': () => createErrorResponse(409, 'pending_request_exists'),
    });
    await fillField('Reason', 'The housing has split.');

    await pressControl('button', 'Send for approval');

    expect(await screen.findByText(/already has a request waiting/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The housing has split.');
  });

  test('retrying a failed photo does not send the scrap request again', async () => {
    const server = await submitScrapRequestWithFailingPhoto();
    server.routes['POST /media'] = () => ({});

    await pressControl('button', 'Retry');

    await screen.findByRole('button', { name: 'Withdraw request' });
    expect(listRequests(server, 'POST /scrap-requests')).toHaveLength(1);
  });

  test('continuing without a failed photo opens the scrap request', async () => {
    await submitScrapRequestWithFailingPhoto();

    await pressControl('button', 'Continue without it');

    expect(await screen.findByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  });
});

describe('request detail', () => {
  test('a scrap approval is sent only after confirmation', async () => {
    const server = await renderDetail(APPROVER_FIELDS);

    await pressControl('button', 'Approve');
    expect(listRequests(server, ACTION_ROUTE)).toEqual([]);
    await pressControl('button', 'Scrap asset');

    expect(await screen.findByText('Scrap request approved')).toBeOnTheScreen();
  });

  test('a rejection needs a comment', async () => {
    const server = await renderDetail(APPROVER_FIELDS);

    await pressControl('button', 'Reject');

    expect(await screen.findByText(/Tell Grace Okafor why/)).toBeOnTheScreen();
    expect(listRequests(server, ACTION_ROUTE)).toEqual([]);
  });

  test('retrying a failed rejection repeats the rejection', async () => {
    const server = await renderDetail(APPROVER_FIELDS);
    server.routes[ACTION_ROUTE] = jest
      .fn(server.routes[ACTION_ROUTE])
      .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
    await fillField(/^Comment/, 'A new housing is cheaper.');
    await pressControl('button', 'Reject');

    await pressControl('button', 'Retry');

    await screen.findByText('Scrap request rejected');
    const [firstAttempt, secondAttempt] = listRequests(server, ACTION_ROUTE);
    expect(secondAttempt.body).toEqual(firstAttempt.body);
  });

  test('the scrap confirmation offers no retry of a failed rejection', async () => {
    const server = await renderDetail(APPROVER_FIELDS);
    server.routes[ACTION_ROUTE] = () => createErrorResponse(500, 'internal_error');
    await fillField(/^Comment/, 'A new housing is cheaper.');
    await pressControl('button', 'Reject');
    await screen.findByText('Retry');

    await pressControl('button', 'Approve');

    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('the second of two approvers learns that the request is decided', async () => {
    const server = await renderDetail(APPROVER_FIELDS);
    await pressControl('button', 'Approve');
    server.routes[ACTION_ROUTE] = () => createErrorResponse(409, 'invalid_transition');
    server.routes[GET_ROUTE] = () =>
      buildAssetRequest({ status: 'rejected', approverName: 'Mei Chen', availableActions: [] });

    await pressControl('button', 'Scrap asset');

    expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
    expect(await screen.findByText('Rejected by Mei Chen')).toBeOnTheScreen();
  });

  test('a blocked approval is disabled and says why', async () => {
    await renderDetail({ availableActions: ['reject'], approvalBlockReason: 'asset_under_repair' });

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByText(/This asset is under repair/)).toBeOnTheScreen();
  });

  test('the requester withdraws a request', async () => {
    await renderDetail();

    await pressControl('button', 'Withdraw request');
    await pressControl('button', 'Withdraw');

    expect(await screen.findByText('Scrap request withdrawn')).toBeOnTheScreen();
  });

  test('the requester sees who can decide', async () => {
    const approver = { id: 'id', name: 'Hanna Lindqvist', departmentName: 'Cardiology' };
    await renderDetail({ approvers: [approver] });

    expect(await screen.findByText('Hanna Lindqvist')).toBeOnTheScreen();
  });

  test('a request that nobody can decide names the missing role', async () => {
    await renderDetail({ approvers: [] });

    expect(await screen.findByText(/needs the “Approver” role/)).toBeOnTheScreen();
  });

  test('a department that no longer owns the asset gets no link to it', async () => {
    await renderDetail({ status: 'rejected', availableActions: [], asset: null });

    await screen.findByText('The housing has split.');

    expect(screen.queryByRole('button', { name: 'View asset' })).toBeNull();
  });
});

test('an offline approver sees one notice and cannot decide', async () => {
  const server = await renderDetail(APPROVER_FIELDS);
  await screen.findByRole('button', { name: 'Approve' });
  server.routes['GET /health'] = () => createErrorResponse(503, 'service_unavailable');

  act(() => setApiReachable(false));

  expect(screen.getAllByText(/You’re offline/)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});
