import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** A string `name` must match exactly. A control in a sheet takes precedence over one behind it. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function tapControl(page: Page, name: string | RegExp, role?: Role): Promise<void> {
  await findControl(page, name, role).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await tapControl(page, new RegExp(`^${name}`), 'tab');
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await findControl(page, label, 'textbox').fill(text);
  }
}
