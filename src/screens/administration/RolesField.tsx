import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { ENGINEER_RELEASE_MESSAGE, OWN_ACCOUNT_MESSAGE, type PersonValues } from './personValues';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { ChoiceRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { EQUIPMENT_STAFF_ROLES, ROLES } from '../../constants/roles';
import { listOptions } from '../../utils/options';
import type { Role } from '../../utils/roles';

interface Props {
  control: Control<PersonValues>;
  isOwnAccount: boolean;
}

export function RolesField({ control, isOwnAccount }: Props): ReactNode {
  const isClinical = useWatch({ control, name: 'department' })?.isEquipmentDept === false;
  const {
    field: { ref, value: roles, onChange },
    fieldState: { error },
    formState: { defaultValues },
  } = useController({ control, name: 'roles', rules: { required: 'Choose at least one role.' } });
  const isLosingEngineerRole =
    defaultValues?.roles?.includes('engineer') && !roles.includes('engineer');
  // A checked role stays listed, so that a change of department never removes it silently.
  const options = listOptions(ROLES).filter(
    ({ value }) => roles.includes(value) || !(isClinical && EQUIPMENT_STAFF_ROLES.includes(value)),
  );

  function toggleRole(role: Role): void {
    onChange(roles.includes(role) ? roles.filter((other) => other !== role) : [...roles, role]);
  }

  return (
    <Field
      ref={ref}
      label="Roles"
      hint={
        isClinical ? 'Engineers and administrators belong to an equipment department.' : undefined
      }
      error={error?.message}
    >
      {isLosingEngineerRole && <Notice message={ENGINEER_RELEASE_MESSAGE} />}
      {isOwnAccount && !roles.includes('admin') && <Notice message={OWN_ACCOUNT_MESSAGE} />}
      <RowGroup>
        {options.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="checkbox"
            title={label}
            subtitle={ROLES[value].description}
            isChecked={roles.includes(value)}
            onPress={() => toggleRole(value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
