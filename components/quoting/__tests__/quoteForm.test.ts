import { buildBlankValues, quoteSchema, selectTemplates, toTemplateValues } from '../quoteForm';

function parseForm(values) {
  return quoteSchema.safeParse({ ...buildBlankValues('2027-01-17'), ...values });
}

function buildQuote(fields) {
  return { priceCents: 25000, estHours: 24, note: '', warrantyMonths: null, ...fields };
}

test('a price alone makes a quote with the default time and validity', () => {
  expect(parseForm({ priceCents: '250' }).data).toEqual({
    priceCents: 25000,
    estHours: 24,
    note: '',
    validUntil: '2027-01-17',
    warrantyMonths: null,
    earliestDropOffDate: null,
  });
});

test('a blank line of a breakdown counts as zero', () => {
  const { data } = parseForm({ priceCents: '250', partsCents: '150', labourCents: '100' });

  expect(data.breakdown).toEqual({ partsCents: 15000, labourCents: 10000, feesCents: 0 });
});

test('a breakdown that misses the price names both amounts', () => {
  const { error } = parseForm({ priceCents: '250', partsCents: '150', labourCents: '99.99' });

  expect(error.issues.map((issue) => issue.message)).toEqual([
    'These add up to S$249.99, but your price is S$250.',
  ]);
});

test('an unedited template sends the same amounts', () => {
  const breakdown = { partsCents: 100025, labourCents: 25025, feesCents: 0 };
  const quote = buildQuote({ priceCents: 125050, breakdown, partsGrade: 'oem', warrantyMonths: 6 });

  expect(parseForm(toTemplateValues(quote)).data).toMatchObject(quote);
});

test('templates leave out a repeat of a newer quote', () => {
  const quotes = [
    buildQuote({ id: 'a' }),
    buildQuote({ id: 'b' }),
    buildQuote({ id: 'c', estHours: 2 }),
  ];

  expect(selectTemplates(quotes).map((quote) => quote.id)).toEqual(['a', 'c']);
});
