import { ADMINISTRATOR, NURSE, OTHER_WARD_NURSE, WARD_APPROVER } from '../support/accounts';
import type { ApiClient } from '../support/api';
import {
  countTaps,
  getButton,
  getField,
  getText,
  openTab,
  scanCode,
  takePhoto,
} from '../support/app';
import { getPump, PUMP_BARCODE, selectAsset } from '../support/assets';
import { expect, test } from '../support/fixtures';
import { dropResponses, failRequests } from '../support/network';
import {
  expectRepairProgress,
  openPumpReport,
  openScanner,
  reportPump,
  scrapPump,
} from '../support/report';

const DESCRIPTION = 'The pole clamp has snapped off.';

async function getPumpTicket(api: ApiClient) {
  const { openTicketId } = await getPump(api);
  return api.get(`/tickets/${openTicketId}`);
}

test('a scanned report opens a ticket that administrators must dispatch', async ({
  openApp,
  connectApi,
}) => {
  const page = await openApp(NURSE);
  await openPumpReport(page, DESCRIPTION);

  await getButton(page, 'Submit report').click();

  await expectRepairProgress(page);
  await expect(getButton(page, /Submitted.*EQ-00872/)).toBeVisible();
  expect(await getPumpTicket(await connectApi(NURSE))).toMatchObject({
    status: 'submitted',
    description: DESCRIPTION,
    asset: { status: 'under_repair' },
    requiredAction: 'dispatch',
  });
  await expect(getText(await openApp(ADMINISTRATOR), DESCRIPTION)).toBeVisible();
});

test('a report takes three taps from the opening screen', async ({ openApp }) => {
  const page = await openApp(NURSE);
  const getTapCount = await countTaps(page);

  await getButton(page, /^Scan/).click();
  await scanCode(page, PUMP_BARCODE);
  await getButton(page, 'Won’t turn on').click();
  await getButton(page, 'Submit report').click();

  await expect(getButton(page, /Submitted.*EQ-00872/)).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test("another department's asset cannot be reported", async ({ openApp, connectApi }) => {
  const page = await openApp(OTHER_WARD_NURSE);
  await openScanner(page);

  await scanCode(page, PUMP_BARCODE);

  await expect(getText(page, "Not your department's asset")).toBeVisible();
  expect((await getPump(await connectApi(NURSE))).openTicketId).toBeNull();
});

test('a scrapped asset cannot be reported', async ({ openApp, connectApi }) => {
  await scrapPump(await connectApi(NURSE), await connectApi(WARD_APPROVER));
  const page = await openApp(NURSE);
  await openScanner(page);

  await scanCode(page, PUMP_BARCODE);

  await expect(getText(page, 'This asset is scrapped')).toBeVisible();
  await expect(getButton(page, 'Submit report')).toBeHidden();
});

test('a report by picker leaves no form behind Repair progress', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await openTab(page, 'Report');
  await getButton(page, /Pick from list/).click();
  await selectAsset(page);
  await getField(page, 'What is wrong?').fill(DESCRIPTION);
  await getButton(page, 'Submit report').click();
  await expectRepairProgress(page);

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Scan the asset label')).toBeVisible();
  await expect(getButton(page, /Submitted.*EQ-00872/)).toBeVisible();
});

test('a retry after a dropped response creates one ticket', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await openPumpReport(page, DESCRIPTION);
  const restoreNetwork = await dropResponses(page, '/tickets');
  await getButton(page, 'Submit report').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await restoreNetwork();

  await getButton(page, 'Retry').click();

  await expectRepairProgress(page);
  await expect(getButton(page, /Submitted.*EQ-00872/)).toHaveCount(1);
});

test('a failed photo is added to the same ticket by Retry', async ({ openApp, connectApi }) => {
  const page = await openApp(NURSE);
  await openPumpReport(page, DESCRIPTION);
  await takePhoto(page);
  const restoreNetwork = await failRequests(page, '/media');
  await getButton(page, 'Submit report').click();
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await restoreNetwork();

  await getButton(page, 'Retry').click();

  await expectRepairProgress(page);
  expect((await getPumpTicket(await connectApi(NURSE))).photos).toHaveLength(1);
});

test('a draft with a photo is submitted after a restart', async ({ openApp, connectApi }) => {
  const page = await openApp(NURSE);
  await openPumpReport(page, DESCRIPTION);
  await page.getByRole('radio', { name: /Urgent/ }).click();
  await takePhoto(page);

  await page.reload();
  await openTab(page, 'Report');
  await getButton(page, /Finish your report/).click();
  await getButton(page, 'Submit report').click();

  await expectRepairProgress(page);
  expect(await getPumpTicket(await connectApi(NURSE))).toMatchObject({
    description: DESCRIPTION,
    urgency: 'urgent',
    photos: [{ photoType: 'fault' }],
  });
});

test('a report that conflicts with a newer ticket becomes its comment', async ({
  openApp,
  connectApi,
}) => {
  const administrator = await connectApi(ADMINISTRATOR);
  const page = await openApp(NURSE);
  await openPumpReport(page, DESCRIPTION);
  await reportPump(administrator, 'Found damaged on the morning round.');

  await getButton(page, 'Submit report').click();
  await getButton(page, 'Add mine as a comment').click();

  await expectRepairProgress(page);
  const { events } = await getPumpTicket(administrator);
  expect(events).toContainEqual(expect.objectContaining({ note: DESCRIPTION }));
});
