import { LOGO_PATH } from '@/design-system/tokens/logo';
import type { ServiceRecord } from '@/services/api/generated';
import { formatDate } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { formatInteger } from '@/utils/text';
import { formatYearAndMileage, formatMileage, formatVehicleName } from '@/utils/vehicle';

import { buildHistoryCss } from './historyCss';
import { formatSource, getWarrantyMark, type HistoryExport } from './records';

interface HistoryDocument extends HistoryExport {
  exportDate: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that holds `text` literally, or nothing when `text` is empty. */
function buildElement(tag: string, className: string, text: string | null): string {
  return text ? `<${tag} class="${className}">${escapeHtml(text)}</${tag}>` : '';
}

function buildFigure(label: string, value: string): string {
  return `<div class="figure">${buildElement('p', 'secondary', label)}${buildElement('p', 'value', value)}</div>`;
}

function buildFigures({ records, includesPrices }: HistoryExport): string {
  const totalCents = records.reduce((total, record) => total + (record.priceCents ?? 0), 0);
  const [latestRecord] = records;
  return [
    buildFigure('Entries', formatInteger(records.length)),
    buildFigure(
      'Recorded by workshops',
      formatInteger(records.filter(({ jobId }) => jobId).length),
    ),
    latestRecord ? buildFigure('Last service', formatDate(latestRecord.date)) : '',
    includesPrices ? buildFigure('Total spent', formatPrice(totalCents)) : '',
  ].join('');
}

function buildRow(record: ServiceRecord, { includesPrices, exportDate }: HistoryDocument): string {
  const { mileageKm, priceCents, warrantyUntil } = record;
  const warranty = warrantyUntil && getWarrantyMark(warrantyUntil, exportDate);
  const price = priceCents === null ? '–' : formatPrice(priceCents);
  return `<tr>
    <td>
      ${buildElement('p', 'strong', formatDate(record.date))}
      ${buildElement('p', 'secondary', mileageKm === null ? null : formatMileage(mileageKm))}
    </td>
    <td>
      ${buildElement('p', 'work', record.workDone)}
      ${buildElement('p', 'secondary', record.workshopName)}
      ${warranty ? buildElement('p', warranty.color, warranty.label) : ''}
    </td>
    <td>${buildElement('span', record.jobId ? 'source workshop' : 'source', formatSource(record))}</td>
    ${includesPrices ? buildElement('td', 'price strong', price) : ''}
  </tr>`;
}

/** Returns the self-contained A4 document that the phone prints to a PDF. */
export function buildHistoryHtml(history: HistoryDocument): string {
  const { vehicle, records, includesPrices } = history;
  return `<!doctype html>
<html lang="en-SG">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(vehicle.plate)} service history</title>
  <style>${buildHistoryCss(vehicle.plate)}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 100 100"><path fill-rule="evenodd" d="${LOGO_PATH}"/></svg>
    <p class="brand">Pitkaki</p>
    <p class="secondary">Service history as of ${formatDate(history.exportDate)}</p>
  </header>
  ${buildElement('span', 'plate', vehicle.plate)}
  ${buildElement('h1', 'title', formatVehicleName(vehicle, 'Service history'))}
  ${buildElement('p', 'secondary', formatYearAndMileage(vehicle))}
  <div class="figures">${buildFigures(history)}</div>
  <p class="secondary legend">
    <b>Recorded by workshop:</b> a job booked and collected through Pitkaki, which the owner cannot edit in the app.<br>
    <b>Added by owner:</b> entered by the owner, and not checked by Pitkaki.
  </p>
  <table>
    <thead><tr>
      <th class="date">Date</th><th>Work done</th><th class="origin">Source</th>
      ${includesPrices ? '<th class="price">Price</th>' : ''}
    </tr></thead>
    <tbody>${records.map((record) => buildRow(record, history)).join('')}</tbody>
  </table>
</body>
</html>`;
}
