export { startDevServer, type DevServer } from './devServer';
export { InMemoryDatabase } from './inMemory/InMemoryDatabase';
export { createInMemoryRepositories } from './inMemory/inMemoryRepositories';
