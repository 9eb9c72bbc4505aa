export { ClientCardScreen as default } from '../../../src/screens/clients/ClientCardScreen';
