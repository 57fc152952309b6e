import { ADMINISTRATOR, SECOND_ADMINISTRATOR } from '../support/accounts';
import { getButton, getField, getText, openTab, scanCode } from '../support/app';
import { getPump, openAsset, PUMP_ASSET_NO, PUMP_BARCODE, selectMenuItem } from '../support/assets';
import { expect, test } from '../support/fixtures';

test('two people editing one asset keep both edits', async ({ openApp, connectApi }) => {
  const firstEditor = await openApp(ADMINISTRATOR);
  const secondEditor = await openApp(SECOND_ADMINISTRATOR);
  for (const page of [firstEditor, secondEditor]) {
    await openAsset(page);
    await selectMenuItem(page, 'Edit');
  }
  await getField(firstEditor, 'Location').fill('Cath lab');
  await getField(secondEditor, 'Model').fill('VP-710');
  await getButton(firstEditor, 'Save changes').click();
  await expect(getText(firstEditor, 'Cardiology · Cath lab')).toBeVisible();

  await getButton(secondEditor, 'Save changes').click();
  await expect(secondEditor.getByRole('dialog')).toContainText(/Location: .+ → Cath lab.*Mei Chen/);
  await getButton(secondEditor, 'Save my changes').click();

  await expect(secondEditor.getByRole('heading', { name: PUMP_ASSET_NO })).toBeVisible();
  const pump = await getPump(await connectApi(ADMINISTRATOR));
  expect(pump).toMatchObject({ location: 'Cath lab', model: 'VP-710' });
});

test('a new asset is added once its scanned barcode is unique', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openTab(page, 'Assets');
  await getButton(page, 'Add asset').click();
  await getField(page, 'Name').fill('Bladder scanner');
  await getField(page, 'Asset number').fill('EQ-90001');
  await getButton(page, 'Department: Choose').click();
  await page.getByRole('radio', { name: 'ICU' }).click();
  await getButton(page, 'Scan barcode').click();
  await scanCode(page, PUMP_BARCODE);
  await getButton(page, 'Add asset').click();
  await expect(page.getByRole('alert')).toContainText('Another asset already has this');

  await getField(page, 'Barcode').fill('690999');
  await getButton(page, 'Add asset').click();

  await expect(page.getByRole('heading', { name: 'EQ-90001' })).toBeVisible();
  await expect(getText(page, '690999')).toBeVisible();
});
