import type { Locator } from '@playwright/test';

import { Controls } from './Controls';

export class StringsPage extends Controls {
  getGridCell(label: string, status: 'ok' | 'flagged' | 'open'): Locator {
    return this.getButton(`${this.getTitle(label)}: ${this.t(`stringStatus.${status}`)}`);
  }

  getTitle(label: string): string {
    return `${this.t('string.title')} ${label}`;
  }

  getDictationInput(): Locator {
    return this.getInput(this.t('dictation.readings'));
  }

  async openSetupSheet(): Promise<void> {
    await this.getButton(this.t('stringSetup.title')).first().click();
  }

  async fillSetupSheet(stringsPerMppt: number, moduleCount: number): Promise<void> {
    await this.fillFields({ stringsPerMppt: String(stringsPerMppt) });
    await this.getInput(this.t('stringSetup.modulesPerString')).fill(String(moduleCount));
  }

  async enterDictation(sentence: string): Promise<void> {
    await this.tapButton(this.t('dictation.action'));
    await this.getDictationInput().fill(sentence);
  }

  applyDictation(valueCount: number): Promise<void> {
    return this.tapButton(this.t('dictation.applyValues', { count: valueCount }));
  }
}
