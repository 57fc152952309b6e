import { formatDate } from './dates';
import { joinDetails } from './text';
import {
  ASSET_CATEGORIES,
  ASSET_FIELD_LABELS,
  ASSET_STATUSES,
  type AssetCategory,
  type AssetStatus,
} from '../constants/assets';
import { DOC_TYPE_LABELS, type DocType } from '../constants/documents';
import type { Schemas } from '../types/api';

type AmountFormatter = (amount: string) => string;

/** One line for each changed field, such as "Location: Bay 1 → Bay 2", or one for a document. */
export function describeAssetChanges(
  { type, changes }: Pick<Schemas['AssetEvent'], 'type' | 'changes'>,
  formatAmount: AmountFormatter,
): string[] {
  if (type === 'document_added' || type === 'document_removed') {
    const values = changes.map(({ field, oldValue, newValue }) =>
      formatFieldValue(field, newValue ?? oldValue, formatAmount),
    );
    return [joinDetails(...values)];
  }
  return changes.map(({ field, oldValue, newValue }) => {
    const label = ASSET_FIELD_LABELS[field as keyof typeof ASSET_FIELD_LABELS];
    const values = [oldValue, newValue].map((value) =>
      formatFieldValue(field, value, formatAmount),
    );
    const transition = values.join(' → ');
    return type === 'status_changed' ? transition : `${label}: ${transition}`;
  });
}

function formatFieldValue(
  field: string,
  value: string | null,
  formatAmount: AmountFormatter,
): string {
  if (value === null) return 'none';
  switch (field) {
    case 'status':
      return ASSET_STATUSES[value as AssetStatus].label;
    case 'assetCategory':
      return ASSET_CATEGORIES[value as AssetCategory].label;
    case 'docType':
      return DOC_TYPE_LABELS[value as DocType];
    case 'purchaseDate':
    case 'warrantyEnd':
      return formatDate(value);
    case 'price':
      return formatAmount(value);
    case 'isHighRisk':
      return value === 'True' ? 'Yes' : 'No';
    default:
      return value;
  }
}
