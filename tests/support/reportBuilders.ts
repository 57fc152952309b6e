import { buildAsset, NURSE } from './builders';
import type { Schemas } from '../../src/types/api';

export function buildReportedTicket(overrides = {}): Schemas['TicketSummary'] {
  const asset = buildAsset();
  return {
    id: 'ticket-id',
    ticketNumber: 1031,
    version: 1,
    assetId: asset.id,
    assetNo: asset.assetNo,
    assetName: asset.name,
    assetCategory: asset.assetCategory,
    assetLocation: asset.location,
    departmentId: asset.departmentId,
    departmentName: asset.departmentName,
    description: 'Door latch does not close.',
    urgency: 'normal',
    status: 'submitted',
    reporterId: NURSE.id,
    reporterName: NURSE.name,
    assigneeId: null,
    assigneeName: null,
    availableActions: [],
    holdReason: null,
    repairOutcome: null,
    createdAt: '2026-03-14T08:40:00Z',
    ...overrides,
  };
}

export function buildScannedAsset({
  openTicket = null,
  ...overrides
} = {}): Schemas['ScannedAsset'] {
  const openTicketId = openTicket?.id ?? null;
  return buildAsset({ matchType: 'exact', openTicket, openTicketId, ...overrides });
}
