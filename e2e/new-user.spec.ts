import { expect } from '@playwright/test';
import { signIn, tap, test, type } from './preview.ts';

const LOGIN = {
  email: 'newcomer@margenfox.test',
  password: 'a long enough password',
};

test("a new user gets from the web sign-up through Amazon's consent to figures on the phone", async ({
  page,
  server,
}) => {
  await page.goto(server.previewUrl);
  const opened = page.context().waitForEvent('page');
  await tap(page, 'Create one on the web');

  const web = await opened;
  await type(web, 'E-mail address', LOGIN.email);
  await tap(web, 'Send link');
  await expect(web.getByText('Check your inbox')).toBeVisible();
  const [link] = (await server.lastMailTo(LOGIN.email)).match(/http\S+/);
  await web.goto(link);
  await type(web, 'New password', LOGIN.password);
  await tap(web, 'Save password');
  await tap(web, 'Continue to Amazon', 'link');
  await tap(web, 'Authorise');
  await expect(web.getByText('Amazon is connected')).toBeVisible();
  await web.close();

  await signIn(page, server, LOGIN);

  await expect(
    page.getByText(/\d+ units without purchase price/),
  ).toBeVisible();
  await expect(page.getByText('Revenue (gross)')).toBeVisible();
});
