import { router, type Href } from 'expo-router';

import type { StepId } from '@/domain/workflow/steps';

/** `field` names the form field or check item that the screen scrolls to. */
function getReportRoute(reportId: string, path: string, field?: string): Href {
  return `/reports/${reportId}${path}${field ? `?field=${field}` : ''}`;
}

export const routes = {
  reportList: '/',
  profile: '/profile',
  overview: (reportId: string) => getReportRoute(reportId, ''),
  step: (reportId: string, stepId: StepId, field?: string) =>
    getReportRoute(reportId, `/${stepId}`, field),
  conditions: (reportId: string, field?: string) => getReportRoute(reportId, '/conditions', field),
  moduleSpec: (reportId: string, moduleSpecId: string, field?: string) =>
    getReportRoute(reportId, `/modules/${moduleSpecId}`, field),
  inverter: (reportId: string, inverterId: string, field?: string) =>
    getReportRoute(reportId, `/inverters/${inverterId}`, field),
  string: (reportId: string, stringId: string, field?: string) =>
    getReportRoute(reportId, `/strings/${stringId}`, field),
  camera: (reportId: string, itemId: string) => getReportRoute(reportId, `/camera/${itemId}`),
  photo: (reportId: string, photoId: string) => getReportRoute(reportId, `/photos/${photoId}`),
} as const;

/** A screen that a link opened has no history, and goes to `parentRoute` instead. */
export function navigateBack(parentRoute: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentRoute);
}
