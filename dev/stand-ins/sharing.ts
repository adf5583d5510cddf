import type { SharingAdapter } from '@/services/device/sharing';

function downloadFile(content: string, fileName: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Downloads the file. For a PDF, that is the HTML that a phone would print. */
export const sharing: SharingAdapter = {
  sharePdf: (html, fileName) => downloadFile(html, `${fileName}.html`, 'text/html'),
  shareCsv: (csv, fileName) => downloadFile(csv, fileName, 'text/csv'),
};
