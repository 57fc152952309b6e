import { type ReactNode, useState } from 'react';

import { type ActionSheetProps, useSheetAction } from './useSheetAction';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { useEngineers } from '../../../hooks/queries/engineers';
import { joinDetails } from '../../../utils/text';
import { suggestEngineer } from '../../../utils/ticketActions';
import { EngineerChoices } from '../../shared/EngineerChoices';

export function DispatchSheet({ ticket, onClose }: ActionSheetProps): ReactNode {
  const query = useEngineers(ticket.id);
  const { sendAction, isPending, error } = useSheetAction({ ticket, onClose });
  const [chosenId, setChosenId] = useState<string>();
  const engineers = query.data ?? [];
  const engineer = engineers.find(({ id }) => id === chosenId) ?? suggestEngineer(engineers);

  function dispatchTicket(): void {
    // The dispatch changes the loads, and a retry must not follow the new suggestion.
    setChosenId(engineer?.id);
    sendAction({ type: 'dispatch', assigneeId: engineer?.id });
  }

  return (
    <Sheet
      title={`Dispatch #${ticket.ticketNumber}`}
      subtitle={joinDetails(ticket.assetName, ticket.departmentName)}
      onClose={onClose}
      footer={
        engineer && (
          <SubmitBar
            primary={{
              label: `Dispatch to ${engineer.name}`,
              isBusy: isPending,
              onPress: dispatchTicket,
            }}
            error={error}
          />
        )
      }
    >
      <EngineerChoices
        query={query}
        selectedId={engineer?.id}
        onSelect={({ id }) => setChosenId(id)}
      />
    </Sheet>
  );
}
