export { ClientExportScreen as default } from '../../../src/screens/exports/ClientExportScreen';
