import { expect } from '@playwright/test';

import template from '@/constants/checklistTemplate.json';
import type { App } from '@/scripts/preview/pages/App';

// Each step starts on the screen where the previous one ends.

export const CUSTOMER = {
  customerName: 'Katrin Berger',
  siteStreet: 'Lindenstraße 14',
  sitePostcode: '79104',
  siteCity: 'Freiburg',
};
export const PHOTO_CAPTION = 'South roof from the garden';
export const REMARKS = 'Meter cabinet key is with the caretaker.';
export const VOC_BY_LABEL = { '1.1.1': '374.9', '1.2.1': '377.3' };
export const ITEM_TEXTS = template.map(({ text }) => text.en);

export async function createReportWithProfile(app: App) {
  await app.tapButton('New report');
  await app.getRow('Draft available').click();
  await app.tapButton('Set up profile');
  await app.fillFields({ name: 'Daniel Roth', company: 'Roth Solartechnik', model: 'PV-2' });
  await app.getInput('Make').fill('Meterline');
  await app.tapButton('Done');
  await app.waitForPdf();
  await app.tapButton('Back');
  await app.tapButton('Continue: System data');
}

export async function enterSystemData(app: App) {
  await app.fillFields(CUSTOMER);
  await app.tapButton('Add module type');
  await app.fillFields({
    manufacturer: 'Solaris',
    model: 'SN-400',
    pmaxW: '400',
    quantity: '20',
    vocStcV: '40',
    iscStcA: '10',
    betaVocPctPerK: '-0,3',
  });
  await app.tapButton('Done');
  await app.tapButton('Use 8.0');
  await app.tapButton('Add inverter');
  await app.fillFields({
    manufacturer: 'Voltaro',
    model: 'VX 8',
    serial: 'VX8-1001',
    ratedAcKw: '8',
    mpptCount: '2',
  });
  await app.tapButton('Done');
  await app.tapNextStep('visual-inspection');
}

export async function inspectVisually(app: App) {
  await app.checklist.addCaptionedPhoto(ITEM_TEXTS[0], PHOTO_CAPTION);
  await app.tapButton('Back');
  await app.tapButton('Done');
  for (const itemText of ITEM_TEXTS) await app.checklist.setVerdict(itemText, 'pass');
}

export async function measureStrings(app: App) {
  await app.tapNextStep('measurements');
  await app.strings.openSetupSheet();
  await app.strings.fillSetupSheet(1, 10);
  await app.tapButton('Create 2 strings');
  for (const [label, vocV] of Object.entries(VOC_BY_LABEL)) {
    await app.strings.getGridCell(label, 'open').click();
    await app.fillFields({ irradianceWm2: '800', moduleTempC: '45', vocV, iscA: '8.05' });
    await app.getRadio('Yes').click();
    await app.fillFields({ insPosMOhm: '>199', insNegMOhm: '>199' });
    await app.tapButton('Back');
    await expect(app.strings.getGridCell(label, 'ok')).toBeVisible();
  }
  await app.tapNextStep('result');
}

export async function recordResultAndSign(app: App) {
  await app.getRadio('Passed').click();
  await app.fillFields({ remarks: REMARKS });
  await app.tapNextStep('signatures');
  await app.signatures.signReport('inspector');
  await app.getField('printedName').fill('Jonas Berger');
  await app.signatures.signReport('customer');
}
