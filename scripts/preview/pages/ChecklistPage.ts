import type { Locator } from '@playwright/test';

import type { ChecklistGroup, Verdict } from '@/types/report';

import { Controls } from './Controls';

export class ChecklistPage extends Controls {
  getGroupChip(group: ChecklistGroup): Locator {
    return this.page.getByRole('tab', { name: this.t(`checklist.group.${group}`) });
  }

  setVerdict(itemText: string, verdict: Verdict): Promise<void> {
    return this.getRadio(this.t(`verdict.${verdict}`), this.getCard(itemText)).click();
  }

  /** Jumps to the second group first, because the list renders only the rows near the viewport. */
  async openCustomItemSheet(): Promise<void> {
    await this.getGroupChip('ac').click();
    await this.getButton(this.t('checklist.addItem')).first().click();
  }

  openCamera(itemText: string): Promise<void> {
    return this.getButton(this.t('camera.addPhoto'), this.getCard(itemText)).click();
  }

  /** Takes the item's first photo, and leaves it open in the viewer. */
  async addCaptionedPhoto(itemText: string, caption: string): Promise<void> {
    await this.openCamera(itemText);
    await this.tapButton(this.t('camera.shutter'));
    await this.tapButton(this.t('camera.viewPhotos', { count: 1 }));
    await this.fillFields({ caption });
  }
}
