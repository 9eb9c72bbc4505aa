import type { TestServerOptions } from '@mastrino/server/testing/harness';
import { createInMemoryMediaStorage, createInMemoryRepositories } from '..';

/** The contract suite runs once for each, so that the stand-ins cannot drift from the real ones. */
export const BACKENDS: [name: string, options: TestServerOptions][] = [
  ['PostgreSQL and disk', {}],
  [
    'in memory',
    { repositories: createInMemoryRepositories(), mediaStorage: createInMemoryMediaStorage() },
  ],
];
