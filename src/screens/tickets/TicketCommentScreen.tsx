import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TicketHeading } from '../../components/tickets/TicketHeading';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useTicketComment } from '../../hooks/queries/ticketActions';
import { useTicket } from '../../hooks/queries/tickets';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { requireText } from '../../utils/formRules';

export function TicketCommentScreen({ route }: ScreenProps<'TicketComment'>): ReactNode {
  const exitForm = useFormExit();
  const ticket = useTicket(route.params.ticketId).data;
  const { mutateAsync: addComment } = useTicketComment(route.params.ticketId);
  const form = useForm({ defaultValues: { note: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ note }) => {
    await addComment(note.trim());
    exitForm('Comment added');
  });

  return (
    <StackScreen title="Add comment">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Post comment', isBusy: isSubmitting, onPress: submit }}
            error={error}
          />
        }
      >
        {ticket && (
          <Card>
            <TicketHeading ticket={ticket} />
          </Card>
        )}
        <TextField
          control={form.control}
          name="note"
          label="Comment"
          hint="Everyone who can see the ticket can read it."
          rules={requireText('Write a comment.')}
          autoFocus
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        <DiscardGuard control={form.control} />
      </ScrollBody>
    </StackScreen>
  );
}
