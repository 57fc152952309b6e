import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/layout/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { spacing, type Tone } from '../../../constants/theme';
import { REPAIR_OUTCOME_LABELS } from '../../../constants/tickets';
import { useMoneyFormat } from '../../../hooks/useHospital';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import type { IconName } from '../../../types/icons';
import { formatInstant } from '../../../utils/dates';
import { hasRole } from '../../../utils/roles';
import { joinDetails } from '../../../utils/text';
import { isTicketOpen } from '../../../utils/ticketStatus';

type TicketEvent = Schemas['TicketEvent'];

const EVENT_TYPES: Record<TicketEvent['type'], { label: string; icon: IconName; tone?: Tone }> = {
  created: { label: 'Fault reported', icon: 'megaphone' },
  dispatched: { label: 'Dispatched', icon: 'paper-plane' },
  accepted: { label: 'Accepted', icon: 'checkmark' },
  started: { label: 'Work started', icon: 'construct' },
  transferred: { label: 'Transferred', icon: 'swap-horizontal' },
  draft_saved: { label: 'Draft saved', icon: 'document-text' },
  held: { label: 'Put on hold', icon: 'pause', tone: 'amber' },
  resumed: { label: 'Work resumed', icon: 'play' },
  repaired: { label: 'Repair recorded', icon: 'clipboard' },
  approved: { label: 'Approved', icon: 'thumbs-up', tone: 'green' },
  rejected: { label: 'Rejected', icon: 'thumbs-down', tone: 'red' },
  signed_off: { label: 'Signed off', icon: 'checkmark-done', tone: 'green' },
  sent_back: { label: 'Sent back', icon: 'arrow-undo', tone: 'amber' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'grey' },
  commented: { label: 'Comment', icon: 'chatbubble', tone: 'grey' },
  unassigned: { label: 'Returned for dispatch', icon: 'person-remove', tone: 'amber' },
};

export function Timeline({ ticket }: { ticket: Schemas['Ticket'] }): ReactNode {
  const navigation = useNavigation();
  const commentAction = {
    label: 'Add comment',
    onPress: () => navigation.navigate('TicketComment', { ticketId: ticket.id }),
  };
  return (
    <>
      <SectionHeader title="Timeline" action={isTicketOpen(ticket) ? commentAction : undefined} />
      <Card style={styles.events}>
        {[...ticket.events].reverse().map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Card>
    </>
  );
}

function EventRow({ event }: { event: TicketEvent }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { formatAmount } = useMoneyFormat();
  const canOpenTask = hasRole(useCurrentUser(), 'admin', 'engineer');
  const { icon, tone } = EVENT_TYPES[event.type];
  const { note, repair, pmTaskId } = event;
  return (
    <Row align="flex-start" gap="gap">
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={28} isRound />
      </View>
      <View style={styles.text}>
        <Row justify="space-between" align="baseline">
          <Text variant="bodyStrong">{formatEventTitle(event)}</Text>
          <Text variant="caption" style={styles.time}>
            {formatInstant(event.at, now)}
          </Text>
        </Row>
        <Text variant="caption">
          {joinDetails(event.actorName, repair && formatAmount(repair.totalCost))}
        </Text>
        {note !== null && (
          <Text selectable style={styles.addition}>
            {note}
          </Text>
        )}
        {pmTaskId !== null && canOpenTask && (
          <Row style={styles.addition}>
            <TextLink
              label="View maintenance task"
              onPress={() => navigation.navigate('MaintenanceTask', { taskId: pmTaskId })}
            />
          </Row>
        )}
      </View>
    </Row>
  );
}

function formatEventTitle({ type, assigneeName, repair }: TicketEvent): string {
  const { label } = EVENT_TYPES[type];
  if (type === 'dispatched' || type === 'transferred') return `${label} to ${assigneeName}`;
  return repair && repair.repairOutcome !== 'fixed'
    ? REPAIR_OUTCOME_LABELS[repair.repairOutcome]
    : label;
}

const styles = StyleSheet.create({
  events: { gap: spacing.gap },
  icon: { marginTop: 5 },
  text: { flex: 1 },
  time: { flexShrink: 0, maxWidth: '50%', textAlign: 'right' },
  addition: { marginTop: spacing.tiny },
});
