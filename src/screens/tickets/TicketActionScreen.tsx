import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { EngineerField } from './actions/EngineerField';
import { NOTE_FORMS, type NoteFormValues } from './actions/noteForms';
import { UnavailableActionBar } from './actions/UnavailableActionBar';
import { useFormAction } from './actions/useFormAction';
import { RepairCosts } from './detail/RepairCosts';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Text } from '../../components/Text';
import { BeyondRepairNotice } from '../../components/tickets/BeyondRepairNotice';
import { TicketHeading } from '../../components/tickets/TicketHeading';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { type NoteActionType, TICKET_ACTIONS } from '../../constants/tickets';
import { useTicket } from '../../hooks/queries/tickets';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { requireText } from '../../utils/formRules';
import { isRepairRecorded } from '../../utils/ticketStatus';

/** The form of every ticket action that takes a reason or a comment. */
export function TicketActionScreen({ route }: ScreenProps<'TicketAction'>): ReactNode {
  const { ticketId, version, type } = route.params;
  const query = useTicket(ticketId, version);
  return (
    <StackScreen title={NOTE_FORMS[type].title}>
      <QueryBoundary query={query}>
        {(ticket) => <ActionForm ticket={ticket} type={type} version={version} />}
      </QueryBoundary>
    </StackScreen>
  );
}

interface FormProps {
  ticket: Schemas['Ticket'];
  type: NoteActionType;
  version: number;
}

function ActionForm({ ticket, type, version }: FormProps): ReactNode {
  const exitForm = useFormExit();
  const { label, successMessage } = TICKET_ACTIONS[type];
  const { noteLabel, hint, missingNoteMessage, quickReasons, isDestructive } = NOTE_FORMS[type];
  const { sendAction, isUnavailable } = useFormAction(ticket, type, version);
  const form = useForm<NoteFormValues>({ defaultValues: { note: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    async ({ note, assigneeId }) => {
      await sendAction({ type, note: note.trim() || null, assigneeId });
      exitForm(successMessage);
    },
    { assigneeId: 'This engineer can no longer take the job. Choose another.' },
  );

  function appendReason(reason: string): void {
    const note = form.getValues('note').trim();
    if (note.includes(reason)) return;
    form.setValue('note', note ? `${note}\n${reason}` : reason, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <ScrollBody
      footer={
        isUnavailable ? (
          <UnavailableActionBar ticketId={ticket.id} error={error} />
        ) : (
          <SubmitBar
            primary={{
              label,
              variant: isDestructive ? 'danger' : 'primary',
              isBusy: isSubmitting,
              onPress: submit,
            }}
            error={error}
          />
        )
      }
    >
      <BeyondRepairNotice ticket={ticket} />
      <Card>
        <TicketHeading ticket={ticket} />
        {isRepairRecorded(ticket) && <Text>{ticket.workDone}</Text>}
        {(type === 'approve' || type === 'reject') && <RepairCosts ticket={ticket} />}
      </Card>
      {type === 'transfer' && <EngineerField control={form.control} ticket={ticket} />}
      <TextField
        control={form.control}
        name="note"
        label={noteLabel}
        hint={hint}
        rules={missingNoteMessage ? requireText(missingNoteMessage) : undefined}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {quickReasons && (
        <ChipRow isWrapping>
          {quickReasons.map((reason) => (
            <Chip key={reason} label={reason} onPress={() => appendReason(reason)} />
          ))}
        </ChipRow>
      )}
      <DiscardGuard control={form.control} />
    </ScrollBody>
  );
}
