import { buildSignableReport, buildString, buildUnmeasuredString } from '@/test/builders';

import { buildRows, renderReport } from './support/renderReport';

const renderStrings = (...strings) => renderReport(buildSignableReport({ strings }));

function renderRow(measurement) {
  return /MPPT 1 (.*?) G irradiance/.exec(renderStrings(measurement).text)[1];
}

function listPlottedMarkers(measurement) {
  const plot = /<svg class="plot".*?<\/svg>/.exec(renderStrings(measurement).html)?.[0] ?? '';
  return [...plot.matchAll(/class="marker (\w+)/g)].map(([, name]) => name);
}

test('a row has readings, expected values, deviations and the status', () => {
  expect(renderRow(buildString({ vocV: 374.25 }))).toBe(
    '10 Correct 800 45 374.25 (376.0) −0.5 8 (8.00) 0.0 &gt;199 (500 V) &gt;199 (500 V) 0.2 OK',
  );
});

test.each([
  ['Flagged', buildString({ insNegMOhm: 0.8, insNegIsOverRange: false })],
  ['Flagged', buildString({ irradianceWm2: 300, polarityOk: false })],
  ['Open', buildString({ irradianceWm2: 300, insPosMOhm: null })],
  ['OK, Isc not compared', buildString({ irradianceWm2: 300 })],
])('a row ends in the status %s', (expectedStatus, measurement) => {
  expect(renderRow(measurement).split(' 0.2 ')[1]).toBe(expectedStatus);
});

test('the key figures count a string without an Isc comparison apart', () => {
  const { text } = renderStrings(buildString(), buildString({ id: 'dim', irradianceWm2: 300 }));
  expect(text).toContain('1 OK, 1 OK with Isc not compared');
});

test('an unmeasured string claims no test voltage', () => {
  expect(renderRow(buildUnmeasuredString())).not.toContain('500 V');
});

test('only the values outside their limit are marked', () => {
  const { html } = renderStrings(buildString({ vocV: 340 }));
  const flaggedValues = [...html.matchAll(/class="flagged">(.*?)</g)].map(([, value]) => value);
  expect(flaggedValues).toEqual(['340', '−9.6']);
});

test('a long label prints on one line above its row', () => {
  expect(renderStrings(buildString({ label: 'Garage roof, south side' })).html).toMatch(
    /width:698px[^>]*><p class="strong">Garage roof, south side</,
  );
});

test('each further page repeats the table header and the inverter', () => {
  const { pageTexts } = renderStrings(...buildRows(60, buildString));
  expect(pageTexts[3]).toMatch(
    /measurements \(continued\) String Modules .* Inverter 1 \(continued\)/,
  );
});

test.each([
  [357.2, ['within']],
  [350, ['outside']],
  [100, ['below']],
  [500, ['above']],
  [null, []],
])('the chart marks a Voc of %s V as %j', (vocV, expectedMarkers) => {
  expect(listPlottedMarkers(buildString({ vocV }))).toEqual(expectedMarkers);
});

test('the applied limits are stated', () => {
  expect(renderStrings(buildString()).text).toContain('At least 0.5 MΩ at 250 V, 1 MΩ at 500 V');
});
