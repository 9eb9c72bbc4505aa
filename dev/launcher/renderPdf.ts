import type { Browser } from 'playwright-core';

/** Prints on A4 as Android's web view does. The page can run no script and make no request. */
export async function renderPdf(browser: Browser, markup: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**/*', (route) => route.abort());
    await page.setContent(markup);
    return await page.pdf({ format: 'A4' });
  } finally {
    await page.close();
  }
}
