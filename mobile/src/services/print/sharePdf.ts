import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileNameOf, type Printout } from './printout';
import { removeSharedPdfs } from './sharedPdfs';

// In points. iOS takes its margins from here, Android from the page's `@page` rule.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Makes a PDF on the device and opens the share sheet. The web twin opens the print dialog. */
export async function sharePdf(printout: Printout): Promise<void> {
  const { uri } = await printToFileAsync({ html: printout.page.markup, ...A4 });
  // The receiving app may read the file after the sheet has closed, so it stays until the next one.
  const folder = removeSharedPdfs();
  folder.create();
  const pdf = new File(folder, `${fileNameOf(printout)}.pdf`);
  new File(uri).move(pdf);
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: printout.title,
  });
}
