// Converts between an asset and its form, where a missing text value is an empty string.
import { parseAmount } from './money';
import type { AssetCategory } from '../constants/assets';
import type { Schemas } from '../types/api';

export type AssetFields = Required<Omit<Schemas['AssetUpdate'], 'id' | 'version' | 'status'>>;

export interface AssetFormValues {
  name: string;
  assetNo: string;
  barcode: string;
  department: { id: string; name: string } | null;
  location: string;
  assetCategory: AssetCategory;
  manufacturer: string;
  model: string;
  serialNo: string;
  isHighRisk: boolean;
  purchaseDate: string | null;
  price: string;
  warrantyEnd: string | null;
}

export function buildAssetFormValues(asset: Partial<AssetFields>): AssetFormValues {
  return {
    name: asset.name ?? '',
    assetNo: asset.assetNo ?? '',
    barcode: asset.barcode ?? '',
    department: null,
    location: asset.location ?? '',
    assetCategory: asset.assetCategory ?? 'other',
    manufacturer: asset.manufacturer ?? '',
    model: asset.model ?? '',
    serialNo: asset.serialNo ?? '',
    isHighRisk: asset.isHighRisk ?? false,
    purchaseDate: asset.purchaseDate ?? null,
    price: asset.price ?? '',
    warrantyEnd: asset.warrantyEnd ?? null,
  };
}

export function parseAssetFields(values: AssetFormValues): AssetFields {
  return {
    name: values.name.trim(),
    assetNo: values.assetNo.trim(),
    barcode: values.barcode.trim() || null,
    location: values.location.trim() || null,
    assetCategory: values.assetCategory,
    manufacturer: values.manufacturer.trim() || null,
    model: values.model.trim() || null,
    serialNo: values.serialNo.trim() || null,
    isHighRisk: values.isHighRisk,
    purchaseDate: values.purchaseDate,
    price: parseAmount(values.price),
    warrantyEnd: values.warrantyEnd,
  };
}

/** The fields in which `changes` would overwrite a value that was saved after `original`. */
export function listConflictingFields(
  changes: Partial<AssetFields>,
  original: AssetFields,
  latest: AssetFields,
): (keyof AssetFields)[] {
  return (Object.keys(changes) as (keyof AssetFields)[]).filter(
    (name) => latest[name] !== original[name] && latest[name] !== changes[name],
  );
}
