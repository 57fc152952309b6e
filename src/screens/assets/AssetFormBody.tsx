import { type ReactNode, useState } from 'react';
import { type Control, Controller, useController, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { RowGroup } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ChoiceRow } from '../../components/ListRow';
import { BarcodeScannerModal } from '../../components/scanner/BarcodeScannerModal';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { ASSET_CATEGORIES, ASSET_FIELD_LABELS } from '../../constants/assets';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import type { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCurrentUser } from '../../hooks/useSession';
import type { AssetFormValues } from '../../utils/assetForm';
import { OPTIONAL_AMOUNT_RULE, requireText } from '../../utils/formRules';
import { listOptions } from '../../utils/options';

export const REFUSED_FIELD_MESSAGES = {
  assetNo: 'Another asset already has this as its number or barcode.',
  barcode: 'Another asset already has this as its barcode or number.',
  purchaseDate: 'Check the year of this date.',
  warrantyEnd: 'Check the year of this date.',
};

// In the order in which the keyboard's Next key visits them.
const TEXT_FIELD_NAMES = [
  'name',
  'assetNo',
  'barcode',
  'location',
  'manufacturer',
  'model',
  'serialNo',
  'price',
] as const;

type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

// A scanned code bypasses the input's `maxLength`.
const BARCODE_RULES = {
  maxLength: { value: MAX_NAME_LENGTH, message: 'This code is too long. Scan another label.' },
};

interface Props {
  form: UseFormReturn<AssetFormValues>;
  submitLabel: string;
  submission: ReturnType<typeof useFormSubmit>;
  departmentField: ReactNode;
}

/** The fields and the submit button that adding and editing an asset share. */
export function AssetFormBody({
  form,
  submitLabel,
  submission,
  departmentField,
}: Props): ReactNode {
  const { currency } = useCurrentUser().settings;
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const { control } = form;
  const { submit, isSubmitting, error } = submission;

  function bindTextField(name: TextFieldName): TextFieldProps<AssetFormValues, TextFieldName> {
    const nextName = TEXT_FIELD_NAMES[TEXT_FIELD_NAMES.indexOf(name) + 1];
    return {
      control,
      name,
      label: ASSET_FIELD_LABELS[name],
      maxLength: MAX_NAME_LENGTH,
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && form.setFocus(nextName),
    };
  }

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  return (
    <ScrollBody
      footer={
        <SubmitBar
          primary={{ label: submitLabel, onPress: submit, isBusy: isSubmitting }}
          error={error}
        />
      }
    >
      <TextField {...bindTextField('name')} rules={requireText('Enter the asset’s name.')} />
      <TextField
        {...bindTextField('assetNo')}
        {...CODE_INPUT_PROPS}
        rules={requireText('Enter the asset number.')}
      />
      {departmentField}

      <Text variant="heading" role="heading" style={styles.heading}>
        Optional details
      </Text>
      <TextField
        {...bindTextField('barcode')}
        {...CODE_INPUT_PROPS}
        rules={BARCODE_RULES}
        trailing={<IconButton icon="barcode-outline" label="Scan barcode" onPress={openScanner} />}
      />
      <TextField {...bindTextField('location')} placeholder="Room, bay or bed" />
      <CategoryField control={control} />
      <TextField {...bindTextField('manufacturer')} autoCapitalize="words" autoCorrect={false} />
      <TextField {...bindTextField('model')} autoCorrect={false} />
      <TextField {...bindTextField('serialNo')} {...CODE_INPUT_PROPS} />
      <TextField
        {...bindTextField('price')}
        rules={OPTIONAL_AMOUNT_RULE}
        keyboardType="decimal-pad"
        placeholder={currency}
      />
      <OptionalDateField control={control} name="purchaseDate" />
      <OptionalDateField control={control} name="warrantyEnd" />
      <RowGroup>
        <Controller
          control={control}
          name="isHighRisk"
          render={({ field: { value, onChange } }) => (
            <ChoiceRow
              role="checkbox"
              title={ASSET_FIELD_LABELS.isHighRisk}
              subtitle="A failure could harm a patient."
              isChecked={value}
              onPress={() => onChange(!value)}
            />
          )}
        />
      </RowGroup>

      {isScannerOpen && (
        <BarcodeScannerModal
          onScan={(code) =>
            form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsScannerOpen(false)}
        />
      )}
      <DiscardGuard control={control} />
    </ScrollBody>
  );
}

interface FieldProps {
  control: Control<AssetFormValues>;
}

function CategoryField({ control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'assetCategory' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={ASSET_FIELD_LABELS.assetCategory}
        text={ASSET_CATEGORIES[value].label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={ASSET_FIELD_LABELS.assetCategory}
          options={listOptions(ASSET_CATEGORIES)}
          value={value}
          onSelect={(option) => onChange(option.value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function OptionalDateField({
  control,
  name,
}: FieldProps & { name: 'purchaseDate' | 'warrantyEnd' }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      ref={ref}
      label={ASSET_FIELD_LABELS[name]}
      value={value}
      error={error?.message}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.gap, paddingHorizontal: 2 } });
