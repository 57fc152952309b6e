import type { QuestionName } from './importQuestions';
import {
  type ImportDraft,
  type ImportJob,
  type ImportOptions,
  type ImportRequest,
  isJobFinished,
} from '../../hooks/queries/assetImports';

/** A step that the user can open again from the review. */
export type EditableStep = 'columns' | QuestionName;
export type ImportStep = EditableStep | 'progress' | 'review' | 'failure' | 'result';

export interface StepProps {
  draft: ImportDraft;
  job: ImportJob;
}

export interface EditableStepProps extends StepProps {
  onEdit: (step: EditableStep) => void;
}

/** The step that the outcome of `job`, which ran with `options`, leads to. */
export function getImportStep(job: ImportJob, options: ImportOptions): ImportStep {
  if (!isJobFinished(job)) return 'progress';
  if (!job.dryRun) return job.status === 'succeeded' ? 'result' : 'failure';
  switch (job.errorCode) {
    case 'missing_columns':
    case 'column_not_found':
      return 'columns';
    case 'ambiguous_code_page':
      return 'codePage';
    case 'ambiguous_date_order':
      return 'dateOrder';
    case 'ambiguous_decimal_separator':
      return 'decimalSeparator';
    case 'invalid_rows':
    case null:
      return job.unknownDepartments.length > 0 && options.createDepartments === undefined
        ? 'createDepartments'
        : 'review';
    default:
      return 'failure';
  }
}

/** A dry run of the draft's file, with `changes` to its options. */
export function buildDryRun(draft: ImportDraft, changes: ImportOptions = {}): ImportRequest {
  return { ...draft, options: { ...draft.options, ...changes, dryRun: true } };
}
