import { type ReactNode, useState } from 'react';

import { Sheet } from './Sheet';
import { useIsOnline } from '../../hooks/useIsOnline';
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
}

interface Props {
  title: string;
  items: MenuItem[];
}

/** A header button that opens a screen's rare actions. They all need a connection. */
export function HeaderMenu({ title, items }: Props): ReactNode {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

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
              return (
                <ListRow
                  key={item.label}
                  title={item.label}
                  leading={
                    <Icon name={item.icon} size={22} color={isOnline ? color : 'secondary'} />
                  }
                  onPress={isOnline ? () => selectItem(item) : undefined}
                />
              );
            })}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}
