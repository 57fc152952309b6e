import type { PropsWithChildren, ReactNode } from 'react';

import { Sheet } from './Sheet';
import type { Option } from '../../utils/options';
import { DividedRows } from '../Card';
import { ChoiceRow } from '../ListRow';

interface Props<Value> extends PropsWithChildren {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (option: Option<Value>) => void;
  onClose: () => void;
}

/** Picks one option and closes. `children` show below the options. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: Props<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedRows>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option);
            }}
          />
        ))}
      </DividedRows>
      {children}
    </Sheet>
  );
}
