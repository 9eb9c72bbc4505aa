// Steps on the preview's stand-in for the system's share sheet.
import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

const COMPLETE_LABEL = 'Complete the share (download)';
/** The sheet opens once the file exists, and each PDF starts a Chromium. */
const SHARE_SHEET_TIMEOUT_MS = 120_000;

export async function waitForShareSheet(phone: Phone): Promise<void> {
  await phone.findElement(COMPLETE_LABEL).waitFor({ timeout: SHARE_SHEET_TIMEOUT_MS });
}

/** Resolves with the file as the receiving app gets it. */
export async function completeShare(phone: Phone): Promise<{ fileName: string; bytes: Buffer }> {
  await waitForShareSheet(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapElements(COMPLETE_LABEL),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function cancelShare(phone: Phone): Promise<void> {
  await waitForShareSheet(phone);
  await phone.tapElements('Cancel the share');
}
