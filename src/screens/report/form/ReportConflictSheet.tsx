import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SubmitBar } from '../../../components/forms/SubmitBar';
import { Text } from '../../../components/Text';
import { useOpenTicket } from '../../../hooks/queries/reports';
import { useTicketComment } from '../../../hooks/queries/ticketActions';
import type { ReportDraft } from '../../../services/reportDrafts';
import type { Schemas } from '../../../types/api';
import { AlreadyReportedSheet } from '../AlreadyReportedSheet';

interface Props {
  report: ReportDraft;
  ticketId: string;
  onCommentAdded: (ticket: Schemas['TicketSummary']) => void;
  onClose: () => void;
}

/** Shows the ticket that was opened while the user typed, and offers to add `report` to it. */
export function ReportConflictSheet({
  report,
  ticketId,
  onCommentAdded,
  onClose,
}: Props): ReactNode {
  const navigation = useNavigation();
  const ticket = useOpenTicket(report.asset.id, true);
  const addComment = useTicketComment(ticketId);

  function sendComment(): void {
    addComment.mutate(formatComment(report), {
      onSuccess(commentedTicket) {
        onClose();
        onCommentAdded(commentedTicket);
      },
    });
  }

  return (
    <AlreadyReportedSheet
      asset={report.asset}
      ticketId={ticketId}
      ticket={ticket}
      secondaryAction={
        <SubmitBar
          primary={{
            label: 'Add mine as a comment',
            variant: 'secondary',
            isBusy: addComment.isPending,
            onPress: sendComment,
          }}
          error={addComment.error}
        />
      }
      onOpenTicket={() => navigation.navigate('TicketDetail', { ticketId })}
      onClose={onClose}
    >
      {report.photos.length > 0 && (
        <Text variant="caption">Only the person who reported it can add photos.</Text>
      )}
    </AlreadyReportedSheet>
  );
}

function formatComment({ description, urgency }: ReportDraft): string {
  return urgency === 'urgent' ? `Urgent: ${description}` : description;
}
