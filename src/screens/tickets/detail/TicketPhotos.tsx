import type { ReactNode } from 'react';

import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { PHOTO_TYPE_LABELS, type TicketPhotoType } from '../../../constants/tickets';
import type { Schemas } from '../../../types/api';
import { listTicketPhotos } from '../../../utils/ticketPhotos';

interface Props {
  ticket: Schemas['Ticket'];
  photoType: TicketPhotoType;
}

export function TicketPhotos({ ticket, photoType }: Props): ReactNode {
  const photos = listTicketPhotos(ticket, photoType);
  return photos.length > 0 && <PhotoGrid label={PHOTO_TYPE_LABELS[photoType]} photos={photos} />;
}
