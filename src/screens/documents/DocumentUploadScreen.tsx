import { type ReactNode, useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import {
  DocumentAssetField,
  type DocumentFormValues,
  DocumentSummary,
  DocumentTypeFields,
} from './DocumentFields';
import { DocumentUploadBar } from './DocumentUploadBar';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PhotoField } from '../../components/photos/PhotoField';
import { MAX_DOCUMENT_IMAGE_COUNT } from '../../constants/documents';
import { usePhotoUploads } from '../../hooks/queries/media';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/text';

export function DocumentUploadScreen({
  route: { params },
  navigation,
}: ScreenProps<'DocumentUpload'>): ReactNode {
  const exitForm = useFormExit();
  const uploads = usePhotoUploads();
  const form = useForm<DocumentFormValues>({
    defaultValues: {
      asset: params.asset ?? null,
      docType: params.docType ?? null,
      contractNo: params.contractNo ?? '',
      photos: [],
    },
  });
  const { control, setValue } = form;
  const photos = useWatch({ control, name: 'photos' });
  // A failed upload counts too: the server may have stored it before the response was lost.
  const hasSentPhoto = photos.some(({ id }) => id in uploads.statusById);

  // The asset picker returns its choice as a route parameter.
  useEffect(() => {
    if (params.asset) setValue('asset', params.asset, { shouldValidate: true });
  }, [params.asset, setValue]);

  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    const isComplete = await uploads.uploadPhotos(values.photos, {
      ownerType: 'asset_doc',
      ownerId: values.asset!.id,
      docType: values.docType!,
      contractNo: values.contractNo.trim() || null,
    });
    if (!isComplete) return;
    exitForm(`${formatCount(values.photos.length, 'image')} uploaded`);
  });

  function skipFailedPhotos(): void {
    const remainingPhotos = photos.filter(({ id }) => uploads.statusById[id] !== 'failed');
    setValue('photos', remainingPhotos);
    void submit();
  }

  const footer = (
    <DocumentUploadBar
      photos={photos}
      uploads={uploads}
      isSubmitting={isSubmitting}
      onSubmit={submit}
      onSkipFailed={skipFailedPhotos}
    />
  );

  return (
    <StackScreen title="Upload document">
      <ScrollBody footer={footer}>
        {/* The images of one document must all get the same asset, type and number. */}
        {hasSentPhoto ? (
          <DocumentSummary values={form.getValues()} />
        ) : (
          <>
            <DocumentAssetField
              control={control}
              onChoose={() =>
                navigation.navigate('DocumentAssetPicker', { coveredAssets: params.coveredAssets })
              }
            />
            <DocumentTypeFields control={control} />
          </>
        )}
        <Controller
          control={control}
          name="photos"
          rules={{ required: 'Add at least one image.' }}
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <PhotoField
              ref={ref}
              label="Images"
              hint="One image for each page, in order."
              error={error?.message}
              photos={value}
              onChange={onChange}
              statusById={uploads.statusById}
              maxCount={MAX_DOCUMENT_IMAGE_COUNT}
            />
          )}
        />
        <DiscardGuard control={control} />
      </ScrollBody>
    </StackScreen>
  );
}
