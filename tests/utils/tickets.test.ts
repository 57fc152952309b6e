import {
  adjustLaborHours,
  calculateTotalCost,
  exceedsCostLimit,
  filterPartSuggestions,
  suggestLaborHours,
} from '../../src/utils/ticketRepair';
import { describeTicketStatus } from '../../src/utils/ticketStatus';
import { describeAwaitedUsers, describeRepeatFault } from '../../src/utils/ticketText';

test.each([
  ['repaired', 'fixed', 'Repaired'],
  ['repaired', 'no_fault_found', 'No fault found'],
  ['repaired', 'beyond_repair', 'Cannot be repaired'],
  ['closed', 'beyond_repair', 'Cannot be repaired'],
  ['in_repair', 'beyond_repair', 'In repair'],
])('status %s with outcome %s reads "%s"', (status, repairOutcome, expectedLabel) => {
  expect(describeTicketStatus({ status, repairOutcome }).label).toBe(expectedLabel);
});

test.each([
  ['08:58', '0.25'],
  ['09:02', '0.25'],
  ['10:26', '1.5'],
  ['17:00', '8'],
  ['17:01', ''],
])('work started at 09:00 suggests, at %s, "%s" hours', (time, expectedHours) => {
  const now = Date.parse(`2026-03-02T${time}:00Z`);

  expect(suggestLaborHours('2026-03-02T09:00:00Z', now)).toBe(expectedHours);
});

test.each([
  ['', 0.5, '0.5'],
  ['1,1', -0.5, '0.6'],
  ['0.25', -0.5, '0'],
])('"%s" hours adjusted by %d is "%s"', (text, deltaHours, expectedText) => {
  expect(adjustLaborHours(text, deltaHours)).toBe(expectedText);
});

test('a total equal to the limit has no floating-point excess', () => {
  const totalCost = calculateTotalCost([{ name: 'Washer', qty: 3, unitCost: '0.10' }]);

  expect(exceedsCostLimit(totalCost, '0.30')).toBe(false);
});

test('a part that is already listed is not suggested', () => {
  const suggestions = [{ name: 'Battery' }, { name: 'Hinge' }];

  expect(filterPartSuggestions(suggestions, [{ name: ' battery' }])).toEqual([{ name: 'Hinge' }]);
});

test.each([
  [['Ann'], 'Ann can approve it'],
  [['Ann', 'Me'], 'You or Ann can approve it'],
  [['Ann', 'Bo', 'Cy', 'Di', 'Ed'], 'Ann, Bo, Cy or 2 others can approve it'],
])('the awaited users %j read "%s"', (names, expectedText) => {
  const awaitedUsers = names.map((name) => ({ id: name, name }));

  expect(describeAwaitedUsers({ awaitedUsers, requiredAction: 'approve' }, 'Me')).toBe(
    expectedText,
  );
});

test('the repeat-fault notice omits a long last fix', () => {
  const ticket = { recentRepairCount: 3, earlierRepairs: [{ workDone: 'x'.repeat(2000) }] };

  expect(describeRepeatFault(ticket)).toBe('3rd repair in 90 days.');
});
