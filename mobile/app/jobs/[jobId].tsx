export { JobEditorScreen as default } from '../../src/screens/jobEditor/JobEditorScreen';
