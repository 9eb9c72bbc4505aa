export { parseVoiceEntry } from './parseVoiceEntry';
export { normalizeUnit } from './rules/unit';
export type * from './types';
