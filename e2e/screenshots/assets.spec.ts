import { ADMINISTRATOR, ENGINEER, NURSE, SECOND_ADMINISTRATOR } from '../support/accounts';
import { getButton, getField, getText, openTab } from '../support/app';
import { getPump, openAsset, searchAssets, selectAsset, selectMenuItem } from '../support/assets';
import { captureScreen } from '../support/capture';
import { captureDetailStates } from '../support/detailStates';
import { expect, test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { captureListStates } from '../support/listStates';

const ASSET_PATH = /^\/assets\/[^/]+$/;

test('assets and the new asset form', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await captureListStates(page, { name: 'assets/list', path: '/assets', rowName: /EQ-/ }, () =>
    openTab(page, 'Assets'),
  );
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'assets/list-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'All departments').click();
  await expect(page.getByRole('radio', { name: 'ICU' })).toBeVisible();
  await captureScreen(page, 'assets/department-picker');
  await getButton(page, 'Close').click();
  await searchAssets(page, 'Lithotripter');
  await expect(getText(page, 'No matching assets')).toBeVisible();
  await captureScreen(page, 'assets/list-no-matches');

  await getButton(page, 'Add asset').click();
  await captureScreen(page, 'assets/form');
  await getButton(page, 'Add asset').click();
  await captureScreen(page, 'assets/form-invalid');
});

test('asset detail in each status', async ({ openApp, connectApi }) => {
  const api = await connectApi(ADMINISTRATOR);
  const page = await openApp(ADMINISTRATOR);
  for (const status of ['under_repair', 'out_of_service', 'scrapped']) {
    const { items } = await api.get(`/assets?status=${status}`);
    await openAsset(page, items[0].assetNo);
    await captureScreen(page, `assets/detail-${status.replaceAll('_', '-')}`);
    await getButton(page, 'Back').click();
  }

  const detail = { name: 'assets/detail', path: ASSET_PATH, notFoundCode: 'asset_not_found' };
  await captureDetailStates(page, detail, () => selectAsset(page));
  await getText(page, 'Show all changes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assets/detail-histories');
  await page.getByRole('tab', { name: /Documents/ }).click();
  await getButton(page, 'Contract 1 of 1').evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'assets/detail-documents');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'assets/detail-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Show all changes').click();
  await expect(getText(page, 'Added to the inventory')).toBeVisible();
  await captureScreen(page, 'assets/history');
});

test('asset detail for other roles', async ({ openApp, connectApi }) => {
  const nursePage = await openApp(NURSE);
  await openAsset(nursePage);
  await getText(nursePage, /^Due /).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(nursePage, 'assets/detail-nurse');

  const { items } = await (await connectApi(ENGINEER)).get('/pm-tasks?status=due');
  const engineerPage = await openApp(ENGINEER);
  await openAsset(engineerPage, items[0].assetNo);
  await captureScreen(engineerPage, 'assets/detail-maintenance-due');
});

test('an edit conflict and extreme values', async ({ openApp, connectApi }) => {
  const api = await connectApi(SECOND_ADMINISTRATOR);
  const page = await openApp(ADMINISTRATOR);
  await openAsset(page);
  await selectMenuItem(page, 'Edit');
  await getField(page, 'Name').fill(
    'Magnetic resonance conditional volumetric infusion workstation',
  );
  await getField(page, 'Location').fill('Electrophysiology laboratory, preparation room 2');
  await getText(page, 'High risk').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assets/form-edit');
  await captureFormStates(page, {
    name: 'assets/form',
    path: ASSET_PATH,
    submitLabel: 'Save changes',
  });

  const { id, version } = await getPump(api);
  await api.patch(`/assets/${id}`, { version, location: 'Cath lab', price: '128400000.00' });
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Save my changes')).toBeVisible();
  await captureScreen(page, 'assets/form-conflict');
  await getButton(page, 'Save my changes').click();
  await expect(getButton(page, 'Report a repair')).toBeVisible();
  await captureScreen(page, 'assets/detail-extremes');
});
