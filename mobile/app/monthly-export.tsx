export { MonthlyExportScreen as default } from '../src/screens/exports/MonthlyExportScreen';
