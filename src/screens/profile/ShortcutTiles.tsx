import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../constants/theme';
import { useActionSummary } from '../../hooks/queries/actionSummary';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../types/api';
import type { IconName } from '../../types/icons';
import { countApprovals } from '../../utils/approvals';
import { hasRole } from '../../utils/roles';

// At font scale 1. In a narrower window, two columns would break words such as "Maintenance".
const MIN_TWO_COLUMN_WIDTH = 280;

interface Shortcut {
  route: 'Approvals' | 'RepairProgress' | 'Maintenance' | 'Contracts' | 'MyRequests';
  label: string;
  icon: IconName;
  tone: Tone;
  isAvailable?: (user: Schemas['Profile']) => boolean;
  getBadge?: (summary: Schemas['ActionSummary']) => BadgeProps | undefined;
}

const SHORTCUTS: Shortcut[] = [
  {
    route: 'Approvals',
    label: 'My approvals',
    icon: 'shield-checkmark-outline',
    tone: 'violet',
    isAvailable: (user) => hasRole(user, 'approver'),
    getBadge: getApprovalBadge,
  },
  { route: 'RepairProgress', label: 'Repair progress', icon: 'construct-outline', tone: 'blue' },
  {
    route: 'Maintenance',
    label: 'Maintenance',
    icon: 'calendar-outline',
    tone: 'teal',
    isAvailable: (user) => hasRole(user, 'admin', 'engineer'),
    getBadge: getMaintenanceBadge,
  },
  { route: 'Contracts', label: 'Contracts', icon: 'document-text-outline', tone: 'grey' },
  { route: 'MyRequests', label: 'My requests', icon: 'swap-horizontal-outline', tone: 'amber' },
];

export function ShortcutTiles(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const summary = useActionSummary();
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = width < MIN_TWO_COLUMN_WIDTH * fontScale;
  const shortcuts = SHORTCUTS.filter(({ isAvailable }) => isAvailable?.(user) ?? true);

  return (
    <Row isWrapping gap="gap" align="stretch">
      {shortcuts.map((shortcut, index) => {
        const { route, label, getBadge } = shortcut;
        const isAloneInRow = index % 2 === 0 && index === shortcuts.length - 1;
        const Tile = isSingleColumn || isAloneInRow ? FullWidthTile : HalfWidthTile;
        const badge = summary && getBadge?.(summary);
        return (
          <Touchable
            key={route}
            aria-label={label}
            aria-valuetext={badge?.label}
            onPress={() => navigation.navigate(route)}
            style={isSingleColumn ? styles.fullRow : styles.tile}
          >
            <Tile shortcut={shortcut} badge={badge} />
          </Touchable>
        );
      })}
    </Row>
  );
}

interface TileProps {
  shortcut: Shortcut;
  badge: BadgeProps | undefined;
}

function HalfWidthTile({ shortcut: { label, icon, tone }, badge }: TileProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row isWrapping gap="tiny" justify="space-between">
        <IconTile icon={icon} tone={tone} />
        {badge && <Badge {...badge} />}
      </Row>
      <Text variant="bodyStrong">{label}</Text>
    </Card>
  );
}

function FullWidthTile({ shortcut: { label, icon, tone }, badge }: TileProps): ReactNode {
  return (
    <Card>
      <ItemHeading
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        titleVariant="bodyStrong"
        trailing={badge ? <Badge {...badge} /> : <Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}

function getApprovalBadge(summary: Schemas['ActionSummary']): BadgeProps | undefined {
  const totalCount = countApprovals(summary);
  return totalCount > 0 ? { label: String(totalCount), tone: 'red' } : undefined;
}

function getMaintenanceBadge(summary: Schemas['ActionSummary']): BadgeProps | undefined {
  const { overdue, today } = summary.maintenanceCounts;
  if (overdue > 0) return { label: `${overdue} overdue`, tone: 'amber' };
  return today > 0 ? { label: `${today} today`, tone: 'teal' } : undefined;
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  fullRow: { width: '100%' },
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
