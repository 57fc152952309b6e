import type { Schemas } from '../../src/types/api';

const SHARED_FIELDS = {
  assetId: 'asset-id',
  assetNo: 'EQ-00610',
  assetName: 'Patient monitor',
  assetModel: 'PM-12',
  assetCategory: 'monitoring' as const,
  isHighRisk: false,
  departmentName: 'ICU',
  location: 'Bed 7',
  intervalDays: 180,
  nextDue: '2026-12-10',
  checklist: ['Alarms sound', 'Battery lasts 60 min.'],
  assigneeId: null,
  assigneeName: null,
  isOverdue: false,
};

export function buildPlan(overrides = {}): Schemas['PmPlan'] {
  return {
    ...SHARED_FIELDS,
    id: 'plan-id',
    version: 1,
    active: true,
    openTaskId: 'task-id',
    ...overrides,
  };
}

export function buildTask(overrides = {}): Schemas['PmTask'] {
  return {
    ...SHARED_FIELDS,
    id: 'task-id',
    planId: 'plan-id',
    status: 'due',
    dueDate: '2026-12-10',
    daysUntilDue: 0,
    canClose: true,
    results: null,
    note: null,
    doneAt: null,
    doneBy: null,
    doneByName: null,
    ticketId: null,
    ticketNumber: null,
    ...overrides,
  };
}

export function buildFinishedTask(overrides = {}) {
  return buildTask({
    status: 'done',
    canClose: false,
    results: [true, true],
    doneAt: '2026-12-10T12:00:00Z',
    doneBy: 'other-engineer-id',
    doneByName: 'Priya Nair',
    nextDue: '2027-06-08',
    ...overrides,
  });
}
