// What a user does in the import wizard.
import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Has a title row, an unknown heading, ambiguous dates, a new department and an invalid row 6. */
export const IRREGULAR_INVENTORY_CSV = [
  'Riverside equipment register;;;;;',
  ';;;;;',
  'Inv.;Equipment;Ward;Purchased;Price;Status',
  '00417;Dialysis machine ;Renal unit;03/04/2022;18.250,50;In service',
  '00418;Bladder scanner;Cardiology;05/06/2021;N/A;Spare',
  '00419;Blood warmer;Cardiology;07/08/2020;900,00;On loan',
].join('\r\n');

export async function chooseImportFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function mapImportColumn(page: Page, columnName: string, fieldLabel: string) {
  await page.getByRole('button', { name: columnName }).click();
  await page.getByRole('radio', { name: fieldLabel, exact: true }).click();
  await getButton(page, 'Continue').click();
}

export async function answerImportQuestion(page: Page, answer: RegExp) {
  await page.getByRole('radio', { name: answer }).click();
  await getButton(page, 'Continue').click();
}
