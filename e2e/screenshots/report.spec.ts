import { CAMERA_PERMISSION_KEY } from '../../dev/stand-ins/controls';
import { ADMINISTRATOR, NURSE, OTHER_WARD_NURSE, WARD_APPROVER } from '../support/accounts';
import { getButton, getField, openTab, scanCode, takePhoto } from '../support/app';
import { getPump, PUMP_BARCODE } from '../support/assets';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { captureListStates } from '../support/listStates';
import { failRequests, holdRequests } from '../support/network';
import { findAsset, openPumpReport, openScanner, reportPump, scrapPump } from '../support/report';

test('Report tab and picker', async ({ openApp }) => {
  const page = await openApp(NURSE);
  const tab = { name: 'report/tab', path: '/tickets', rowName: /EQ-/ };
  await captureListStates(page, tab, () => openTab(page, 'Report'));
  const picker = { name: 'report/picker', path: '/assets', rowName: /EQ-/ };
  await captureListStates(page, picker, () => getButton(page, /Pick from list/).click());
  await page.getByRole('searchbox').fill('gramophone');
  await captureScreen(page, 'report/picker-no-matches', 'No matching assets');
});

test('Repair progress', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openTab(page, 'Report');
  const list = { name: 'report/progress', path: '/tickets', rowName: /EQ-/ };
  await captureListStates(page, list, () => getButton(page, 'See all').click());
  await page.getByRole('searchbox').fill('gramophone');
  await captureScreen(page, 'report/progress-no-matches', 'No matching repairs');
  await page.getByRole('searchbox').fill('surgical light');
  await captureScreen(page, 'report/progress-search', 'Signed off');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('radio', { name: 'In repair' }).click();
  await captureScreen(page, 'report/progress-on-hold', 'On hold');
});

test('Scanner and its results', async ({ openApp, connectApi }) => {
  const nurse = await connectApi(NURSE);
  const { serialNo, departmentId } = await getPump(nurse);
  const reportedAsset = await findAsset(nurse, 'under_repair');
  const otherAsset = await findAsset(await connectApi(OTHER_WARD_NURSE), 'in_use');
  const page = await openApp(NURSE);

  async function captureResult(name: string, code: string, title: string) {
    await scanCode(page, code);
    await captureScreen(page, `report/scan-${name}`, title);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openScanner(page);
  await captureScreen(page, 'report/scanner', 'Point at the QR code');
  await captureResult('already-reported', reportedAsset.barcode, 'Already reported');
  await captureResult('inferred', serialNo, 'Is this the asset?');
  await captureResult('not-found', '5012345678900', 'No asset found');
  await captureResult('other-department', otherAsset.barcode, "Not your department's asset");
  await scrapPump(nurse, await connectApi(WARD_APPROVER));
  await captureResult('scrapped', PUMP_BARCODE, 'This asset is scrapped');
  const administrator = await connectApi(ADMINISTRATOR);
  await administrator.post('/assets', {
    assetNo: 'EQ-09000',
    name: 'Monitor',
    serialNo,
    departmentId,
  });
  await captureResult('ambiguous', serialNo.toLowerCase(), 'Several assets match');
  await failRequests(page, /by-code/);
  await captureResult('failed', 'EQ-00872', 'Couldn’t check this code');
  await page.context().setOffline(true);
  await captureResult('offline', 'EQ-09000', 'You’re offline');
  await getButton(page, 'Type code').click();
  await captureScreen(page, 'report/scanner-typed-code', 'Find asset');
});

test('Scanner without camera permission', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await page.evaluate((key) => localStorage.setItem(key, 'blocked'), CAMERA_PERMISSION_KEY);
  await openScanner(page);
  await captureScreen(page, 'report/scanner-permission', 'Camera access is off');
});

test('Report form', async ({ openApp, connectApi }) => {
  const administrator = await connectApi(ADMINISTRATOR);
  const page = await openApp(NURSE);
  await openPumpReport(page, '');
  await getButton(page, 'Submit report').click();
  await captureScreen(page, 'report/form-invalid', 'Say what is wrong');
  await getField(page, 'What is wrong?').fill(
    'Door latch does not close, so the pump will not start.',
  );
  await takePhoto(page);
  await takePhoto(page);
  await captureScreen(page, 'report/form', '2 of 6');
  await captureFormStates(page, {
    name: 'report/form',
    path: '/tickets',
    submitLabel: 'Submit report',
  });

  const { id, version } = await reportPump(administrator, 'Found damaged on the morning round.');
  await getButton(page, 'Submit report').click();
  await captureScreen(page, 'report/form-conflict', 'morning round');
  await getButton(page, 'Close').click();
  await administrator.post(`/tickets/${id}/actions`, {
    type: 'cancel',
    version,
    note: 'Wrong pump.',
  });

  await failRequests(page, '/media');
  const releaseUploads = await holdRequests(page, '/media');
  await getButton(page, 'Submit report').click();
  await captureScreen(page, 'report/form-uploading', 'Adding photos');
  await releaseUploads();
  await captureScreen(page, 'report/form-photo-failed', 'Continue without them');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'report/tab-draft', 'Finish your report');
  await getButton(page, /Finish your report/).click();
  await captureScreen(page, 'report/form-restored', 'was kept');
});
