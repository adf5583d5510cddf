import { buildHistoryHtml } from '../historyHtml';
import { buildHistory, buildRecord } from './fixtures';

const MARKUP = '<img src="x">';

test.each(['workDone', 'workshopName'])('markup in %s stays text', (field) => {
  const html = buildHistoryHtml(buildHistory([buildRecord({ [field]: MARKUP })]));

  expect(html).toContain('&#60;img src=&#34;x&#34;&#62;');
  expect(html).not.toContain('<img');
});

test("markup in the vehicle's name stays text", () => {
  const history = buildHistory([]);

  expect(
    buildHistoryHtml({ ...history, vehicle: { ...history.vehicle, make: MARKUP } }),
  ).not.toContain('<img');
});

test.each([
  ['job-1', 'Recorded by workshop'],
  [null, 'Added by owner'],
])('a record whose jobId is %s is marked %j', (jobId, expectedMark) => {
  expect(buildHistoryHtml(buildHistory([buildRecord({ jobId })]))).toContain(
    `>${expectedMark}</span>`,
  );
});

test('the total adds the known prices', () => {
  const records = [125_050, null, 8_850].map((priceCents) => buildRecord({ priceCents }));

  expect(buildHistoryHtml(buildHistory(records))).toContain('S$1,339<');
});

test('without prices the document holds no amount', () => {
  expect(buildHistoryHtml(buildHistory([buildRecord()], false))).not.toContain('S$');
});
