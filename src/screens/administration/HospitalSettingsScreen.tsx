import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { buildTimeZoneOption } from './settingOptions';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useUpdateSettings } from '../../hooks/queries/settings';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { getChangedValues } from '../../utils/changes';
import { AMOUNT_RULE, requireText } from '../../utils/formRules';
import { parseAmount } from '../../utils/money';

type SettingsValues = Record<keyof Schemas['Settings'], string>;

const MAX_TIMEOUT_MINUTES = 24 * 60;

export function HospitalSettingsScreen({
  navigation,
  route,
}: ScreenProps<'HospitalSettings'>): ReactNode {
  const exitForm = useFormExit();
  const updateSettings = useUpdateSettings();
  const [initialSettings] = useState(useCurrentUser().settings);
  const form = useForm<SettingsValues>({
    defaultValues: {
      ...initialSettings,
      urgentAcceptTimeoutMinutes: String(initialSettings.urgentAcceptTimeoutMinutes),
    },
  });
  const { control, setValue } = form;
  const [timeZone, currency] = useWatch({ control, name: ['timeZone', 'currency'] });

  const pickerResult = route.params;
  useEffect(() => {
    if (pickerResult) setValue(pickerResult.name, pickerResult.value, { shouldDirty: true });
  }, [pickerResult, setValue]);

  async function saveSettings(values: SettingsValues): Promise<void> {
    await updateSettings.mutateAsync(getChangedValues(parseSettings(values), initialSettings));
    exitForm('Settings saved');
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, saveSettings);

  return (
    <StackScreen title="Hospital settings">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Save', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <TextField
          control={control}
          name="hospitalName"
          label="Hospital name"
          rules={requireText('Enter the hospital’s name.')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SelectField
          label="Time zone"
          hint="Due dates and monthly statistics follow it."
          text={buildTimeZoneOption(timeZone).label}
          onPress={() =>
            navigation.navigate('SettingPicker', { name: 'timeZone', value: timeZone })
          }
        />
        <SelectField
          label="Currency"
          hint="Changing it doesn’t convert recorded amounts."
          text={currency}
          onPress={() =>
            navigation.navigate('SettingPicker', { name: 'currency', value: currency })
          }
        />
        <TextField
          control={control}
          name="approvalCostLimit"
          label={`Approval limit · ${currency}`}
          hint="A repair that costs more than this needs approval."
          rules={AMOUNT_RULE}
          keyboardType="decimal-pad"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('urgentAcceptTimeoutMinutes')}
        />
        <TextField
          control={control}
          name="urgentAcceptTimeoutMinutes"
          label="Time to accept an urgent repair · minutes"
          hint="After this it is marked overdue, and administrators get an email."
          rules={{ validate: validateTimeout }}
          keyboardType="number-pad"
          returnKeyType="done"
        />
      </ScrollBody>
      <DiscardGuard control={control} />
    </StackScreen>
  );
}

function validateTimeout(text: string): true | string {
  const minuteCount = Number(text);
  const isValid =
    Number.isInteger(minuteCount) && minuteCount >= 1 && minuteCount <= MAX_TIMEOUT_MINUTES;
  return isValid || `Enter a whole number from 1 to ${MAX_TIMEOUT_MINUTES}.`;
}

function parseSettings(values: SettingsValues): Schemas['Settings'] {
  return {
    ...values,
    approvalCostLimit: parseAmount(values.approvalCostLimit) ?? '',
    urgentAcceptTimeoutMinutes: Number(values.urgentAcceptTimeoutMinutes),
  };
}
