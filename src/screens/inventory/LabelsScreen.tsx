import { type ReactNode, useState } from 'react';

import { LabelGrid } from './LabelGrid';
import { AssetCard } from '../../components/AssetCard';
import type { ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Field } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import {
  type LabelDestination,
  type LabelQuery,
  useLabelDownload,
} from '../../hooks/queries/labels';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { listOptions } from '../../utils/options';
import { ALL_DEPARTMENTS_LABEL, DepartmentPicker } from '../shared/DepartmentPicker';

type PaperSize = NonNullable<LabelQuery['paperSize']>;

const LABEL_STOCKS: Record<PaperSize, { label: string; labelCount: number; description: string }> =
  {
    a4: { label: 'A4', labelCount: 21, description: '63.5 × 38.1 mm, such as Avery L7160' },
    letter: { label: 'US Letter', labelCount: 30, description: '2⅝ × 1 in, such as Avery 5160' },
  };
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export function LabelsScreen({ route: { params } }: ScreenProps<'Labels'>): ReactNode {
  const { currency } = useCurrentUser().settings;
  const [layout, setLayout] = useState<{ paperSize: PaperSize; startPosition: number }>({
    paperSize: LETTER_PAPER_CURRENCIES.includes(currency) ? 'letter' : 'a4',
    startPosition: 1,
  });
  const [department, setDepartment] = useState<Schemas['Department'] | null>(null);
  const stock = LABEL_STOCKS[layout.paperSize];
  const filter =
    'asset' in params
      ? { assetId: params.asset.id }
      : { ...params.filter, departmentId: params.filter.departmentId ?? department?.id };

  return (
    <StackScreen title="Labels">
      <ScrollBody footer={<LabelActions key={department?.id} query={{ ...filter, ...layout }} />}>
        {'asset' in params ? (
          <AssetCard asset={params.asset} />
        ) : (
          <>
            <Card>
              <ItemHeading
                leading={<IconTile icon="qr-code-outline" />}
                title={params.description}
                subtitle="One label for each asset"
              />
            </Card>
            {!params.filter.departmentId && (
              <DepartmentFilter department={department} onChange={setDepartment} />
            )}
          </>
        )}
        <Field label="Label paper" hint={`${stock.description}. Print at actual size.`}>
          <ChipGroup
            isWrapping
            options={listOptions(LABEL_STOCKS)}
            value={layout.paperSize}
            onChange={(paperSize) => setLayout({ paperSize, startPosition: 1 })}
          />
        </Field>
        <Field label="First unused label on the sheet">
          <LabelGrid
            labelCount={stock.labelCount}
            startPosition={layout.startPosition}
            onChange={(startPosition) => setLayout({ ...layout, startPosition })}
          />
        </Field>
      </ScrollBody>
    </StackScreen>
  );
}

interface DepartmentFilterProps {
  department: Schemas['Department'] | null;
  onChange: (department: Schemas['Department'] | null) => void;
}

function DepartmentFilter({ department, onChange }: DepartmentFilterProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Department"
        text={department?.name ?? ALL_DEPARTMENTS_LABEL}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DepartmentPicker
          hasAllOption
          selectedId={department?.id}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function LabelActions({ query }: { query: LabelQuery }): ReactNode {
  const {
    mutate,
    variables: lastDestination = 'print',
    isPending,
    error,
  } = useLabelDownload(query);
  const hasNoMatches = !query.assetId && hasErrorCode(error, 'asset_not_found');

  function getActionProps(destination: LabelDestination): Omit<ButtonProps, 'label'> {
    return {
      icon: `${destination}-outline`,
      isBusy: isPending && destination === lastDestination,
      isDisabled: isPending && destination !== lastDestination,
      onPress: () => mutate(destination),
    };
  }

  return (
    <>
      {isPending && !query.assetId && (
        <Notice tone="blue" message="Making the labels. Many sheets can take up to a minute." />
      )}
      {hasNoMatches && <Notice tone="red" message="There are no assets to label here." />}
      <SubmitBar
        primary={{ label: 'Print', ...getActionProps('print') }}
        secondary={{ label: 'Share', ...getActionProps('share') }}
        error={hasNoMatches ? null : error}
        onRetry={() => mutate(lastDestination)}
      />
    </>
  );
}
