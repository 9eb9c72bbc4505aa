export { generatePriceList, generateRecords } from './generateRecords';
export { startServerProcess, type ServerProcess } from './serverProcess';
export { createTestDatabase, type TestDatabase } from './testDatabase';
