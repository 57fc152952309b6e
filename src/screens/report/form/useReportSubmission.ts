import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type PhotoUploads, usePhotoUploads } from '../../../hooks/queries/media';
import { getConflictingTicketId, useCreateReport } from '../../../hooks/queries/reports';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentUser } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { type ReportDraft, writeLastExtension } from '../../../services/reportDrafts';
import type { Schemas } from '../../../types/api';

const REPORT_ROUTE_NAMES = ['Scanner', 'AssetPicker', 'ReportForm', 'RepairProgress'];

type Ticket = Schemas['TicketSummary'];

interface ReportSubmission extends ReturnType<typeof useFormSubmit> {
  /** The ticket that has the report's text. Only photos remain to be sent. */
  savedTicket: Ticket | null;
  uploads: PhotoUploads;
  /** The open ticket because of which the server refused the report. */
  conflictingTicketId: string | undefined;
  dismissConflict: () => void;
  /** Uploads the form's photos to `ticket`, and finishes unless one fails. */
  attachPhotos: (ticket: Ticket) => Promise<void>;
  finishReport: (ticket: Ticket) => Promise<void>;
}

/** Sends the record before its photos, so that a weak signal never delays an urgent report. */
export function useReportSubmission(
  form: UseFormReturn<ReportDraft>,
  discardDraft: () => Promise<void>,
): ReportSubmission {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const toast = useToast();
  const createReport = useCreateReport();
  const uploads = usePhotoUploads();
  const [savedTicket, setSavedTicket] = useState<Ticket | null>(null);

  async function createTicket(report: ReportDraft): Promise<Ticket> {
    const contactExtension = report.contactExtension.trim();
    const ticket = await createReport.mutateAsync({
      assetId: report.asset.id,
      description: report.description.trim(),
      urgency: report.urgency,
      contactExtension,
    });
    if (contactExtension) void writeLastExtension(userId, contactExtension);
    return ticket;
  }

  async function attachPhotos(ticket: Ticket): Promise<void> {
    setSavedTicket(ticket);
    // The server takes fault photos only from the ticket's reporter.
    const photos = ticket.reporterId === userId ? form.getValues('photos') : [];
    const owner = { ownerType: 'ticket', ownerId: ticket.id, photoType: 'fault' } as const;
    if (await uploads.uploadPhotos(photos, owner)) await finishReport(ticket);
  }

  async function finishReport(ticket: Ticket): Promise<void> {
    await discardDraft();
    toast.showSuccess(`Report sent. Its ticket is #${ticket.ticketNumber}.`);
    // The user may have left the form while its photos were uploading.
    if (navigation.isFocused()) navigation.dispatch(buildProgressReset);
  }

  const formSubmit = useFormSubmit(form, async (report) =>
    attachPhotos(savedTicket ?? (await createTicket(report))),
  );

  return {
    ...formSubmit,
    isSubmitting: formSubmit.isSubmitting || uploads.isUploading,
    savedTicket,
    uploads,
    conflictingTicketId: getConflictingTicketId(createReport.error),
    dismissConflict: createReport.reset,
    attachPhotos,
    finishReport,
  };
}

/** Opens Repair progress directly above the screen where the report began. */
function buildProgressReset(state: NavigationState): CommonActions.Action {
  const earlierRoutes = state.routes.filter(({ name }) => !REPORT_ROUTE_NAMES.includes(name));
  return CommonActions.reset({
    ...state,
    index: earlierRoutes.length,
    routes: [...earlierRoutes, { name: 'RepairProgress' }],
  });
}
