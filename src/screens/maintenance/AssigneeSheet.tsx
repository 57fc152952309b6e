import type { ReactNode } from 'react';

import { UNASSIGNED_LABEL } from './labels';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useEngineers } from '../../hooks/queries/engineers';
import type { Option } from '../../utils/options';

interface Props {
  selectedId: string | null;
  onSelect: (option: Option<string | null>) => void;
  onClose: () => void;
}

export function AssigneeSheet({ selectedId, onSelect, onClose }: Props): ReactNode {
  const query = useEngineers();
  const engineerOptions = query.data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return (
    <OptionSheet<string | null>
      title="Engineer"
      options={[{ value: null, label: UNASSIGNED_LABEL }, ...engineerOptions]}
      value={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    >
      {!query.data && <QueryFallback query={query} skeleton="sheet" />}
    </OptionSheet>
  );
}
