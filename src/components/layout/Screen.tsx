import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBadge } from './ConnectionBadge';
import { FixedArea } from './FixedArea';
import { Row } from './Row';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  /** An `IconButton` at the end of the title row. */
  headerAction?: ReactNode;
  /** Search, segments or chips below the title. */
  headerControls?: ReactNode;
}

/** The first screen of a tab: a large title and the connection status. */
export function TabScreen({ title, headerAction, headerControls, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header controls={headerControls}>
        <Text
          variant="display"
          role="heading"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
          style={styles.tabTitle}
        >
          {title}
        </Text>
        <ConnectionBadge />
        {headerAction}
      </Header>
      {children}
    </View>
  );
}

/** A screen opened from another: a back button and a centred title. */
export function StackScreen({ title, headerAction, headerControls, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <Header controls={headerControls}>
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        </View>
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.stackTitle}>
          {title}
        </Text>
        <View style={styles.stackAction}>{headerAction}</View>
      </Header>
      {children}
    </View>
  );
}

function Header({ controls, children }: PropsWithChildren<{ controls: ReactNode }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FixedArea style={[styles.header, { paddingTop: insets.top + spacing.tiny }]}>
      <Row style={styles.titleRow}>{children}</Row>
      {controls && <View style={styles.controls}>{controls}</View>}
    </FixedArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { minHeight: sizes.input },
  controls: { gap: spacing.gap, paddingVertical: spacing.small },
  tabTitle: { flex: 1 },
  stackTitle: { flex: 1, textAlign: 'center' },
  backButton: { marginLeft: -spacing.small },
  stackAction: { minWidth: sizes.touchTarget, marginRight: -spacing.small },
}));
