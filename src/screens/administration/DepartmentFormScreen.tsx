import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Field } from '../../components/forms/Field';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ChoiceRow } from '../../components/ListRow';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useSaveDepartment } from '../../hooks/queries/departments';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { requireText } from '../../utils/formRules';

type DepartmentValues = Required<Schemas['DepartmentUpdate']>;

const FIELD_MESSAGES = { name: 'Another department already has this name.' };

export function DepartmentFormScreen({
  navigation,
  route,
}: ScreenProps<'DepartmentForm'>): ReactNode {
  const department = route.params?.department;
  const exitForm = useFormExit();
  const saveDepartment = useSaveDepartment(department?.id);
  const form = useForm<DepartmentValues>({
    defaultValues: {
      name: department?.name ?? '',
      isEquipmentDept: department?.isEquipmentDept ?? false,
    },
  });
  const { field: typeField } = useController({ control: form.control, name: 'isEquipmentDept' });

  async function saveValues(values: DepartmentValues): Promise<void> {
    const { name } = await saveDepartment.mutateAsync(values);
    exitForm(`${name} saved`);
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, saveValues, FIELD_MESSAGES);

  return (
    <StackScreen title={department ? 'Edit department' : 'New department'}>
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Save', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <TextField
          control={form.control}
          name="name"
          label="Name"
          rules={requireText('Enter the department’s name.')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Field label="Type">
          <RowGroup>
            <ChoiceRow
              title="Clinical"
              subtitle="Its people see only its own assets and repairs"
              isChecked={!typeField.value}
              onPress={() => typeField.onChange(false)}
            />
            <ChoiceRow
              title="Equipment"
              subtitle="Its people see every asset and repair, and can be engineers or administrators"
              isChecked={typeField.value}
              onPress={() => typeField.onChange(true)}
            />
          </RowGroup>
        </Field>
        {department && (
          <Button
            label="Print its asset labels"
            icon="qr-code-outline"
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate('Labels', {
                filter: { departmentId: department.id },
                description: department.name,
              })
            }
          />
        )}
      </ScrollBody>
      <DiscardGuard control={form.control} />
    </StackScreen>
  );
}
