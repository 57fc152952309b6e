import type { ReactNode } from 'react';

import { AssetEventRow } from './HistoryRows';
import { Button } from '../../components/Button';
import { DividedRows } from '../../components/Card';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { ASSET_FIELD_LABELS } from '../../constants/assets';
import type { Schemas } from '../../types/api';
import type { AssetFields } from '../../utils/assetForm';

export interface EditConflict {
  /** What others did to the asset while the form was open. */
  events: Schemas['AssetEvent'][];
  /** The fields that both sides changed, to different values. */
  fieldNames: (keyof AssetFields)[];
}

interface Props {
  conflict: EditConflict;
  onSave: () => void;
  onClose: () => void;
}

export function EditConflictSheet({ conflict, onSave, onClose }: Props): ReactNode {
  const fieldLabels = conflict.fieldNames.map((name) => ASSET_FIELD_LABELS[name]);

  function confirmSave(): void {
    onClose();
    onSave();
  }

  return (
    <Sheet
      title="Changed while you were editing"
      onClose={onClose}
      footer={
        <>
          <SubmitBar primary={{ label: 'Save my changes', onPress: confirmSave }} />
          <Button label="Keep editing" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">
        What you entered is kept, but not saved yet. Saving updates only the fields you changed.
      </Text>
      {fieldLabels.length > 0 && (
        <Notice
          icon="warning-outline"
          message={`You both changed: ${fieldLabels.join(', ')}. Saving replaces theirs with yours.`}
        />
      )}
      <DividedRows>
        {conflict.events.map((event) => (
          <AssetEventRow key={event.id} event={event} />
        ))}
      </DividedRows>
    </Sheet>
  );
}
