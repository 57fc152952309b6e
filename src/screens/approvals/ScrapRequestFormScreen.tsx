import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ReasonField } from './ReasonField';
import { useShowSentRequest } from './useShowSentRequest';
import { AssetCard } from '../../components/AssetCard';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { UploadFailureBar } from '../../components/photos/UploadFailureBar';
import { useCreateScrapRequest } from '../../hooks/queries/assetRequests';
import { usePhotoUploads } from '../../hooks/queries/media';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalPhoto } from '../../types/photos';

interface Values {
  reason: string;
  photos: LocalPhoto[];
}

export function ScrapRequestFormScreen({ route }: ScreenProps<'ScrapRequestForm'>): ReactNode {
  const { asset } = route.params;
  const { data: sentRequest, mutateAsync: createRequest } = useCreateScrapRequest();
  const uploads = usePhotoUploads();
  const showSentRequest = useShowSentRequest();
  const form = useForm<Values>({ defaultValues: { reason: '', photos: [] } });

  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ reason, photos }) => {
    const request = sentRequest ?? (await createRequest({ assetId: asset.id, reason }));
    if (await uploads.uploadPhotos(photos, { ownerType: 'scrap', ownerId: request.id })) {
      showSentRequest(request);
    }
  });

  const footer =
    sentRequest && uploads.failedCount > 0 ? (
      <UploadFailureBar
        savedMessage="Your request was sent."
        failedCount={uploads.failedCount}
        error={uploads.error}
        onRetry={submit}
        onContinue={() => showSentRequest(sentRequest)}
      />
    ) : (
      <SubmitBar
        primary={{ label: 'Send for approval', onPress: submit, isBusy: isSubmitting }}
        error={error}
      />
    );

  return (
    <StackScreen title="Request scrapping">
      <ScrollBody footer={footer}>
        <AssetCard asset={asset} />
        <ReasonField
          control={form.control}
          name="reason"
          placeholder="Why can it no longer be used?"
          readOnly={sentRequest !== undefined}
        />
        <Controller
          control={form.control}
          name="photos"
          render={({ field: { value, onChange } }) => (
            <PhotoField
              label="Photos"
              hint="A photo of the damage helps the approver decide."
              photos={value}
              onChange={onChange}
              statusById={uploads.statusById}
            />
          )}
        />
        <Notice message="Once approved, scrapping can’t be undone. Until then you can withdraw the request." />
        {!sentRequest && <DiscardGuard control={form.control} />}
      </ScrollBody>
    </StackScreen>
  );
}
