import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { EngineerShortlist } from './EngineerShortlist';
import type { NoteFormValues } from './noteForms';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { useEngineers } from '../../../hooks/queries/engineers';
import type { Schemas } from '../../../types/api';
import { EngineerPicker } from '../../shared/EngineerPicker';

type Engineer = Schemas['Engineer'];

interface Props {
  control: Control<NoteFormValues>;
  ticket: Schemas['Ticket'];
}

export function EngineerField({ control, ticket }: Props): ReactNode {
  const query = useEngineers(ticket.id);
  // After a lost response, the chosen engineer is already the assignee and must stay listed.
  const [initialAssigneeId] = useState(ticket.assigneeId);
  const [engineer, setEngineer] = useState<Engineer | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control, name: 'assigneeId', rules: { required: 'Choose an engineer.' } });

  function selectEngineer(newEngineer: Engineer | null): void {
    setEngineer(newEngineer);
    onChange(newEngineer?.id);
  }

  return (
    <Field ref={ref} label="Transfer to" error={error?.message}>
      <RowGroup>
        <EngineerShortlist
          query={query}
          selectedEngineer={engineer}
          excludedId={initialAssigneeId}
          onSelect={selectEngineer}
          onSearch={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <EngineerPicker
          ticketId={ticket.id}
          selectedId={engineer?.id}
          excludedId={initialAssigneeId}
          onSelect={selectEngineer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
