import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Credentials, RecordChange, SessionResponse } from '@mastrino/core';
import { createSeededAccount } from '@mastrino/dev/demo/seedAccounts';
import { launchChromium } from '@mastrino/dev/launcher/launchChromium';
import { createPdfRouter } from '@mastrino/dev/launcher/pdfRouter';
import { startDevServer } from '@mastrino/dev/server';
import { createTestDatabase } from '@mastrino/server/testing';
import express, { Router } from 'express';
import { Phone, type PhoneOptions } from './Phone';

export const OUTPUT_DIRECTORY = join(__dirname, '../output');
const PREVIEW_DIRECTORY = join(__dirname, '../../dev/dist');

export type TestAccount = Credentials & SessionResponse;
export type Environment = Awaited<ReturnType<typeof startEnvironment>>;

function createStaticPreviewRouter(): Router {
  return Router().use(express.static(PREVIEW_DIRECTORY), (request, response, next) => {
    if (request.headers['sec-fetch-dest'] !== 'document') return next();
    response.sendFile('index.html', { root: PREVIEW_DIRECTORY });
  });
}

/** Chromium, and a server on its own PostgreSQL database that also serves the built preview. */
export async function startEnvironment() {
  const database = await createTestDatabase();
  const browser = await launchChromium().catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  const server = await startDevServer({
    databaseUrl: database.url,
    routers: [createPdfRouter(), createStaticPreviewRouter()],
  });

  async function createAccount(
    records: RecordChange[] = [],
    email = `${randomUUID()}@mastrino.example`,
  ): Promise<TestAccount> {
    const credentials = { email, password: 'test-password' };
    return { ...credentials, ...(await createSeededAccount(server.url, credentials, records)) };
  }

  /** A fresh install, signed in to `account` if one is given. */
  async function openPhone(account?: TestAccount, options?: PhoneOptions): Promise<Phone> {
    const phone = await Phone.open(browser, server.url, options);
    if (account) await phone.signIn(account);
    return phone;
  }

  return {
    server,
    browser,
    createAccount,
    openPhone,
    async stop() {
      await browser.close();
      await server.close();
      await database.drop();
    },
  };
}
