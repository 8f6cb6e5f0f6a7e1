import type { Locator } from '@playwright/test';

import type { SignatureRole } from '@/types/report';

import { Controls } from './Controls';
import { dragPointer, type RelativePoint } from './dragPointer';

export const SIGNATURE_POINTS: RelativePoint[] = [
  { x: 0.15, y: 0.75 },
  { x: 0.3, y: 0.2 },
  { x: 0.4, y: 0.7 },
  { x: 0.55, y: 0.35 },
  { x: 0.85, y: 0.6 },
];

export class SignaturesPage extends Controls {
  getPad(role: SignatureRole): Locator {
    return this.page.getByRole('img', { name: this.t(`signing.pad.${role}`) });
  }

  drawSignature(role: SignatureRole): Promise<void> {
    return dragPointer(this.getPad(role), SIGNATURE_POINTS);
  }

  confirmSignature(role: SignatureRole): Promise<void> {
    return this.getButton(this.t('common.confirm'), this.getCard(this.t(`role.${role}`))).click();
  }

  async signReport(role: SignatureRole): Promise<void> {
    await this.drawSignature(role);
    await this.confirmSignature(role);
    await this.getPad(role).waitFor({ state: 'hidden' });
  }
}
