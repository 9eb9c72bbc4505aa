export { BusinessDetailsScreen as default } from '../../src/screens/settings/BusinessDetailsScreen';
