import Papa from 'papaparse';

import type { ServiceRecord } from '@/services/api/generated';
import { formatAmount } from '@/utils/price';

import { formatSource, type HistoryExport } from './records';

// Without it, Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula that holds a line break, and the full-width signs.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

interface CsvColumn {
  title: string;
  getValue: (record: ServiceRecord) => string | number | null;
}

const PRICE_COLUMN: CsvColumn = {
  title: 'Price (SGD)',
  getValue: ({ priceCents }) =>
    priceCents === null ? null : formatAmount(priceCents).replaceAll(',', ''),
};

/** Returns one row for each record. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildHistoryCsv({ vehicle, records, includesPrices }: HistoryExport): string {
  const columns: CsvColumn[] = [
    { title: 'Plate', getValue: () => vehicle.plate },
    { title: 'Date', getValue: (record) => record.date },
    { title: 'Work done', getValue: (record) => record.workDone },
    { title: 'Workshop', getValue: (record) => record.workshopName },
    { title: 'Mileage (km)', getValue: (record) => record.mileageKm },
    ...(includesPrices ? [PRICE_COLUMN] : []),
    { title: 'Warranty until', getValue: (record) => record.warrantyUntil },
    { title: 'Source', getValue: formatSource },
  ];
  const table = {
    fields: columns.map((column) => column.title),
    data: records.map((record) => columns.map((column) => column.getValue(record))),
  };
  // Every field is quoted, so a spreadsheet that splits on semicolons or tabs keeps the text whole.
  return BYTE_ORDER_MARK + Papa.unparse(table, { quotes: true, escapeFormulae: FORMULA_PATTERN });
}
