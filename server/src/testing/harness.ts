// Support for tests that use a server. Unlike ./index.ts, it depends on Jest's globals.
export { DAY_MS, MINUTE_MS } from '../time';
export * from './backup';
export * from './concurrency';
export * from './expectError';
export * from './opBuilders';
export * from './TestClient';
export * from './testDatabase';
export * from './testServer';
