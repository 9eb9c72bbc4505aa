export { VoiceScreen as default } from '../src/screens/voice/VoiceScreen';
