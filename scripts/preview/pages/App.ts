import type { Page } from '@playwright/test';

import { buildSampleProfile } from '@/dev/samples/buildSampleProfile';
import type { Switches } from '@/dev/types';
import type { StepId } from '@/domain/workflow/steps';
import type { Language } from '@/types/profile';
import type { ReportDetails } from '@/types/report';
import type { DeviceLocale } from '@/types/services';
import { createLocalization } from '@/utils/localization';

import { ChecklistPage } from './ChecklistPage';
import { Controls } from './Controls';
import { ReportListPage } from './ReportListPage';
import { SignaturesPage } from './SignaturesPage';
import { StringsPage } from './StringsPage';

export const BROWSER_LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

const DEVICE_LOCALES: Record<Language, DeviceLocale> = {
  en: { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' },
  de: { languageCodes: ['de'], regionCode: 'DE', decimalSeparator: ',' },
};
const HIDDEN = { state: 'hidden' } as const;
const PDF_TIMEOUT_MS = 90_000;

export interface StoredData {
  reports?: ReportDetails[];
  hasProfile?: boolean;
}

/** The preview, in a page whose locale is `BROWSER_LOCALES[language]`. */
export class App extends Controls {
  readonly language: Language;
  readonly reportList = new ReportListPage(this.page, this.t);
  readonly checklist = new ChecklistPage(this.page, this.t);
  readonly strings = new StringsPage(this.page, this.t);
  readonly signatures = new SignaturesPage(this.page, this.t);

  constructor(page: Page, language: Language) {
    super(page, createLocalization(language, DEVICE_LOCALES[language]).t);
    this.language = language;
  }

  async openPath(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
    await this.page.getByRole('progressbar', { name: this.t('reports.opening') }).waitFor(HIDDEN);
    await this.page.getByRole('progressbar', { name: this.t('reports.loading') }).waitFor(HIDDEN);
  }

  /** Suspends the app. Call `openPath` afterwards. */
  async storeData({ reports = [], hasProfile = false }: StoredData): Promise<void> {
    await this.page.goto('/');
    await this.page.evaluate((rows) => window.helioproofPreview.storeReports(rows), reports);
    if (!hasProfile) return;
    await this.page.evaluate(
      (profile) => window.helioproofPreview.storeProfile(profile, { hasLogo: true }),
      buildSampleProfile(this.language),
    );
  }

  /** Stores the report and a profile, then opens `subpath` below the report's route. */
  async openReport(details: ReportDetails, subpath = ''): Promise<void> {
    await this.storeData({ reports: [details], hasProfile: true });
    await this.openPath(`/reports/${details.report.id}${subpath}`);
  }

  setSwitches(changes: Partial<Switches>): Promise<void> {
    return this.page.evaluate((values) => window.helioproofPreview.setSwitches(values), changes);
  }

  tapNextStep(stepId: StepId): Promise<void> {
    return this.tapButton(this.t('step.next', { step: this.t(`step.${stepId}`) }));
  }

  waitForPdf(): Promise<void> {
    return this.getButton(this.t('pdfStep.mail')).waitFor({ timeout: PDF_TIMEOUT_MS });
  }
}
