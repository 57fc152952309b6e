import { buildImportJob } from '../../tests/support/importBuilders';
import { ADMINISTRATOR } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getText } from '../support/app';
import { PUMP_ASSET_NO } from '../support/assets';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  answerImportQuestion,
  chooseImportFile,
  IRREGULAR_INVENTORY_CSV,
  mapImportColumn,
} from '../support/inventory';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';

const RUNNING_JOB = buildImportJob({
  status: 'running',
  dryRun: false,
  totalRowCount: 5000,
  processedRowCount: 5000,
  savedRowCount: 2000,
});
// Node cannot encode cp1251, so the name is given as the Latin-1 letters of its bytes.
const CP1251_CSV = Buffer.from(
  `Asset number;Name;Department;Price\n${PUMP_ASSET_NO};Èíôóçèîííûé íàñîñ;ICU;4.250\n`,
  'latin1',
);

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
  await getButton(page, /2 answers/).click();
  await captureScreen(page, 'inventory/import-answers');

  const restoreResponses = await replaceResponses(page, /^\/asset-imports\/[^/]+$/, RUNNING_JOB);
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
  const releaseRequests = await holdRequests(page, '/assets/labels');
  await getButton(page, 'Print').click();
  await captureScreen(page, 'inventory/labels-submitting');
  await releaseRequests();
  await getText(page, /more than 1,000/).waitFor();
  await captureScreen(page, 'inventory/labels-too-many');
  await goOffline(page);
  await captureScreen(page, 'inventory/labels-offline');
});

test('import of a Cyrillic file that updates an asset', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Import assets');
  const stopFailing = await failRequests(page, '/asset-imports');
  const releaseRequests = await holdRequests(page, '/asset-imports');
  await chooseImportFile(page, 'prices.csv', CP1251_CSV);
  await getText(page, 'Sending the file').waitFor();
  await captureScreen(page, 'inventory/import-file-submitting');
  await releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'inventory/import-file-error');
  await stopFailing();
  await getButton(page, 'Retry').click();

  await getText(page, 'Cyrillic').waitFor();
  await captureScreen(page, 'inventory/import-language');
  await answerImportQuestion(page, /^Cyrillic/);
  await getText(page, 'Decimal comma').waitFor();
  await captureScreen(page, 'inventory/import-decimal-separator');
  await answerImportQuestion(page, /^Decimal comma/);
  await getText(page, 'Инфузионный насос').waitFor();
  await captureScreen(page, 'inventory/import-update-preview');
  await getButton(page, 'Import 1 asset').click();
  await getButton(page, 'View assets').waitFor();
  await captureScreen(page, 'inventory/import-update-result');
});
