// The server keeps no file between jobs, so each dry run and the import upload it again. A draft
// holds the file, its options and the latest job, so that the wizard resumes after it is left.
import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, buildUpload, bulkApi, unwrapResponse } from '../../services/apiClient';
import { deleteDraft, readDraft, writeDraft } from '../../services/drafts';
import type { PickedFile } from '../../types/adapters';
import type { Schemas } from '../../types/api';
import { useAdapters } from '../useAdapters';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useIsOnline } from '../useIsOnline';
import { useScreenQuery } from '../useScreenQuery';
import { useCurrentUser } from '../useSession';

const POLL_INTERVAL_MS = 700;
const DRAFT_KEY = 'asset-import';
const DRAFT_QUERY_KEY = ['asset-import-draft'];
const UPLOAD_MUTATION_KEY = ['asset-import-upload'];

export type ImportJob = Schemas['AssetImport'];
export type ImportField = ImportJob['missingFields'][number];
/** Fields by column name. Null ignores the column. */
export type ColumnMapping = Record<string, ImportField | null>;

export interface ImportOptions extends Omit<
  Schemas['AssetImportCreate'],
  'id' | 'file' | 'columnMapping'
> {
  columnMapping?: ColumnMapping;
}

export interface ImportRequest {
  file: PickedFile;
  options: ImportOptions;
}

export interface ImportDraft extends ImportRequest {
  jobId: string;
}

export function isJobFinished({ status }: ImportJob): boolean {
  return status === 'succeeded' || status === 'failed';
}

/** Undefined while the draft is being read, and null if there is none. */
export function useImportDraft(): ImportDraft | null | undefined {
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: DRAFT_QUERY_KEY,
    queryFn: () => readDraft<ImportDraft>(userId, DRAFT_KEY),
    meta: { persistence: 'never', ignoresLiveUpdates: true },
  }).data;
}

export function useDiscardImportDraft(): () => void {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isReadOnly: true },
    mutationFn: () => deleteDraft(userId, DRAFT_KEY),
    onSuccess: () => queryClient.setQueryData(DRAFT_QUERY_KEY, null),
  }).mutate;
}

/** Uploads the file, and makes the queued job the draft's job. */
export function useStartImportJob(): UseMutationResult<ImportJob, Error, ImportRequest> {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const { files } = useAdapters();
  return useIdempotentMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async sendRequest({ file, options }, id) {
      const fields = { ...options, id, columnMapping: JSON.stringify(options.columnMapping ?? {}) };
      const upload = buildUpload(fields, await files.openFile(file.uri));
      return unwrapResponse(bulkApi.POST('/asset-imports', upload));
    },
    async onSuccess(job, request) {
      const draft: ImportDraft = { ...request, jobId: job.id };
      await writeDraft(userId, DRAFT_KEY, draft);
      queryClient.setQueryData(['asset-import', job.id], job);
      queryClient.setQueryData(DRAFT_QUERY_KEY, draft);
    },
  });
}

/** Also true for an upload that began before the screen was left and opened again. */
export function useIsImportUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Polls the job until it has finished. */
export function useImportJob(jobId: string): UseQueryResult<ImportJob> {
  const isOnline = useIsOnline();
  return useScreenQuery({
    queryKey: ['asset-import', jobId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/asset-imports/{import_id}', { params: { path: { import_id: jobId } } }),
      ),
    refetchInterval: ({ state }) =>
      isOnline && state.data && !isJobFinished(state.data) ? POLL_INTERVAL_MS : false,
    meta: { persistence: 'never', ignoresLiveUpdates: true },
  });
}

/** For the result of an import: marks every query stale, and discards the draft on unmount. */
export function useImportCompletion(): void {
  const queryClient = useQueryClient();
  const discardDraft = useDiscardImportDraft();
  useEffect(() => {
    // The job commits after its upload has settled, so that mutation invalidated too early.
    void queryClient.invalidateQueries();
    return () => discardDraft();
  }, [queryClient, discardDraft]);
}
