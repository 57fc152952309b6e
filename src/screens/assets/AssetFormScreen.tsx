import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AssetEditor } from './AssetEditor';
import { AssetFormBody, REFUSED_FIELD_MESSAGES } from './AssetFormBody';
import { StackScreen } from '../../components/layout/Screen';
import { useCreateAsset } from '../../hooks/queries/assets';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { buildAssetFormValues, parseAssetFields } from '../../utils/assetForm';
import { DepartmentField } from '../shared/DepartmentField';

type Props = ScreenProps<'AssetForm'>;

export function AssetFormScreen({ route: { params }, navigation }: Props): ReactNode {
  return (
    <StackScreen title={params ? 'Edit asset' : 'New asset'}>
      {params ? <AssetEditor assetId={params.assetId} /> : <NewAssetForm navigation={navigation} />}
    </StackScreen>
  );
}

function NewAssetForm({ navigation }: Pick<Props, 'navigation'>): ReactNode {
  const toast = useToast();
  const createAsset = useCreateAsset();
  const form = useForm({ defaultValues: buildAssetFormValues({}) });
  const submission = useFormSubmit(
    form,
    async (values) => {
      const departmentId = values.department!.id;
      const asset = await createAsset.mutateAsync({ ...parseAssetFields(values), departmentId });
      toast.showSuccess('Asset added');
      if (navigation.isFocused()) navigation.replace('AssetDetail', { assetId: asset.id });
    },
    REFUSED_FIELD_MESSAGES,
  );

  return (
    <AssetFormBody
      form={form}
      submitLabel="Add asset"
      submission={submission}
      departmentField={<DepartmentField control={form.control} name="department" />}
    />
  );
}
