export { parseVoiceEntry } from './parseVoiceEntry';
export type * from './types';
