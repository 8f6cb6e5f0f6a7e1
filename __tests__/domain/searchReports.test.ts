import { searchReports } from '@/domain/searchReports';

const REPORTS = [
  {
    customerName: 'Jonas Müller',
    siteStreet: 'Am Hang 2',
    sitePostcode: '80331',
    siteCity: 'München',
  },
  {
    customerName: 'René Weiß',
    siteStreet: 'Lindenstraße 14',
    sitePostcode: '79104',
    siteCity: 'Freiburg',
  },
  { customerName: 'Eva Kroeger', siteStreet: 'Am Hang 9', sitePostcode: '24103', siteCity: 'Kiel' },
];

function findNames(query) {
  return searchReports(REPORTS, query).map(({ customerName }) => customerName);
}

it.each(['muller', 'mueller', 'MÜLLER', 'Mu\u0308ller', 'müll'])('finds Müller by %s', (query) => {
  expect(findNames(query)).toEqual(['Jonas Müller']);
});

it.each(['rene', 'weiss', 'lindenstrasse', '79104', 'freiburg'])(
  'finds René Weiß by %s',
  (query) => {
    expect(findNames(query)).toEqual(['René Weiß']);
  },
);

it('finds a name that is stored without its umlaut', () => {
  expect(findNames('Kröger')).toEqual(['Eva Kroeger']);
});

it('requires every word, in any order', () => {
  expect(findNames('kiel hang')).toEqual(['Eva Kroeger']);
});

it('keeps the order of the list', () => {
  expect(findNames('hang')).toEqual(['Jonas Müller', 'Eva Kroeger']);
});

it('ignores the punctuation and placeholder that dictation adds', () => {
  expect(findNames('Müller, München.\uFFFC')).toEqual(['Jonas Müller']);
});

it('returns every report for a blank query', () => {
  expect(searchReports(REPORTS, '  ')).toEqual(REPORTS);
});

it('returns no report for an unknown word', () => {
  expect(findNames('hamburg')).toEqual([]);
});
