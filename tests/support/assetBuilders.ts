import { buildAsset, buildPage, NURSE } from './builders';
import type { Schemas } from '../../src/types/api';

/** Turns `{ report: null, scrap: 'asset_under_repair' }` into an asset's `actions`. */
export function buildAssetActions(blockReasonsByType) {
  return Object.entries(blockReasonsByType).map(([type, blockReason]) => ({
    type,
    blockReason,
  })) as Schemas['AssetAction'][];
}

export function buildAssetDetail(overrides = {}): Schemas['AssetDetail'] {
  return {
    ...buildAsset(),
    openTicket: null,
    isUnderWarranty: false,
    actions: buildAssetActions({ report: null, transfer: null, scrap: null, mark_idle: null }),
    pendingRequest: null,
    repairCount: 0,
    lifetimeRepairCost: '0.00',
    lastRepairAt: null,
    repairs: buildPage([]),
    documentCount: 0,
    documents: buildPage([]),
    events: buildPage([]),
    nextMaintenanceDate: null,
    openMaintenanceTasks: [],
    maintenanceRecords: buildPage([]),
    ...overrides,
  };
}

export function buildAssetRequest(overrides = {}): Schemas['AssetRequest'] {
  return {
    id: 'request-id',
    type: 'scrap',
    status: 'pending',
    assetId: 'asset-id',
    assetName: 'Infusion pump',
    assetNo: 'EQ-00872',
    assetCategory: 'infusion',
    fromDeptId: NURSE.departmentId,
    fromDeptName: NURSE.departmentName,
    toDeptId: null,
    toDeptName: null,
    requesterId: NURSE.id,
    requesterName: NURSE.name,
    reason: 'The housing has split.',
    at: '2026-11-03T09:00:00Z',
    approverId: null,
    approverName: null,
    decidedAt: null,
    decisionNote: null,
    asset: buildAssetDetail(),
    photos: [],
    approvers: [],
    approvalBlockReason: null,
    availableActions: ['withdraw'],
    ...overrides,
  };
}
