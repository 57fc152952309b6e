// A report draft is stored under its asset's id, so it is never restored for another asset.
import { deleteDraft, listDrafts, readDraft, writeDraft } from './drafts';
import type { Schemas } from '../types/api';
import type { AssetReference } from '../types/assets';
import type { LocalPhoto } from '../types/photos';

const REPORT_KEY_PREFIX = 'report:';
const EXTENSION_KEY = 'contact-extension';

export interface ReportDraft {
  asset: AssetReference;
  description: string;
  urgency: Schemas['Ticket']['urgency'];
  photos: LocalPhoto[];
  contactExtension: string;
}

export function getReportDraftKey(assetId: string): string {
  return `${REPORT_KEY_PREFIX}${assetId}`;
}

export function hasReportContent(draft: { description?: string; photos?: unknown[] }): boolean {
  return Boolean(draft.description?.trim() || draft.photos?.length);
}

export async function listReportDrafts(userId: string): Promise<ReportDraft[]> {
  const drafts = await listDrafts<ReportDraft>(userId, REPORT_KEY_PREFIX);
  return drafts.filter(hasReportContent);
}

/** Leaves both drafts where they are if `targetAsset` has one of its own. */
export async function moveReportDraft(
  userId: string,
  sourceAssetId: string,
  targetAsset: AssetReference,
): Promise<void> {
  const draft = await readDraft<ReportDraft>(userId, getReportDraftKey(sourceAssetId));
  const targetDraft = await readDraft<ReportDraft>(userId, getReportDraftKey(targetAsset.id));
  if (!draft || hasReportContent(targetDraft ?? {})) return;
  await writeDraft(userId, getReportDraftKey(targetAsset.id), { ...draft, asset: targetAsset });
  await deleteDraft(userId, getReportDraftKey(sourceAssetId));
}

export function readLastExtension(userId: string): Promise<string | null> {
  return readDraft<string>(userId, EXTENSION_KEY);
}

export function writeLastExtension(userId: string, extension: string): Promise<void> {
  return writeDraft(userId, EXTENSION_KEY, extension);
}
