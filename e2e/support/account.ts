import { expect, inFront } from './app';

export const PASSWORD = 'plumb and level';

export async function submitAccountForm(page, fields) {
  for (const [name, text] of Object.entries(fields)) await inFront(page, `account-${name}`).fill(text);
  await inFront(page, 'account-submit').click();
}

async function enter(page, route, email) {
  await page.goto(route);
  await submitAccountForm(page, { email, password: PASSWORD });
  await expect(page.getByTestId('account-name')).toContainText(email);
  return email;
}

/** Resolves to the new account's address. */
export const register = (page) => enter(page, '/register', `${crypto.randomUUID()}@example.com`);

export const signIn = (page, email) => enter(page, '/account', email);

export const expectSync = (page, text) => expect(inFront(page, 'sync-status')).toContainText(text);
