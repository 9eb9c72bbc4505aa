export { JobSearchScreen as default } from '../src/screens/home/JobSearchScreen';
