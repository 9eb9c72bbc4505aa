// What the API contract suite needs. Unlike ./index.ts, it depends on Jest's globals.
export { DAY_MS, MINUTE_MS } from '../time';
export * from './testClient';
export * from './testServer';
