import express, { Router } from 'express';
import { launchChromium } from './launchChromium';
import { renderPdf } from './renderPdf';

/**
 * Prints for the browser preview. Requires text/html, which a page on another origin cannot send
 * without passing the CORS check.
 */
export function createPdfRouter(): Router {
  const parseMarkup = express.text({ type: 'text/html', limit: '100mb' });
  return Router().post('/preview/pdf', parseMarkup, async (request, response) => {
    const markup: unknown = request.body;
    if (typeof markup !== 'string') return response.sendStatus(415);
    const browser = await launchChromium();
    const pdf = await renderPdf(browser, markup).finally(() => browser.close());
    return response.type('pdf').send(pdf);
  });
}
