import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export interface SharingAdapter {
  sharePdf: (html: string, fileName: string) => Promise<void>;
  shareCsv: (csv: string, fileName: string) => Promise<void>;
}

const A4_POINTS = { width: 595, height: 842 };
// iOS takes page margins from this option; Android takes them from the document's @page rule.
const MARGIN_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const sharing: SharingAdapter = {
  async sharePdf(html, fileName) {
    const printed = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = createExportFile(fileName);
    await new File(printed.uri).move(file);
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(csv, fileName) {
    const file = createExportFile(fileName);
    file.write(csv);
    await Sharing.shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
