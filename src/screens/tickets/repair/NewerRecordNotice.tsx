import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import {
  buildRepairValues,
  findColleagueRecordEvent,
  type RepairValues,
} from '../../../utils/ticketRepair';

interface Props {
  form: UseFormReturn<RepairValues>;
  ticket: Schemas['Ticket'];
}

/** Shows while the form holds a local draft that would overwrite a colleague's later record. */
export function NewerRecordNotice({ form, ticket }: Props): ReactNode {
  const event = findColleagueRecordEvent(ticket, useCurrentUser().id);
  const baseEventId = useWatch({ control: form.control, name: 'baseEventId' });
  if (!event || event.id === baseEventId) return null;

  function loadRecord(eventId: string): void {
    form.reset({ ...buildRepairValues(ticket, null), photos: form.getValues('photos') });
    // Unlike `reset`, `setValue` also rewrites the local draft.
    form.setValue('baseEventId', eventId);
  }

  return (
    <Notice
      icon="document-text-outline"
      message={`${event.actorName} has saved a record since you wrote this. Yours will replace it.`}
      action={{ label: 'Use theirs', onPress: () => loadRecord(event.id) }}
    />
  );
}
