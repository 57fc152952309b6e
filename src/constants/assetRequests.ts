import type { Tone } from './theme';
import type { Schemas } from '../types/api';

export type ApprovalType = Schemas['Approval']['type'];
export type AssetRequestStatus = Schemas['AssetRequest']['status'];

export const APPROVAL_TYPES: Record<ApprovalType, { label: string; tone: Tone }> = {
  repair: { label: 'Repair', tone: 'blue' },
  transfer: { label: 'Transfer', tone: 'teal' },
  scrap: { label: 'Scrap', tone: 'red' },
};

export const ASSET_REQUEST_TYPES = {
  transfer: {
    title: 'Transfer request',
    icon: 'swap-horizontal-outline',
    detailRoute: 'TransferRequestDetail',
  },
  scrap: { title: 'Scrap request', icon: 'trash-outline', detailRoute: 'ScrapRequestDetail' },
} as const;

export const ASSET_REQUEST_STATUSES: Record<AssetRequestStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Waiting', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  withdrawn: { label: 'Withdrawn', tone: 'grey' },
};
