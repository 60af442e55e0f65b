// The system print dialog.
import { printAsync } from 'expo-print';
import { errorCode } from './error-code';

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: unknown) => {
    // This is how iOS reports that the dialog was closed.
    if (errorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
