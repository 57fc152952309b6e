import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReportConflictSheet } from './ReportConflictSheet';
import { ReportFields } from './ReportFields';
import { useReportSubmission } from './useReportSubmission';
import { AssetCard } from '../../../components/AssetCard';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/Notice';
import { UploadFailureBar } from '../../../components/photos/UploadFailureBar';
import { TextLink } from '../../../components/TextLink';
import { useDraftForm } from '../../../hooks/useDraftForm';
import {
  getReportDraftKey,
  hasReportContent,
  type ReportDraft,
} from '../../../services/reportDrafts';

export function ReportForm({ blankReport }: { blankReport: ReportDraft }): ReactNode {
  const { asset } = blankReport;
  const navigation = useNavigation();
  const { form, isRestoring, discardDraft } = useDraftForm(
    getReportDraftKey(asset.id),
    blankReport,
  );
  const submission = useReportSubmission(form, discardDraft);
  const { submit, isSubmitting, savedTicket, uploads } = submission;
  if (isRestoring) return null;

  const isLocked = isSubmitting || savedTicket !== null;
  const isRestoredDraft = hasReportContent(form.formState.defaultValues ?? {});

  function clearForm(): void {
    form.reset(blankReport);
    void discardDraft();
  }

  const footer =
    savedTicket && uploads.failedCount > 0 && !isSubmitting ? (
      <UploadFailureBar
        savedMessage="Your report was sent."
        failedCount={uploads.failedCount}
        error={uploads.error}
        onRetry={submit}
        onContinue={() => submission.finishReport(savedTicket)}
      />
    ) : (
      <SubmitBar
        primary={{
          label: uploads.isUploading ? 'Report sent. Adding photos…' : 'Submit report',
          onPress: submit,
          isBusy: isSubmitting,
        }}
        error={submission.error}
      />
    );

  return (
    <ScrollBody footer={footer}>
      <AssetCard
        asset={asset}
        trailing={
          !isLocked && (
            <TextLink label="Change" onPress={() => navigation.navigate('AssetPicker')} />
          )
        }
      />
      {isRestoredDraft && !savedTicket && (
        <Notice
          tone="blue"
          icon="create-outline"
          message="What you entered earlier was kept."
          action={isLocked ? undefined : { label: 'Clear form', onPress: clearForm }}
        />
      )}
      <ReportFields form={form} uploadStatusById={uploads.statusById} isLocked={isLocked} />
      {submission.conflictingTicketId && (
        <ReportConflictSheet
          report={form.getValues()}
          ticketId={submission.conflictingTicketId}
          onCommentAdded={submission.attachPhotos}
          onClose={submission.dismissConflict}
        />
      )}
    </ScrollBody>
  );
}
