import type { Tone } from './theme';
import type { Schemas } from '../types/api';
import type { IconName } from '../types/icons';

export type AssetCategory = Schemas['AssetSummary']['assetCategory'];
export type AssetStatus = Schemas['AssetSummary']['status'];

export const ASSET_CATEGORIES: Record<AssetCategory, { label: string; icon: IconName }> = {
  infusion: { label: 'Infusion', icon: 'water-outline' },
  monitoring: { label: 'Monitoring', icon: 'pulse-outline' },
  respiratory: { label: 'Respiratory', icon: 'fitness-outline' },
  resuscitation: { label: 'Resuscitation', icon: 'flash-outline' },
  imaging: { label: 'Imaging', icon: 'scan-outline' },
  laboratory: { label: 'Laboratory', icon: 'flask-outline' },
  surgical: { label: 'Surgical', icon: 'cut-outline' },
  furniture: { label: 'Beds and furniture', icon: 'bed-outline' },
  other: { label: 'Other', icon: 'medkit-outline' },
};

export const ASSET_STATUSES: Record<AssetStatus, { label: string; tone: Tone }> = {
  in_use: { label: 'In use', tone: 'green' },
  idle: { label: 'Idle', tone: 'blue' },
  under_repair: { label: 'Under repair', tone: 'amber' },
  out_of_service: { label: 'Out of service', tone: 'red' },
  scrapped: { label: 'Scrapped', tone: 'grey' },
};

export const ASSET_FIELD_LABELS = {
  name: 'Name',
  assetNo: 'Asset number',
  barcode: 'Barcode',
  department: 'Department',
  location: 'Location',
  status: 'Status',
  assetCategory: 'Category',
  manufacturer: 'Manufacturer',
  model: 'Model',
  serialNo: 'Serial number',
  isHighRisk: 'High risk',
  purchaseDate: 'Purchase date',
  price: 'Purchase price',
  warrantyEnd: 'Warranty end',
};

export const ASSET_HISTORY_TITLES = {
  repairs: 'Repair history',
  documents: 'Documents',
  maintenance: 'Finished checklists',
  events: 'Change history',
};

export type AssetHistoryType = keyof typeof ASSET_HISTORY_TITLES;
