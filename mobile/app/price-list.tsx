export { PriceListScreen as default } from '../src/screens/priceList/PriceListScreen';
