import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Sheet } from './Sheet';
import { sizes } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icons';
import { DividedRows } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { OfflineNotice } from '../states/OfflineNotice';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the item, and shows below its label. */
  disabledReason?: string;
}

interface Props {
  title: string;
  items: MenuItem[];
  /** Replaces the button with a spinner while an item's request runs. */
  isBusy?: boolean;
}

/** A header button that opens a screen's rare actions. They all need a connection. */
export function HeaderMenu({ title, items, isBusy }: Props): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  if (isBusy) {
    return <ActivityIndicator aria-label="Working" color={colors.blue} style={styles.spinner} />;
  }

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OfflineNotice />
          <DividedRows>
            {items.map((item) => {
              const color = item.isDestructive ? 'red' : 'blue';
              const isEnabled = isOnline && item.disabledReason === undefined;
              return (
                <ListRow
                  key={item.label}
                  title={item.label}
                  titleVariant="body"
                  subtitle={item.disabledReason}
                  leading={
                    <Icon name={item.icon} size={22} color={isEnabled ? color : 'secondary'} />
                  }
                  onPress={isEnabled ? () => selectItem(item) : undefined}
                />
              );
            })}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
