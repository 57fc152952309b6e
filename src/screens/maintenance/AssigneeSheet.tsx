import type { ReactNode } from 'react';

import { UNASSIGNED_LABEL } from './labels';
import { DividedRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ChoiceRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useEngineers } from '../../hooks/queries/engineers';
import type { Schemas } from '../../types/api';
import { EngineerChoices } from '../shared/EngineerChoices';

interface Props {
  selectedId: string | null;
  /** Null leaves the plan unassigned. */
  onSelect: (engineer: Schemas['Engineer'] | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ selectedId, onSelect, onClose }: Props): ReactNode {
  const query = useEngineers();

  function selectEngineer(engineer: Schemas['Engineer'] | null): void {
    onClose();
    onSelect(engineer);
  }

  return (
    <Sheet title="Engineer" onClose={onClose}>
      <DividedRows>
        <ChoiceRow
          leading={<IconTile icon="people-outline" tone="grey" isRound />}
          title={UNASSIGNED_LABEL}
          subtitle="Every engineer sees the task"
          isChecked={selectedId === null}
          onPress={() => selectEngineer(null)}
        />
        <EngineerChoices
          query={query}
          selectedId={selectedId ?? undefined}
          onSelect={selectEngineer}
        />
      </DividedRows>
    </Sheet>
  );
}
