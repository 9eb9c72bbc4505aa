// What the API contract suite and the app's fault tests need.
// Unlike ./index.ts, it depends on Jest's globals.
export { DAY_MS, MINUTE_MS } from '../time';
export * from './backup';
export * from './TestClient';
export * from './testServer';
