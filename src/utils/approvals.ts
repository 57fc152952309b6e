import type { Schemas } from '../types/api';

export function countApprovals({ approvalCounts }: Schemas['ActionSummary']): number {
  return approvalCounts.repair + approvalCounts.transfer + approvalCounts.scrap;
}
