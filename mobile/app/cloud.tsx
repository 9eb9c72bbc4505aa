export { CloudScreen as default } from '../src/screens/cloud/CloudScreen';
