import { test as baseTest, expect } from '@playwright/test';

/** Fails a test whose page logs an error or a warning. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
