import type { Schemas } from '../../src/types/api';

export const NURSE: Schemas['Profile'] = {
  id: 'nurse-id',
  accountName: 'g.okafor',
  name: 'Grace Okafor',
  departmentId: 'cardiology-id',
  departmentName: 'Cardiology',
  isEquipmentStaff: false,
  roles: ['dept_user'],
  active: true,
  email: null,
  extension: '4417',
  settings: {
    hospitalName: 'Test Hospital',
    approvalCostLimit: '5000.00',
    currency: 'USD',
    timeZone: 'UTC',
    urgentAcceptTimeoutMinutes: 30,
  },
};

export const ENGINEER: Schemas['Profile'] = {
  ...NURSE,
  id: 'engineer-id',
  accountName: 'd.reyes',
  name: 'Daniel Reyes',
  departmentId: 'equipment-id',
  departmentName: 'Equipment Department',
  isEquipmentStaff: true,
  roles: ['engineer'],
};

export const ADMINISTRATOR: Schemas['Profile'] = {
  ...ENGINEER,
  id: 'administrator-id',
  accountName: 'm.chen',
  name: 'Mei Chen',
  roles: ['admin', 'approver'],
};

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildActionSummary(overrides = {}): Schemas['ActionSummary'] {
  return {
    messageCount: 0,
    pendingCount: 0,
    approvalCounts: { repair: 0, transfer: 0, scrap: 0 },
    maintenanceCounts: { overdue: 0, today: 0 },
    assetRequestCount: 0,
    assetRequests: [],
    ticketActionItems: [],
    departmentAssetCount: 42,
    setupProgress: null,
    ...overrides,
  };
}

export function buildAsset(overrides = {}): Schemas['AssetSummary'] {
  return {
    id: 'asset-id',
    assetNo: 'EQ-00872',
    barcode: '690123',
    name: 'Infusion pump',
    model: 'VP-700',
    serialNo: null,
    manufacturer: null,
    assetCategory: 'infusion',
    departmentId: NURSE.departmentId,
    departmentName: NURSE.departmentName,
    location: 'Room 12',
    status: 'in_use',
    purchaseDate: '2022-03-14',
    price: '3900.00',
    warrantyEnd: null,
    isHighRisk: false,
    openTicketId: null,
    version: 1,
    ...overrides,
  };
}
