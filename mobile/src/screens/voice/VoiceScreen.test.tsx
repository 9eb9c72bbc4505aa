import { buildClient, buildJob, buildLabourEntry } from '@mastrino/core/testing';
import { WORD_INTERVAL_MS } from '@mastrino/dev/adapters/speech/FakeSpeechRecognizer';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  doublePressElement,
  fillFields,
  getField,
  pressElements,
  renderApp,
} from '../../testing/renderApp';

const TEXT_LABEL = 'Say or type the job';

let app: Awaited<ReturnType<typeof renderApp>>;

function typeText(text: string) {
  return fillFields({ [TEXT_LABEL]: text });
}

// The job has 90 minutes at 40.00.
beforeEach(async () => {
  app = await renderApp({
    records: { client: [buildClient()], job: [buildJob()], labourEntry: [buildLabourEntry()] },
  });
  await pressElements('Counter sockets', 'Voice');
});

describe('the preview', () => {
  it('shows what a new rate replaces and reprices', async () => {
    await typeText('tariffa 50');
    expect(screen.getByText(/Replaces €40.00\/h.*€60.00 becomes €75.00/)).toBeVisible();
  });

  it("caps a discount in the editor's words", async () => {
    await typeText('sconto 80 euro');
    expect(screen.getByText('Capped at the subtotal, €60.00')).toBeVisible();
  });

  it('asks for the type of a discount without a unit', async () => {
    await typeText('sconto 10');
    await pressElements('€10.00');
    expect(screen.getByTestId('voice-total')).toHaveTextContent('€50.00');
  });

  it('keeps an unchecked row and a typed price while the text grows', async () => {
    await typeText('2 ore, 3 prese');
    await pressElements('Add 2 h');
    await fillFields({ 'Unit cost of prese': '4' });
    await typeText('30 minuti, 2 ore, 3 prese bianche');
    expect(screen.getByTestId('voice-total')).toHaveTextContent('€92.00');
  });

  it('says why a value is not applied', async () => {
    await typeText('30 ore');
    expect(screen.getByText('Not applied. One entry can be at most 24 hours')).toBeVisible();
  });
});

describe('leaving', () => {
  beforeEach(() => typeText('2 ore'));

  it('changes nothing on Discard', async () => {
    await pressElements('Discard');
    expect(screen.getByTestId('job-total')).toHaveTextContent('€60.00');
  });

  it('returns to the editor on a double tap', async () => {
    await doublePressElement('Discard');
    expect(screen.getByTestId('job-total')).toBeVisible();
  });

  it('asks before Back discards the text', async () => {
    await pressElements('Back', 'Keep editing');
    expect(getField(TEXT_LABEL)).toHaveDisplayValue('2 ore');
  });

  it.each([[['Discard']], [['Back', 'Discard']], [['Apply']]])(
    'leaves no recognized text in the notes after %j',
    async (labels) => {
      await pressElements(...labels);
      expect(getField('Notes')).toHaveDisplayValue('');
    },
  );

  it("keeps the text in the draft's notes when the app is killed", async () => {
    await advanceTime(1000);
    await app.restartApp();
    await pressElements('Continue');
    expect(getField('Notes')).toHaveDisplayValue('2 ore');
  });

  it('makes the editor dirty on Apply', async () => {
    await pressElements('Apply', 'Back', 'Keep editing');
    expect(screen.getByTestId('job-total')).toHaveTextContent('€140.00');
  });

  it("stores the applied changes in the editor's draft", async () => {
    await pressElements('Apply');
    await advanceTime(1000);
    await app.restartApp();
    await pressElements('Counter sockets');
    expect(screen.getByTestId('job-total')).toHaveTextContent('€140.00');
  });
});

describe('the microphone', () => {
  it('appends the transcript to the typed text', async () => {
    await typeText('Kitchen,');
    await pressElements('Start listening');
    await advanceTime(2 * WORD_INTERVAL_MS);
    expect(getField(TEXT_LABEL)).toHaveDisplayValue('Kitchen, 2 hours');
  });

  it.each([
    ['its button is tapped', () => pressElements('Stop listening')],
    ['the screen is left', () => pressElements('Discard')],
    ['the user types', () => typeText('3 ore')],
    [
      'the app leaves the foreground',
      () => act(() => app.adapters.foregroundMonitor.emitValue(false)),
    ],
  ])('closes when %s', async (_title, runAction) => {
    await pressElements('Start listening');
    expect(app.adapters.speechRecognizer.isListening).toBe(true);
    await runAction();
    expect(app.adapters.speechRecognizer.isListening).toBe(false);
  });

  it.each([
    ['denied', /isn’t allowed to use the microphone/],
    ['unavailable', /can’t recognise English offline/],
  ] as const)('says when it is %s', async (mode, expectedMessage) => {
    app.adapters.speechRecognizer.store.setState({ mode });
    await pressElements('Start listening');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});
