import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PhotoField } from '../../components/photos/PhotoField';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { TicketHeading } from '../../components/tickets/TicketHeading';
import { PHOTO_TYPE_LABELS } from '../../constants/tickets';
import { usePhotoUploads } from '../../hooks/queries/media';
import { useTicket } from '../../hooks/queries/tickets';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalPhoto } from '../../types/photos';
import { listTicketPhotos } from '../../utils/ticketPhotos';

export function TicketPhotosScreen({ route }: ScreenProps<'TicketPhotos'>): ReactNode {
  const { ticketId, photoType } = route.params;
  const exitForm = useFormExit();
  const query = useTicket(ticketId);
  const uploads = usePhotoUploads();
  const form = useForm<{ photos: LocalPhoto[] }>({ defaultValues: { photos: [] } });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'photos',
    rules: { required: 'Add a photo first.' },
  });
  const { submit, isSubmitting } = useFormSubmit(form, async ({ photos }) => {
    const owner = { ownerType: 'ticket', ownerId: ticketId, photoType } as const;
    if (!(await uploads.uploadPhotos(photos, owner))) return;
    exitForm(photos.length === 1 ? 'Photo added' : 'Photos added');
  });

  return (
    <StackScreen title="Add photos">
      <QueryBoundary query={query}>
        {(ticket) => (
          <ScrollBody
            footer={
              <SubmitBar
                primary={{ label: 'Upload', isBusy: isSubmitting, onPress: submit }}
                error={uploads.error}
              />
            }
          >
            <Card>
              <TicketHeading ticket={ticket} />
            </Card>
            <PhotoField
              label={`${PHOTO_TYPE_LABELS[photoType]}s`}
              hint="Keep patients and their details out of photos."
              photos={value}
              onChange={onChange}
              statusById={uploads.statusById}
              storedPhotos={listTicketPhotos(ticket, photoType)}
              error={fieldState.error?.message}
            />
            <DiscardGuard control={form.control} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
