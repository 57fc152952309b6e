import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AssetFormBody, REFUSED_FIELD_MESSAGES } from './AssetFormBody';
import { type EditConflict, EditConflictSheet } from './EditConflictSheet';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Text } from '../../components/Text';
import { useAsset, useUpdateAsset } from '../../hooks/queries/assets';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import {
  type AssetFields,
  type AssetFormValues,
  buildAssetFormValues,
  listConflictingFields,
  parseAssetFields,
} from '../../utils/assetForm';
import { getChangedValues } from '../../utils/changes';

type Asset = Schemas['AssetDetail'];

export function AssetEditor({ assetId }: { assetId: string }): ReactNode {
  const query = useAsset(assetId);
  return (
    <QueryBoundary query={query}>
      {(asset) => <EditAssetForm asset={asset} refetchAsset={query.refetch} />}
    </QueryBoundary>
  );
}

interface Props {
  asset: Asset;
  refetchAsset: UseQueryResult<Asset>['refetch'];
}

function EditAssetForm({ asset, refetchAsset }: Props): ReactNode {
  const exitForm = useFormExit();
  const updateAsset = useUpdateAsset(asset.id);
  // The version that the user has seen. Following `asset` would hide a concurrent edit.
  const [original, setOriginal] = useState(asset);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const form = useForm({ defaultValues: buildAssetFormValues(original) });
  const submission = useFormSubmit(form, saveChanges, REFUSED_FIELD_MESSAGES);

  async function saveChanges(values: AssetFormValues): Promise<void> {
    const changes = getChangedValues(parseAssetFields(values), original);
    try {
      await updateAsset.mutateAsync({ ...changes, version: original.version });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) return rebaseChanges(changes);
      throw error;
    }
    exitForm('Changes saved');
  }

  /** Loads the latest version into the form, and keeps the user's `changes` on top of it. */
  async function rebaseChanges(changes: Partial<AssetFields>): Promise<void> {
    const { data: latest = original } = await refetchAsset({ throwOnError: true });
    const seenEventIds = new Set(original.events.items.map((event) => event.id));
    form.reset(buildAssetFormValues(latest));
    form.reset(buildAssetFormValues({ ...latest, ...changes }), { keepDefaultValues: true });
    setOriginal(latest);
    setConflict({
      events: latest.events.items.filter((event) => !seenEventIds.has(event.id)),
      fieldNames: listConflictingFields(changes, original, latest),
    });
  }

  return (
    <>
      <AssetFormBody
        form={form}
        submitLabel="Save changes"
        submission={submission}
        departmentField={
          <Field label="Department" hint="To change the department, request a transfer.">
            <Card>
              <Text color="secondary">{asset.departmentName}</Text>
            </Card>
          </Field>
        }
      />
      {conflict && (
        <EditConflictSheet
          conflict={conflict}
          onSave={submission.submit}
          onClose={() => setConflict(null)}
        />
      )}
    </>
  );
}
