export { ViewerScreen as default } from '../src/screens/attachments/ViewerScreen';
