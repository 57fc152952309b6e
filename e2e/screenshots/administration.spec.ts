import { buildActionSummary, buildPage } from '../../tests/support/builders';
import { ADMINISTRATOR } from '../support/accounts';
import { fillNurseForm, getSheetButton, openFromMe } from '../support/administration';
import { getButton, getField, getText, signIn } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureDetailStates } from '../support/detailStates';
import { test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';

test('people and departments', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  const stopFailing = await failRequests(page, '/users');
  const releaseRequests = await holdRequests(page, '/users');
  await openFromMe(page, 'People and departments');
  await captureScreen(page, 'administration/people-loading');
  await releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'administration/people-error');
  await stopFailing();
  await getButton(page, 'Retry').click();
  await getButton(page, /Aiko Tanaka/).waitFor();
  await captureScreen(page, 'administration/people');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'administration/people-offline');
  await goOnline();
  await page.getByRole('searchbox').fill('nobody');
  await getText(page, 'No matching people').waitFor();
  await captureScreen(page, 'administration/people-no-matches');

  await page.getByRole('tab', { name: 'Departments' }).click();
  await getButton(page, /^Cardiology/).waitFor();
  await captureScreen(page, 'administration/departments');
  await getButton(page, /^Cardiology/).click();
  await captureScreen(page, 'administration/department-form');
  await captureFormStates(page, {
    name: 'administration/department-form',
    path: /^\/departments\/./,
    submitLabel: 'Save',
  });
  await getField(page, 'Name').fill('ICU');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'administration/department-form-invalid', 'already has this name');
});

test('one person', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'People and departments');
  const detail = {
    name: 'administration/person',
    path: /^\/users\/./,
    notFoundCode: 'user_not_found',
  };
  await captureDetailStates(page, detail, () => getButton(page, /Daniel Reyes/).click());
  await getButton(page, 'Issue a new password code').click();
  await getSheetButton(page, 'Issue code').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'administration/setup-code-mailed');
  await getButton(page, 'Done').click();
  await getButton(page, 'Deactivate account').click();
  await captureScreen(page, 'administration/person-deactivate');
  await getSheetButton(page, 'Deactivate').click();
  await getButton(page, 'Reactivate account').waitFor();
  await captureScreen(page, 'administration/person-deactivated');
});

test('a new person', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'People and departments');
  await getButton(page, 'Add person').click();
  await captureScreen(page, 'administration/person-form');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'administration/person-form-invalid');
  await fillNurseForm(page, 'Maria-Magdalena Featherstonehaugh', 'm.featherstonehaugh');
  await captureScreen(page, 'administration/person-form-roles');
  await captureFormStates(page, {
    name: 'administration/person-form',
    path: '/users',
    submitLabel: 'Create account',
  });
  await getButton(page, 'Create account').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'administration/setup-code');
});

test('hospital setup and settings', async ({ openApp }) => {
  const page = await openApp();
  const setupProgress = { hasAssets: false, hasClinicalDepartments: true, hasOtherUsers: false };
  await replaceResponses(page, '/action-summary', buildActionSummary({ setupProgress }));
  await replaceResponses(page, '/tickets', buildPage([]));
  await signIn(page, ADMINISTRATOR);
  await getText(page, 'Set up your hospital').waitFor();
  await captureScreen(page, 'administration/setup-checklist');

  await openFromMe(page, 'Hospital settings');
  await captureScreen(page, 'administration/settings');
  await getButton(page, /^Time zone/).click();
  await page.getByRole('radio', { name: 'New York' }).waitFor();
  await captureScreen(page, 'administration/settings-time-zone');
  await getButton(page, 'Back').click();
  await getButton(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('pound');
  await page.getByRole('radio', { name: 'British Pound' }).waitFor();
  await captureScreen(page, 'administration/settings-currency');
  await page.getByRole('searchbox').fill('doubloon');
  await captureScreen(page, 'administration/settings-no-matches', 'No matches');
  await getButton(page, 'Back').click();

  await getField(page, 'Approval limit · USD').fill('7,500');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'administration/settings-invalid', 'Enter a number');
  await getField(page, 'Approval limit · USD').fill('7500');
  await captureFormStates(page, {
    name: 'administration/settings',
    path: '/settings',
    submitLabel: 'Save',
  });
});
