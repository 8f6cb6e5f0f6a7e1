import type { ReportSummary } from '@/types/report';

import { removeDiacritics, transliterate } from './transliterate';

/** Computed on the first search, so that neither start-up nor later keystrokes pay for it. */
const searchTexts = new WeakMap<ReportSummary, string>();

/** The reports whose customer or site contains every word of `query`. */
export function searchReports(reports: ReportSummary[], query: string): ReportSummary[] {
  const words = query.split(/[\s,.\uFFFC]+/).filter((word) => word !== '');
  if (words.length === 0) return reports;
  const spellingsByWord = words.map(listSpellings);
  return reports.filter((report) => {
    const searchText = getSearchText(report);
    return spellingsByWord.every((spellings) =>
      spellings.some((spelling) => searchText.includes(spelling)),
    );
  });
}

function getSearchText(report: ReportSummary): string {
  let searchText = searchTexts.get(report);
  if (searchText === undefined) {
    const { customerName, siteStreet, sitePostcode, siteCity } = report;
    const text = `${customerName} ${siteStreet} ${sitePostcode} ${siteCity}`;
    searchText = listSpellings(text).join(' ');
    searchTexts.set(report, searchText);
  }
  return searchText;
}

function listSpellings(text: string): string[] {
  return [removeDiacritics(text).toLowerCase(), transliterate(text).toLowerCase()];
}
