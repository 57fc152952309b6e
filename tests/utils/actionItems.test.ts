import { listNewNotifications } from '../../src/utils/actionItems';
import { buildActionSummary } from '../support/builders';

const USER_ID = 'user-id';
const item = {
  ticketId: 'first-id',
  ticketNumber: 1042,
  assetName: 'Ventilator',
  requiredAction: 'accept',
  urgency: 'urgent',
  statusChangedAt: '2027-01-09T09:00:00+00:00',
  actorId: 'colleague-id',
};

function listNotifications(previousItems, currentItems) {
  return listNewNotifications(
    buildActionSummary({ ticketActionItems: previousItems }),
    buildActionSummary({ ticketActionItems: currentItems }),
    USER_ID,
  );
}

test('a new ticket item notifies with a link to the ticket', () => {
  expect(listNotifications([], [item])).toEqual([
    {
      title: 'Urgent repair to accept',
      body: 'Ventilator · #1042',
      url: 'wardfix://tickets/first-id',
    },
  ]);
});

test.each([
  ['rejected', 'Urgent repair rejected'],
  ['sent_back', 'Urgent repair sent back'],
])('a repair returned as %s notifies its engineer', (returnType, title) => {
  const returnedItem = { ...item, requiredAction: null, returnType };

  expect(listNotifications([], [returnedItem])).toMatchObject([{ title }]);
});

test('an item that was already there does not notify again', () => {
  expect(listNotifications([item], [item])).toEqual([]);
});

test('an item caused by the user does not notify', () => {
  expect(listNotifications([], [{ ...item, actorId: USER_ID }])).toEqual([]);
});

test('a ticket that returns for another action notifies again', () => {
  const laterItem = {
    ...item,
    requiredAction: 'signoff',
    statusChangedAt: '2027-01-09T11:00:00+00:00',
  };

  expect(listNotifications([item], [laterItem])).toHaveLength(1);
});

test('an old item that moves up into a cut list does not notify', () => {
  const oldItem = { ...item, ticketId: 'old-id', statusChangedAt: '2027-01-01T09:00:00+00:00' };

  expect(listNotifications([item], [item, oldItem])).toEqual([]);
});

test('a new scrap request notifies with a link to the request', () => {
  const request = {
    id: 'request-id',
    type: 'scrap',
    at: item.statusChangedAt,
    requesterId: 'colleague-id',
  };

  const [notification] = listNewNotifications(
    buildActionSummary(),
    buildActionSummary({ assetRequests: [request] }),
    USER_ID,
  );

  expect(notification.url).toBe('wardfix://scrap-requests/request-id');
});
