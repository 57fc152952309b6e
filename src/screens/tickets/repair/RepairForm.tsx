import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RepairFields } from './RepairFields';
import { RepairSubmitBar } from './RepairSubmitBar';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { PhotoField } from '../../../components/photos/PhotoField';
import { UploadFailureBar } from '../../../components/photos/UploadFailureBar';
import { TICKET_ACTIONS } from '../../../constants/tickets';
import { usePhotoUploads } from '../../../hooks/queries/media';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useFormExit } from '../../../hooks/useFormExit';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import { listTicketPhotos } from '../../../utils/ticketPhotos';
import {
  buildRepairInput,
  buildRepairValues,
  findColleagueRecordEvent,
  type RepairValues,
  suggestLaborHours,
} from '../../../utils/ticketRepair';
import { UnavailableActionBar } from '../actions/UnavailableActionBar';
import { useFormAction } from '../actions/useFormAction';

type Ticket = Schemas['Ticket'];

export function RepairForm({ ticket }: { ticket: Ticket }): ReactNode {
  const exitForm = useFormExit();
  const uploads = usePhotoUploads();
  const baseEvent = findColleagueRecordEvent(ticket, useCurrentUser().id);
  const savedValues = buildRepairValues(ticket, baseEvent?.id ?? null);
  const [suggestedHours] = useState(
    () => savedValues.laborHours ?? suggestLaborHours(ticket.workStartedAt, Date.now()),
  );
  const { sendAction, isUnavailable, isSaved } = useFormAction(ticket, 'record', ticket.version);
  const { form, isRestoring, discardDraft } = useDraftForm(`repair:${ticket.id}`, savedValues);

  async function closeForm(savedTicket: Ticket): Promise<void> {
    await discardDraft();
    exitForm(describeResult(form.getValues('actionType'), savedTicket));
  }

  async function uploadPhotos(savedTicket: Ticket): Promise<void> {
    const owner = { ownerType: 'ticket', ownerId: ticket.id, photoType: 'repair' } as const;
    if (await uploads.uploadPhotos(form.getValues('photos'), owner)) await closeForm(savedTicket);
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    Keyboard.dismiss();
    const repair = buildRepairInput(values, suggestedHours);
    await uploadPhotos(await sendAction({ type: values.actionType, repair }));
  });

  function submitAs(actionType: RepairValues['actionType']): void {
    form.setValue('actionType', actionType);
    void submit();
  }

  function renderFooter(): ReactNode {
    if (isUnavailable) return <UnavailableActionBar ticketId={ticket.id} error={error} />;
    if (uploads.failedCount > 0) {
      return (
        <UploadFailureBar
          savedMessage="Your record was saved."
          failedCount={uploads.failedCount}
          error={uploads.error}
          onRetry={() => uploadPhotos(ticket)}
          onContinue={() => closeForm(ticket)}
        />
      );
    }
    return (
      <RepairSubmitBar
        control={form.control}
        approvalCostLimit={ticket.approvalCostLimit}
        isBusy={isSubmitting || isSaved}
        error={error}
        onSubmit={submitAs}
      />
    );
  }

  if (isRestoring) return null;
  return (
    <ScrollBody footer={renderFooter()}>
      <RepairFields
        form={form}
        ticket={ticket}
        suggestedHours={suggestedHours}
        isReadOnly={isSaved}
      />
      <Controller
        control={form.control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            label="Photos"
            photos={field.value}
            onChange={field.onChange}
            statusById={uploads.statusById}
            storedPhotos={listTicketPhotos(ticket, 'repair')}
          />
        )}
      />
    </ScrollBody>
  );
}

function describeResult(actionType: RepairValues['actionType'], { status }: Ticket): string {
  if (actionType === 'save_draft') return 'Your draft is saved';
  return status === 'awaiting_approval'
    ? 'Sent for approval'
    : TICKET_ACTIONS.record.successMessage;
}
