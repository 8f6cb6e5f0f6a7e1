import type { Locator, Page } from '@playwright/test';

import type strings from '@/constants/locales/en.json';
import type { Localization } from '@/utils/localization';

export type FieldName = keyof typeof strings.field;

/** Finds the controls that all screens share, by role and translated name. */
export class Controls {
  readonly page: Page;
  readonly t: Localization['t'];

  constructor(page: Page, t: Localization['t']) {
    this.page = page;
    this.t = t;
  }

  getButton(name: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  /** A row or tile, whose name has more text than `namePart`. */
  getRow(namePart: string): Locator {
    return this.page.getByRole('button', { name: namePart }).first();
  }

  getRadio(name: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('radio', { name, exact: true });
  }

  getCard(title: string): Locator {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true }).first();
  }

  /** Ignores the hidden screens of the navigation stack. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getInput(label: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('textbox', { name: label, exact: true });
  }

  getField(fieldName: FieldName, scope: Page | Locator = this.page): Locator {
    return this.getInput(this.t(`field.${fieldName}`), scope);
  }

  async fillFields(textsByField: Partial<Record<FieldName, string>>): Promise<void> {
    for (const [fieldName, text] of Object.entries(textsByField)) {
      await this.getField(fieldName as FieldName).fill(text);
    }
  }

  /** Leaves the field afterwards, which shows its error at once. */
  async enterInvalidText(fieldName: FieldName, text: string): Promise<void> {
    await this.getField(fieldName).fill(text);
    await this.getField(fieldName).blur();
    await this.page.getByRole('alert').scrollIntoViewIfNeeded();
  }

  tapButton(name: string): Promise<void> {
    return this.getButton(name).click();
  }

  tapDialogButton(name: string): Promise<void> {
    return this.getButton(name, this.page.getByRole('alertdialog')).click();
  }
}
