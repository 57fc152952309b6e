import { NURSE } from '../support/accounts';
import { signOut } from '../support/administration';
import { getButton, getField, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

const CODE_PATTERN = /Code: (\w{4}-\w{4})/;

test('a forgotten password is replaced with the code from the mail', async ({ openApp, stack }) => {
  const page = await openApp();
  await getField(page, 'Account name').fill(NURSE);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  const readCode = () => CODE_PATTERN.exec(stack.listMails().join())?.[1];
  await expect.poll(readCode).toBeDefined();

  await getField(page, 'Code').fill(readCode()!);
  await getField(page, 'New password').fill('a replaced password');
  await getButton(page, 'Save and sign in').click();

  await signOut(page);
  await signIn(page, NURSE, 'a replaced password');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
});
