import type { Schemas } from '../types/api';

export type DocType = NonNullable<Schemas['Photo']['docType']>;

export const DOC_TYPE_LABELS: Record<DocType, string> = {
  purchase_approval: 'Purchase approval',
  contract: 'Contract',
  installation_acceptance: 'Installation acceptance',
  purchase_archive: 'Purchase archive',
  invoice: 'Invoice',
  other: 'Other',
};

export const MAX_DOCUMENT_IMAGE_COUNT = 20;
