import moment from 'moment';

import type { Schemas } from '../../src/types/api';

/** The figures of one closed ticket. */
export function buildStatistics(overrides = {}): Schemas['Statistics'] {
  const totals = { ticketCount: 1, totalCost: '1250.00' };
  return {
    ...totals,
    startDate: '2026-12-01',
    endDate: '2026-12-31',
    departmentName: null,
    laborHours: '1.50',
    medianAcceptSeconds: 2280,
    medianRepairSeconds: 23_040,
    costByMonth: [{ ...totals, month: '2026-12' }],
    costByDepartment: [{ ...totals, departmentId: 'icu-id', departmentName: 'ICU' }],
    workloadByEngineer: [
      {
        engineerId: 'engineer-id',
        engineerName: 'Daniel Reyes',
        ticketCount: 1,
        laborHours: '1.50',
      },
    ],
    faultsByCategory: [{ faultCategory: 'user_error', ticketCount: 1 }],
    costliestAssets: [
      {
        ...totals,
        assetId: 'asset-id',
        assetNo: 'EQ-00214',
        assetName: 'Ventilator',
        assetCategory: 'respiratory',
        isVisible: true,
      },
    ],
    maintenance: { taskCount: 0, onTimeCount: 0 },
    highRiskMaintenance: { taskCount: 0, onTimeCount: 0 },
    ...overrides,
  };
}

/** 120 months and 200 departments, with long names and large amounts. */
export function buildLargeStatistics() {
  return buildStatistics({
    ticketCount: 1_000_000,
    totalCost: '987654321.00',
    costByMonth: Array.from({ length: 120 }, (_, index) => ({
      month: moment('2017-01').add(index, 'months').format('YYYY-MM'),
      ticketCount: 8000,
      totalCost: `${(index % 5) * 888_000}.00`,
    })),
    costByDepartment: Array.from({ length: 200 }, (_, index) => ({
      departmentId: `department-${index}`,
      departmentName: `Paediatric Cardiothoracic Intensive Care Unit ${index + 1}`,
      ticketCount: 5000,
      totalCost: `${(200 - index) * 100_000}.00`,
    })),
  });
}
