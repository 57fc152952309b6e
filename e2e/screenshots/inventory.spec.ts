import { buildImportJob } from '../../tests/support/importBuilders';
import { ADMINISTRATOR } from '../support/accounts';
import {
  answerImportQuestion,
  chooseImportFile,
  mapImportColumn,
  IRREGULAR_INVENTORY_CSV,
  openFromMe,
} from '../support/administration';
import { getButton, getText } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { failRequests, goOffline, replaceResponses } from '../support/network';

const RUNNING_JOB = buildImportJob({
  status: 'running',
  dryRun: false,
  totalRowCount: 5000,
  processedRowCount: 5000,
  savedRowCount: 2000,
});

test('import wizard and labels', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Import assets');
  await captureScreen(page, 'inventory/import-file');
  await chooseImportFile(page, 'headings.csv', 'Asset number,Name,Department\n');
  await getText(page, 'Nothing was imported').waitFor();
  await captureScreen(page, 'inventory/import-failure');
  await getButton(page, 'Choose another file').click();

  await chooseImportFile(page, 'Equipment_register_2026_final.csv', IRREGULAR_INVENTORY_CSV);
  await getText(page, /Still needed/).waitFor();
  await captureScreen(page, 'inventory/import-columns');
  await mapImportColumn(page, 'Inv.', 'Asset number');
  await getText(page, 'Day first').waitFor();
  await captureScreen(page, 'inventory/import-date-order');
  await answerImportQuestion(page, /^Day first/);
  await getText(page, 'Don’t create').waitFor();
  await captureScreen(page, 'inventory/import-departments');
  await answerImportQuestion(page, /^Create/);
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'inventory/import-problems');
  await page.getByRole('checkbox').click();
  await page.getByRole('tab', { name: 'Preview' }).click();
  await getText(page, 'Bladder scanner').scrollIntoViewIfNeeded();
  await captureScreen(page, 'inventory/import-preview');

  const restoreResponses = await replaceResponses(page, /^\/asset-imports\/.+/, RUNNING_JOB);
  await getButton(page, 'Import 2 assets').click();
  await getText(page, '70% done').waitFor();
  await captureScreen(page, 'inventory/import-progress');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'inventory/import-progress-offline');
  await restoreResponses();
  await goOnline();
  await getButton(page, 'Print labels').waitFor();
  await captureScreen(page, 'inventory/import-result');

  await getButton(page, 'Print labels').click();
  await page.getByRole('radio', { name: 'Label 5' }).click();
  await captureScreen(page, 'inventory/labels');
  await failRequests(page, '/assets/labels', 413, 'too_many_labels');
  await getButton(page, 'Print').click();
  await getText(page, /more than 1,000/).waitFor();
  await captureScreen(page, 'inventory/labels-too-many');
});
