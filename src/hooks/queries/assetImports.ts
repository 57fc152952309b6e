// A draft holds the file, its options and the latest job, so the wizard resumes after it is left.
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
import { hasErrorCode } from '../../services/apiError';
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
const START_MUTATION_KEY = ['asset-import-start'];

export type ImportJob = Schemas['AssetImport'];
export type ImportField = ImportJob['missingFields'][number];
/** Fields by column name. Null ignores the column. */
export type ColumnMapping = Record<string, ImportField | null>;

export interface ImportOptions extends Omit<Schemas['AssetImportRerun'], 'id' | 'columnMapping'> {
  columnMapping?: ColumnMapping;
}

export interface ImportRequest {
  file: PickedFile;
  options: ImportOptions;
  /** The latest job of `file`, if it has been uploaded. */
  jobId?: string;
}

export type ImportDraft = Required<ImportRequest>;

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

/** Queues the draft's next job. Uploads the file only if the server does not have it. */
export function useStartImportJob(): UseMutationResult<ImportJob, Error, ImportRequest> {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const { files } = useAdapters();
  return useIdempotentMutation({
    mutationKey: START_MUTATION_KEY,
    async sendRequest({ file, options, jobId }, id) {
      const body = { ...options, id, columnMapping: JSON.stringify(options.columnMapping ?? {}) };
      const job = jobId && (await rerunJob(jobId, body));
      if (job) return job;
      const upload = buildUpload(body, await files.openFile(file.uri));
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

/** Resolves to null if the server has deleted the file of `jobId`. */
async function rerunJob(
  jobId: string,
  body: Schemas['AssetImportRerun'],
): Promise<ImportJob | null> {
  const params = { path: { import_id: jobId } };
  try {
    return await unwrapResponse(api.POST('/asset-imports/{import_id}/reruns', { params, body }));
  } catch (error) {
    if (hasErrorCode(error, 'import_file_expired')) return null;
    throw error;
  }
}

/** Also true for a request that began before the screen was left and opened again. */
export function useIsImportJobStarting(): boolean {
  return useIsMutating({ mutationKey: START_MUTATION_KEY }) > 0;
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
    // The job commits after its request has settled, so that mutation invalidated too early.
    void queryClient.invalidateQueries();
    return () => discardDraft();
  }, [queryClient, discardDraft]);
}
