import { useState } from 'react';

import { Button, Column, RowGroup, Sheet, type SheetProps, SwitchRow, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useRuntime';
import type { Vehicle } from '@/services/api/generated';
import { getToday } from '@/utils/date';

import { buildHistoryCsv } from './historyCsv';
import { buildHistoryHtml } from './historyHtml';
import { useLoadAllRecords } from './useLoadAllRecords';

export function ExportSheet({ vehicle, ...sheetProps }: SheetProps & { vehicle: Vehicle }) {
  const { sharing } = useDevice();
  const loadAllRecords = useLoadAllRecords(vehicle.id);
  const [includesPrices, setIncludesPrices] = useState(true);
  const baseName = `${vehicle.plate}-service-history`;

  const pdfExport = useAction(async () => {
    const records = await loadAllRecords();
    const html = buildHistoryHtml({ vehicle, records, includesPrices, exportDate: getToday() });
    await sharing.sharePdf(html, `${baseName}.pdf`);
    sheetProps.onClose();
  });

  const csvExport = useAction(async () => {
    const csv = buildHistoryCsv({ vehicle, records: await loadAllRecords(), includesPrices });
    await sharing.shareCsv(csv, `${baseName}.csv`);
    sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps} title="Share history">
      <Text color="secondary">
        Every entry for {vehicle.plate}, each marked as recorded by a workshop or added by you.
      </Text>
      <RowGroup>
        <SwitchRow
          icon="pricetag-outline"
          title="Include prices"
          value={includesPrices}
          onChange={setIncludesPrices}
        />
      </RowGroup>
      <Column gap="sm">
        <Button
          icon="document-text-outline"
          label="Share as PDF"
          isLoading={pdfExport.isRunning}
          onPress={pdfExport.run}
        />
        <Button
          variant="outline"
          icon="grid-outline"
          label="Share as CSV"
          isLoading={csvExport.isRunning}
          onPress={csvExport.run}
        />
      </Column>
    </Sheet>
  );
}
