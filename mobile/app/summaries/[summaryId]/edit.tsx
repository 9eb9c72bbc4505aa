export { SummaryFormScreen as default } from '../../../src/screens/summaries/SummaryFormScreen';
