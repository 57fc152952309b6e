import { act, screen } from '@testing-library/react-native';

import { buildAsset, ENGINEER, NURSE } from './builders';
import { getLastSocket } from './fakeSocket';
import { listRequests, renderApp } from './renderApp';
import type { Schemas } from '../../src/types/api';

export const DETAIL_ROUTE = 'GET /tickets/ticket-id';
export const ACTIONS_ROUTE = 'POST /tickets/ticket-id/actions';
export const CONFLICT_MESSAGE = 'Ticket was updated by someone else.';

export const RECORD = {
  faultCategory: 'mechanical',
  workDone: 'Replaced the latch.',
  laborHours: '1.50',
  repairOutcome: 'fixed',
  parts: [{ id: 'part-id', name: 'Door latch', qty: 2, unitCost: '86.00' }],
  totalCost: '172.00',
};

/** By default, a ticket in repair as its assignee sees it. */
export function buildTicket(overrides = {}): Schemas['Ticket'] {
  const asset = buildAsset();
  return {
    id: 'ticket-id',
    ticketNumber: 1042,
    version: 4,
    status: 'in_repair',
    urgency: 'normal',
    description: 'Door latch does not close.',
    asset,
    assetId: asset.id,
    assetName: asset.name,
    assetNo: asset.assetNo,
    assetCategory: asset.assetCategory,
    assetLocation: asset.location,
    departmentId: NURSE.departmentId,
    departmentName: NURSE.departmentName,
    reporterId: NURSE.id,
    reporterName: NURSE.name,
    contactExtension: '4417',
    assigneeId: ENGINEER.id,
    assigneeName: ENGINEER.name,
    holdReason: null,
    returnType: null,
    returnReason: null,
    faultCategory: null,
    workDone: null,
    laborHours: null,
    repairOutcome: null,
    totalCost: '0.00',
    approvalCostLimit: '5000.00',
    createdAt: '2026-03-02T09:12:00Z',
    statusChangedAt: '2026-03-02T09:38:00Z',
    workStartedAt: '2026-03-02T09:38:00Z',
    closedAt: null,
    isOverdue: false,
    isSignoffNoteRequired: false,
    isAssetVisible: true,
    isUnderWarranty: false,
    availableActions: ['transfer', 'save_draft', 'record', 'submit', 'hold'],
    requiredAction: null,
    missingRole: null,
    recentRepairCount: 1,
    awaitedUsers: [],
    events: [],
    parts: [],
    photos: [],
    earlierRepairs: [],
    partSuggestions: [],
    ...overrides,
  };
}

export function buildTicketEvent(overrides = {}): Schemas['TicketEvent'] {
  return {
    id: 'event-id',
    ticketId: 'ticket-id',
    type: 'created',
    actorId: NURSE.id,
    actorName: NURSE.name,
    assigneeId: null,
    assigneeName: null,
    note: null,
    repair: null,
    pmTaskId: null,
    at: '2026-03-02T09:12:00Z',
    ...overrides,
  };
}

export async function renderTicketDetail(ticket, { user = ENGINEER, routes = {} } = {}) {
  const app = await renderApp({
    user,
    routes: { [DETAIL_ROUTE]: () => ticket, [ACTIONS_ROUTE]: () => ticket, ...routes },
    screenName: 'TicketDetail',
    params: { ticketId: ticket.id },
  });
  await screen.findByText('Timeline');
  return app;
}

export function listActions(server) {
  return listRequests(server, ACTIONS_ROUTE).map(({ body }) => body);
}

export async function emitTicketChange() {
  await act(async () => getLastSocket().emit('ticket_changed', { ticketId: 'ticket-id' }));
}
