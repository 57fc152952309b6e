export const TICKET_CONFLICT_MESSAGE = 'Ticket was updated by someone else.';

export const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  network_error: 'Couldn’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  version_conflict: 'Someone else changed this while you had it open.',

  invalid_credentials: 'Wrong account name or password.',
  last_administrator:
    'The hospital needs a repair administrator. Give someone else that role first.',
  user_inactive: 'This account is deactivated. Reactivate it first.',
  department_has_equipment_roles:
    'This department has engineers or repair administrators, so it must stay an equipment department.',
  too_many_labels:
    'That is more than 1,000 labels. Print one department or a narrower search at a time.',

  ticket_not_found: 'This ticket doesn’t exist, or belongs to another department.',
  ticket_version_conflict: TICKET_CONFLICT_MESSAGE,
  open_ticket_exists: 'This asset already has an open repair.',
  invalid_transition: 'That is no longer possible, because the status has changed.',

  asset_not_found: 'This asset doesn’t exist, or belongs to another department.',
  asset_scrapped: 'This asset has been scrapped.',
  asset_under_repair: 'This asset is under repair. Its repair must be signed off first.',
  asset_out_of_service: 'This asset is out of service. It can only be scrapped or reported again.',
  pending_request_exists: 'This asset already has a request waiting for approval.',

  pm_task_not_found: 'This task’s plan was paused, or its asset was scrapped or transferred.',
  pm_task_closed: 'This task has already been closed.',
  checklist_changed: 'The checklist was just changed. Review it, then close the task again.',

  range_too_long: 'Choose a range of up to 10 years.',
  too_many_tickets: 'A workbook holds up to 100,000 tickets. Choose a shorter range.',

  photo_not_found: 'This photo has been removed.',
  photo_limit_reached: 'No more photos can be added.',
  invalid_image: 'The photo couldn’t be read. Remove it and take another.',

  request_not_found: 'This request doesn’t exist, or belongs to another department.',
};

export const MESSAGES_BY_STATUS: Record<number, string> = {
  403: 'You don’t have permission to do this.',
  404: 'This is no longer available.',
  409: 'This changed while you had it open. Check it and try again.',
  413: 'This is too large to send.',
  422: 'Some of the details were not accepted. Check them and try again.',
  429: 'Too many attempts. Wait a few minutes and try again.',
};
