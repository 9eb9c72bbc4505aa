import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { onDeviceRecognizer } from './onDeviceRecognizer';

const events = new EventEmitter();
const mockGetLocales = jest.fn();
const mockModule = {
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
  addListener(eventName: string, listener: () => void) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
};

jest.mock('expo-localization', () => ({ getLocales: (): unknown => mockGetLocales() }));
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));

const UNAVAILABLE = { failure: 'unavailable' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  events.removeAllListeners();
  mockGetLocales.mockReturnValue([{ languageTag: 'it-IT', regionCode: 'IT' }]);
  mockModule.supportsOnDeviceRecognition.mockReturnValue(true);
  mockModule.getSupportedLocales.mockResolvedValue({
    installedLocales: ['en-GB', 'it-CH', 'it-IT'],
  });
  mockModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
});

describe('requestAccess', () => {
  it("prefers the phone's own locale", async () => {
    expect(await onDeviceRecognizer.requestAccess('it')).toEqual({ locale: 'it-IT' });
  });

  it.each([
    ['language', { languageTag: 'de-DE', regionCode: 'DE' }],
    ['region', { languageTag: 'en-GB', regionCode: 'US' }],
  ])('uses a locale of another %s only on Android', async (_title, phoneLocale) => {
    mockGetLocales.mockReturnValue([phoneLocale]);
    expect(await onDeviceRecognizer.requestAccess('en')).toEqual(
      Platform.OS === 'android' ? { locale: 'en-GB' } : UNAVAILABLE,
    );
  });

  it.each([
    [
      'without on-device support',
      () => mockModule.supportsOnDeviceRecognition.mockReturnValue(false),
    ],
    [
      'without an installed locale',
      () => mockModule.getSupportedLocales.mockResolvedValue({ installedLocales: [] }),
    ],
    [
      'when the service fails',
      () => mockModule.getSupportedLocales.mockRejectedValue(new Error('error_14')),
    ],
  ])('is unavailable, and asks for no permission, %s', async (_title, configureModule) => {
    configureModule();
    expect(await onDeviceRecognizer.requestAccess('it')).toEqual(UNAVAILABLE);
    expect(mockModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a denied permission', async () => {
    mockModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    expect(await onDeviceRecognizer.requestAccess('it')).toEqual({ failure: 'denied' });
  });
});

describe('a session', () => {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  const startSession = () => onDeviceRecognizer.startSession('it-IT', listener);
  const emitResult = (transcript: string, isFinal = false) =>
    events.emit('result', { isFinal, results: [{ transcript }] });

  it('requires on-device recognition', () => {
    startSession();
    expect(mockModule.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'it-IT', requiresOnDeviceRecognition: true }),
    );
  });

  it('replaces interim results and joins final ones', () => {
    startSession();
    emitResult('due');
    emitResult('2 ore', true);
    emitResult(' tariffa');
    events.emit('result', { isFinal: true, results: [] });
    expect(listener.onTranscript.mock.calls.flat()).toEqual(['due', '2 ore', '2 ore tariffa']);
  });

  it('delivers the words that arrive after stop', () => {
    startSession().stop();
    emitResult('2 ore', true);
    expect(listener.onTranscript).toHaveBeenCalledWith('2 ore');
  });

  it('aborts when no end event follows stop', () => {
    startSession().stop();
    jest.runAllTimers();
    expect(mockModule.abort).toHaveBeenCalled();
  });

  it('reports no failure for an error after stop', () => {
    startSession().stop();
    events.emit('error', { error: 'client' });
    expect(listener.onEnd).toHaveBeenCalledWith(undefined);
  });

  it.each([
    ['not-allowed', 'denied'],
    ['service-not-allowed', 'unavailable'],
    ['no-speech', 'noSpeech'],
    ['audio-capture', 'interrupted'],
  ])('ends once on the error %s', (error, expectedFailure) => {
    startSession();
    events.emit('error', { error });
    events.emit('end');
    expect(listener.onEnd.mock.calls).toEqual([[expectedFailure]]);
  });

  it('reports no failure for silence after the last word', () => {
    startSession();
    emitResult('2 ore');
    events.emit('error', { error: 'no-speech' });
    expect(listener.onEnd).toHaveBeenCalledWith(undefined);
  });

  it('deactivates the audio session after the end event, only on iOS', () => {
    startSession().abort();
    events.emit('end');
    expect(mockModule.setAudioSessionActiveIOS.mock.calls).toEqual(
      Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [],
    );
  });

  it('leaves no listener after abort and its end event', () => {
    startSession().abort();
    events.emit('end');
    expect(events.eventNames()).toEqual([]);
  });
});
