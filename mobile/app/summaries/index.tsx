export { SummariesScreen as default } from '../../src/screens/summaries/SummariesScreen';
