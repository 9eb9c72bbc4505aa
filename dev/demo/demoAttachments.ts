import type { Attachment } from '@mastrino/core';
import type { Page } from 'playwright-core';
import {
  drawDeliveryNote,
  DRAWING_SIZE,
  drawQuotation,
  drawSockets,
  drawSwitchboard,
} from '../adapters/attachments/drawings';
import { launchChromium } from '../launcher/launchChromium';
import { uploadAttachment } from './seedAccounts';

const DEMO_FILES = [
  { jobId: 'job-0-0', kind: 'photo', fileName: 'New sockets.jpg', draw: drawSockets },
  { jobId: 'job-0-0', kind: 'photo', fileName: 'Main panel.jpg', draw: drawSwitchboard },
  { jobId: 'job-0-0', kind: 'scan', fileName: 'Delivery note.jpg', draw: drawDeliveryNote },
  { jobId: 'job-0-0', kind: 'document', fileName: 'Supplier quote.pdf', draw: drawQuotation },
  { jobId: 'job-0-2', kind: 'photo', fileName: 'Stairwell panel.jpg', draw: drawSwitchboard },
] as const;

async function renderFile(page: Page, svg: string, kind: Attachment['kind']) {
  await page.setContent(`<body style="margin: 0; text-align: center">${svg}</body>`);
  return kind === 'document'
    ? { mime: 'application/pdf', content: await page.pdf({ format: 'A4' }) }
    : { mime: 'image/jpeg', content: await page.screenshot({ type: 'jpeg' }) };
}

/** Adds files to the jobs of `createDemoRecords`, as another device would. Chromium renders them. */
export async function addDemoAttachments(serverUrl: string, token: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: DRAWING_SIZE, deviceScaleFactor: 1.5 });
    for (const [sortIndex, { draw, ...fields }] of DEMO_FILES.entries()) {
      const { mime, content } = await renderFile(page, draw(), fields.kind);
      const record: Attachment = {
        ...fields,
        id: `demo-attachment-${sortIndex}`,
        updatedAt: 1,
        deleted: false,
        mime,
        sizeBytes: content.length,
        sortIndex,
      };
      await uploadAttachment(serverUrl, token, { record, content });
    }
  } finally {
    await browser.close();
  }
}
