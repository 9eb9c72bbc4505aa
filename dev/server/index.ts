export type { Switches } from './controlProtocol';
export { startDevServer, type DevServer, type DevServerOptions } from './devServer';
export { InMemoryDatabase } from './inMemory/InMemoryDatabase';
export { createInMemoryMediaStorage } from './inMemory/inMemoryMediaStorage';
export { createInMemoryRepositories } from './inMemory/inMemoryRepositories';
