import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { NoteFormValues } from './noteForms';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { useEngineers } from '../../../hooks/queries/engineers';
import type { Schemas } from '../../../types/api';
import { EngineerChoices } from '../../shared/EngineerChoices';

interface Props {
  control: Control<NoteFormValues>;
  ticket: Schemas['Ticket'];
}

export function EngineerField({ control, ticket }: Props): ReactNode {
  const query = useEngineers(ticket.id);
  // After a lost response, the chosen engineer is already the assignee and must stay listed.
  const [initialAssigneeId] = useState(ticket.assigneeId);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'assigneeId', rules: { required: 'Choose an engineer.' } });

  return (
    <Field ref={ref} label="Transfer to" error={error?.message}>
      <RowGroup>
        <EngineerChoices
          query={query}
          selectedId={value}
          excludedId={initialAssigneeId}
          onSelect={({ id }) => onChange(id)}
        />
      </RowGroup>
    </Field>
  );
}
