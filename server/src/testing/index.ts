export { generatePriceList, generateRecords } from './generateRecords';
export { startServerProcess, type ServerProcess } from './serverProcess';
export { createEmptyDatabase, createTestDatabase, type TestDatabase } from './testDatabase';
