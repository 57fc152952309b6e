import { buildAsset, buildPage } from '../../tests/support/builders';
import { ADMINISTRATOR } from '../support/accounts';
import { getText, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { replaceResponses } from '../support/network';

const LONG_NAME = 'Extracorporeal membrane oxygenation console with heater and cooler unit';

test('a long name beside a badge', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  const assets = [
    buildAsset({ id: 'first', name: LONG_NAME, status: 'under_repair' }),
    buildAsset({ id: 'second', name: LONG_NAME }),
    buildAsset({ id: 'third' }),
  ];
  await replaceResponses(page, '/assets', buildPage(assets));

  await openTab(page, 'Assets');

  await getText(page, LONG_NAME).first().waitFor();
  await captureScreen(page, 'assets/list-long-names');
});
