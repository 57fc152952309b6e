import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AssetCard } from '../../components/AssetCard';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { DetailRow } from '../../components/DetailRow';
import { Field } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { TextLink } from '../../components/TextLink';
import { DOC_TYPE_LABELS, type DocType } from '../../constants/documents';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { AssetReference } from '../../types/assets';
import type { LocalPhoto } from '../../types/photos';
import { listOptions } from '../../utils/options';

export interface DocumentFormValues {
  asset: AssetReference | null;
  docType: DocType | null;
  contractNo: string;
  photos: LocalPhoto[];
}

interface Props {
  control: Control<DocumentFormValues>;
}

export function DocumentAssetField({
  control,
  onChoose,
}: Props & { onChoose: () => void }): ReactNode {
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control, name: 'asset', rules: { required: 'Choose an asset.' } });

  if (value) {
    return <AssetCard asset={value} trailing={<TextLink label="Change" onPress={onChoose} />} />;
  }
  return (
    <SelectField ref={ref} label="Asset" text={null} error={error?.message} onPress={onChoose} />
  );
}

export function DocumentTypeFields({ control }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'docType', rules: { required: 'Choose a document type.' } });

  return (
    <>
      <Field ref={ref} label="Document type" error={error?.message}>
        <ChipGroup
          isWrapping
          options={listOptions(DOC_TYPE_LABELS)}
          value={value}
          onChange={onChange}
        />
      </Field>
      <TextField
        control={control}
        name="contractNo"
        label="Contract number"
        placeholder="Optional"
        hint={value === 'contract' ? 'Pages with the same number form one contract.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

/** The read-only form of the fields above. */
export function DocumentSummary({ values }: { values: DocumentFormValues }): ReactNode {
  const { asset, docType, contractNo } = values;
  return (
    <>
      {asset && <AssetCard asset={asset} />}
      <Card>
        <DetailRow label="Document type" value={docType && DOC_TYPE_LABELS[docType]} />
        <DetailRow label="Contract number" value={contractNo.trim()} />
      </Card>
    </>
  );
}
