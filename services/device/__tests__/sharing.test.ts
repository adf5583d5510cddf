import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { sharing } from '../sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedFile() {
  const [uri, options] = jest.mocked(Sharing.shareAsync).mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType: options.mimeType, text: await file.text() };
}

test('a CSV is shared under its file name', async () => {
  await sharing.shareCsv('Date,换油', 'E1.csv');

  expect(await readSharedFile()).toEqual({
    name: 'E1.csv',
    mimeType: 'text/csv',
    text: 'Date,换油',
  });
});

test('a PDF is shared under its file name, replacing an earlier export', async () => {
  jest.mocked(Print.printToFileAsync).mockImplementation(async ({ html }) => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write(html);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
  await sharing.sharePdf('first', 'E1.pdf');

  await sharing.sharePdf('second', 'E1.pdf');

  expect(await readSharedFile()).toEqual({
    name: 'E1.pdf',
    mimeType: 'application/pdf',
    text: 'second',
  });
});
