import { type ReactNode, useState } from 'react';

import { EngineerShortlist } from './EngineerShortlist';
import { type ActionSheetProps, useSheetAction } from './useSheetAction';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { useEngineers } from '../../../hooks/queries/engineers';
import type { Schemas } from '../../../types/api';
import { suggestEngineer } from '../../../utils/engineers';
import { joinDetails } from '../../../utils/text';
import { EngineerPicker } from '../../shared/EngineerPicker';

export function DispatchSheet({ ticket, onClose }: ActionSheetProps): ReactNode {
  const query = useEngineers(ticket.id);
  const { sendAction, isPending, error } = useSheetAction({ ticket, onClose });
  const [chosenEngineer, setChosenEngineer] = useState<Schemas['Engineer'] | null>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const engineer = chosenEngineer ?? suggestEngineer(query.data ?? []);

  function dispatchTicket(): void {
    // The dispatch changes the loads, and a retry must not follow the new suggestion.
    setChosenEngineer(engineer);
    sendAction({ type: 'dispatch', assigneeId: engineer?.id });
  }

  return (
    <>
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
        <EngineerShortlist
          query={query}
          selectedEngineer={engineer}
          onSelect={setChosenEngineer}
          onSearch={() => setIsPickerOpen(true)}
        />
      </Sheet>
      {isPickerOpen && (
        <EngineerPicker
          ticketId={ticket.id}
          selectedId={engineer?.id}
          onSelect={setChosenEngineer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
