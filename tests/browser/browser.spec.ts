import { expect, test } from '@playwright/test';
import { button, openTab } from '@/scripts/drive/controls';
import { checklistOf, launch } from '@/scripts/drive/phone';
import { tour } from '@/scripts/drive/tour';
import { openDocuments, text } from './support';

test('every screen works offline, and nothing is asked of another host', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  const errors: unknown[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => errors.push(error));
  await launch(page);
  await expect(button(page, 'Close setup')).not.toBeEmpty();
  await page.evaluate(() =>
    Promise.all([...document.fonts].map((font) => font.load())).then(() => {}),
  );
  await context.setOffline(true);
  await tour(page, 'en', async () => {});
  expect([...origins]).toEqual([baseURL]);
  expect(errors).toEqual([]);
});

test('a second tab waits for the first, and then opens its work', async ({ page, context }) => {
  await openDocuments(page, [{ title: 'Resume' }]);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Already open in another tab')).toBeVisible();
  await page.getByTestId('item-state').click();
  await expect(button(page, 'Resume: In progress')).toBeVisible();
  await page.close();
  await openTab(second, 'Documents');
  await expect(button(second, 'Resume: In progress')).toBeVisible();
});

test('a full disk shows a toast and keeps the previous state', async ({ page }) => {
  await openDocuments(page, [{ title: 'Resume' }]);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.getByTestId('item-state').click();
  await expect(page.getByRole('status')).toContainText('Could not save');
  await expect(button(page, 'Resume: To do')).toBeVisible();
});

test('the summary is copied, and printed with the user’s text as text', async ({ page }) => {
  await launch(
    page,
    checklistOf([{ title: '<b>R&D</b>', licenseNumber: '123456', notes: 'private' }]),
  );
  await button(page, 'Export').click();
  await button(page, 'Copy').click();
  await expect(page.getByRole('status')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Goal: Job change\nTarget date: 2027-03-07\n\nOther\n☐ <b>R&D</b> — 123456\n\nGenerated on 2027-01-06',
  );
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('p').last()).toHaveText('☐ <b>R&D</b> — 123456');
});
