import { ADMINISTRATOR, ENGINEER, NURSE, WARD_APPROVER } from '../support/accounts';
import { getButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addPart, describeRepair, getCard, openSegment, pressCardButton } from '../support/tickets';
import { expectToast } from '../support/toasts';

test('a scanned pump goes through dispatch, repair, approval and sign-off', async ({ openApp }) => {
  test.slow();
  const nurse = await openApp(NURSE);
  await getButton(nurse, 'Scan to report').click();
  await getButton(nurse, 'Scan demo label 690123').click();
  await getButton(nurse, 'Alarm or error').click();
  const reportResponse = nurse.waitForResponse((response) => response.status() === 201);
  await getButton(nurse, 'Submit report').click();
  const ticket = await (await reportResponse).json();

  const administrator = await openApp(ADMINISTRATOR);
  await pressCardButton(administrator, ticket, 'Dispatch');
  await administrator.getByRole('radio', { name: 'Daniel Reyes' }).click();
  await getButton(administrator, 'Dispatch to Daniel Reyes').click();

  const engineer = await openApp(ENGINEER);
  await pressCardButton(engineer, ticket, 'Accept');
  await openSegment(engineer, 'Pending');
  await pressCardButton(engineer, ticket, 'Start work');
  await pressCardButton(engineer, ticket, 'Record repair');
  await describeRepair(engineer);
  await addPart(engineer, 'Main board', '1', '5200');
  await getButton(engineer, 'Submit for approval').click();
  await expectToast(engineer, 'Sent for approval');

  const approver = await openApp(WARD_APPROVER);
  await pressCardButton(approver, ticket, 'Review');
  await getButton(approver, 'Approve').click();
  await expect(approver.getByRole('textbox')).toBeVisible();
  await getButton(approver, 'Approve').click();

  await getButton(nurse, new RegExp(`#${ticket.ticketNumber}`)).click();
  await getButton(nurse, 'Sign off').click();
  await getButton(nurse, 'Sign off and close').click();

  await openSegment(engineer, 'Completed');
  await expect(getCard(engineer, ticket)).toContainText('$5,200.00');
});
