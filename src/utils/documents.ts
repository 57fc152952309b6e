import { listOptions } from './options';
import { DOC_TYPE_LABELS } from '../constants/documents';
import type { Schemas } from '../types/api';

export interface DocumentGroup {
  label: string;
  documents: Schemas['Photo'][];
}

export function groupDocumentsByType(documents: Schemas['Photo'][]): DocumentGroup[] {
  return listOptions(DOC_TYPE_LABELS)
    .map(({ value, label }) => ({
      label,
      documents: documents.filter(({ docType }) => docType === value),
    }))
    .filter((group) => group.documents.length > 0);
}
