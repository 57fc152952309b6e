import { isTicketOpen } from './ticketStatus';
import { MAX_PHOTO_COUNT } from '../constants/limits';
import type { TicketPhotoType } from '../constants/tickets';
import type { Schemas } from '../types/api';

type Ticket = Schemas['Ticket'];

export function listTicketPhotos(ticket: Ticket, photoType: TicketPhotoType): Schemas['Photo'][] {
  return ticket.photos.filter((photo) => photo.photoType === photoType);
}

export function canAddPhoto(ticket: Ticket, photoType: TicketPhotoType, userId: string): boolean {
  const uploaderId = photoType === 'fault' ? ticket.reporterId : ticket.assigneeId;
  return (
    userId === uploaderId &&
    isTicketOpen(ticket) &&
    listTicketPhotos(ticket, photoType).length < MAX_PHOTO_COUNT
  );
}
