import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { TicketPhotos } from './TicketPhotos';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ItemHeading } from '../../../components/ItemHeading';
import { Text } from '../../../components/Text';
import { TicketHeading } from '../../../components/tickets/TicketHeading';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUser } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import type { Schemas } from '../../../types/api';
import { formatInstant } from '../../../utils/dates';
import { formatExtension, joinDetails } from '../../../utils/text';

interface Props {
  ticket: Schemas['Ticket'];
}

export function FaultCard({ ticket }: Props): ReactNode {
  const isAssignee = useCurrentUser().id === ticket.assigneeId;
  return (
    <Card>
      <AssetLink ticket={ticket} />
      <Text selectable>{ticket.description}</Text>
      <TicketPhotos ticket={ticket} photoType="fault" />
      <Divider />
      <ReporterRow ticket={ticket} />
      {ticket.assigneeName !== null && !isAssignee && (
        <ItemHeading
          leading={<Avatar name={ticket.assigneeName} />}
          title={ticket.assigneeName}
          subtitle="Assigned engineer"
        />
      )}
    </Card>
  );
}

function AssetLink({ ticket }: Props): ReactNode {
  const navigation = useNavigation();
  const subtitle = joinDetails(ticket.departmentName, ticket.assetLocation, ticket.assetNo);
  const heading = <TicketHeading ticket={ticket} subtitle={subtitle} />;
  if (!ticket.isAssetVisible) return heading;
  return (
    <Touchable
      accessibilityHint="Opens the asset"
      onPress={() => navigation.navigate('AssetDetail', { assetId: ticket.assetId })}
      style={styles.link}
    >
      <View style={styles.heading}>{heading}</View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

function ReporterRow({ ticket }: Props): ReactNode {
  const toast = useToast();
  const now = useNow();
  const isReporter = useCurrentUser().id === ticket.reporterId;
  const { reporterName, contactExtension } = ticket;

  function callExtension(extension: string): void {
    Linking.openURL(`tel:${encodeURIComponent(extension)}`).catch(() =>
      toast.showError(`Couldn’t start the call. Dial ${extension} from another phone.`),
    );
  }

  return (
    <ItemHeading
      leading={<Avatar name={reporterName} />}
      title={reporterName}
      subtitle={joinDetails(
        `Reported ${formatInstant(ticket.createdAt, now).replace('Yesterday', 'yesterday')}`,
        formatExtension(contactExtension),
      )}
      trailing={
        contactExtension !== null &&
        !isReporter && (
          <IconButton
            icon="call-outline"
            tone="green"
            label={`Call ${reporterName}`}
            onPress={() => callExtension(contactExtension)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  heading: { flex: 1 },
});
