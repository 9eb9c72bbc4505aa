export { CameraScreen as default } from '../src/screens/attachments/CameraScreen';
