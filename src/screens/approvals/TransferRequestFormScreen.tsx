import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ReasonField } from './ReasonField';
import { useShowSentRequest } from './useShowSentRequest';
import { AssetCard } from '../../components/AssetCard';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { useCreateTransferRequest } from '../../hooks/queries/assetRequests';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { DepartmentField } from '../shared/DepartmentField';

interface Values {
  department: Schemas['Department'] | null;
  reason: string;
}

export function TransferRequestFormScreen({
  route,
}: ScreenProps<'TransferRequestForm'>): ReactNode {
  const { asset } = route.params;
  const createRequest = useCreateTransferRequest();
  const showSentRequest = useShowSentRequest();
  const form = useForm<Values>({ defaultValues: { department: null, reason: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(form, ({ department, reason }) =>
    createRequest
      .mutateAsync({ assetId: asset.id, toDeptId: department!.id, reason })
      .then(showSentRequest),
  );

  return (
    <StackScreen title="Request transfer">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Send for approval', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <AssetCard asset={asset} />
        <DepartmentField
          control={form.control}
          name="department"
          label="Transfer to"
          excludedId={asset.departmentId}
        />
        <ReasonField control={form.control} name="reason" placeholder="Why should it move?" />
        <Notice
          tone="blue"
          message={`The asset stays with ${asset.departmentName} until the transfer is approved.`}
        />
        <DiscardGuard control={form.control} />
      </ScrollBody>
    </StackScreen>
  );
}
