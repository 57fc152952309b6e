import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DepartmentPicker } from './DepartmentPicker';
import { SelectField } from '../../components/forms/SelectField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  /** A field that holds a department with its `id` and `name`, or null. */
  name: FieldPath<Values>;
  label?: string;
  excludedId?: string;
}

/** A required choice of one department. */
export function DepartmentField<Values extends FieldValues>({
  control,
  name,
  label = 'Department',
  excludedId,
}: Props<Values>): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: 'Choose a department.' } });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <SelectField
        ref={ref}
        label={label}
        text={value?.name}
        error={error?.message}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DepartmentPicker
          selectedId={value?.id}
          excludedId={excludedId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
