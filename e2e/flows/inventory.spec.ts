import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { ADMINISTRATOR } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  answerImportQuestion,
  chooseImportFile,
  IRREGULAR_INVENTORY_CSV,
  mapImportColumn,
} from '../support/inventory';

const WORKBOOK_SCRIPT = `
import io, sys, xlsxwriter
file = io.BytesIO()
with xlsxwriter.Workbook(file) as workbook:
    for department, name in [("Cardiology", "Holter recorder"), ("ICU", "Blood warmer")]:
        sheet = workbook.add_worksheet(department)
        sheet.write_row(0, 0, ["Asset number", "Name", "Department"])
        sheet.write_row(1, 0, [department + "-1", name, department])
sys.stdout.buffer.write(file.getvalue())
`;

test('an irregular CSV is imported with the answers given, without its invalid row', async ({
  openApp,
  connectApi,
}) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Import assets');

  await chooseImportFile(page, 'register.csv', IRREGULAR_INVENTORY_CSV);
  await mapImportColumn(page, 'Inv.', 'Asset number');
  await answerImportQuestion(page, /^Day first/);
  await answerImportQuestion(page, /^Create/);
  await expect(getText(page, 'Row 6 · Status')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Skip 1 row' }).click();
  await getButton(page, 'Import 2 assets').click();

  await expect(page.getByRole('heading', { name: '2 assets imported' })).toBeVisible();
  const api = await connectApi(ADMINISTRATOR);
  expect(await api.get('/assets/by-code/00417')).toMatchObject({
    name: 'Dialysis machine',
    departmentName: 'Renal unit',
    purchaseDate: '2022-04-03',
    price: '18250.50',
  });
  await expect(api.get('/assets/by-code/00419')).rejects.toThrow('asset_not_found');
});

test('choosing another worksheet previews its rows', async ({ openApp, stack }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Import assets');
  await chooseImportFile(page, 'wards.xlsx', execFileSync(stack.python, ['-c', WORKBOOK_SCRIPT]));
  await expect(getText(page, 'Holter recorder')).toBeVisible();

  await getButton(page, /^Sheet/).click();
  await page.getByRole('radio', { name: 'ICU' }).click();

  await expect(getText(page, 'Blood warmer')).toBeVisible();
});

test('the labels of a department download as a PDF', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'People and departments');
  await page.getByRole('tab', { name: 'Departments' }).click();
  await getButton(page, /^Cardiology/).click();
  await getButton(page, 'Print its asset labels').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});
