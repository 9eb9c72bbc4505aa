export { SummaryScreen as default } from '../../../src/screens/summaries/SummaryScreen';
