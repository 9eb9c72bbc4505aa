import {
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildPriceListItem,
  buildSettings,
} from '@mastrino/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';
import {
  advanceTime,
  doublePressElement,
  fillFields,
  getField,
  pressElements,
  renderApp,
} from '../../testing/renderApp';

const RECORDS = {
  settings: [buildSettings()],
  client: [buildClient()],
  priceListItem: [buildPriceListItem()],
  job: [buildJob()],
  labourEntry: [buildLabourEntry()],
  materialLine: [buildMaterialLine()],
};

let app: Awaited<ReturnType<typeof renderApp>>;

function expectMonthTotal(amount: string) {
  expect(screen.getByTestId('month-total')).toHaveTextContent(amount);
}

beforeEach(async () => {
  app = await renderApp({ records: RECORDS });
});

describe('a new job', () => {
  it('takes five taps and no typing for a recent client and title', async () => {
    await pressElements('New job', 'Bar Centrale', 'Counter sockets', '+1 h', 'Save');
    expectMonthTotal('€130.00');
  });

  it('scrolls to the missing client and names the problem', async () => {
    await pressElements('New job');
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressElements('Save');
    expect(screen.getByText('Choose a client')).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  it('needs a rate for its hours', async () => {
    await pressElements('New job', 'Bar Centrale', '+1 h');
    await fillFields({ Rate: '' });
    await pressElements('Save');
    expect(screen.getByText('Enter the hourly rate')).toBeOnTheScreen();
  });

  it('clears the error of a rate as soon as it is corrected', async () => {
    await pressElements('New job');
    await fillFields({ Rate: '1.250' });
    fireEvent(getField('Rate'), 'blur');
    await screen.findByText(/^Thousands or decimals/);
    await fillFields({ Rate: '1.25' });
    expect(screen.queryByText(/^Thousands or decimals/)).toBeNull();
  });

  it('opens once after a double tap', async () => {
    await doublePressElement('New job');
    expect(screen.getAllByTestId('job-total', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('starts empty after another new job was saved', async () => {
    await pressElements('New job', 'Bar Centrale', '+1 h', 'Save', 'New job');
    expect(screen.getByTestId('job-total')).toHaveTextContent('€0.00');
  });

  it('is restored from its draft after a restart', async () => {
    await pressElements('New job', '+1 h');
    await fillFields({ Title: 'Boiler', Rate: '32,' });
    await advanceTime(300);
    await app.restartApp();
    await pressElements('Continue');
    expect(getField('Title')).toHaveDisplayValue('Boiler');
    expect(screen.getByTestId('job-total')).toHaveTextContent('€32.00');
  });

  it('leaves no draft once it is discarded', async () => {
    await pressElements('New job', '+1 h', 'Back', 'Discard');
    await advanceTime(1000);
    expect(app.getAccount().database.getTables().jobDraft.size).toBe(0);
  });
});

describe('an existing job', () => {
  beforeEach(() => pressElements('Counter sockets'));

  it('closes without a confirmation when nothing changed', async () => {
    await pressElements('Back');
    expectMonthTotal('€90.00');
  });

  it('keeps its changes when the user chooses to keep editing', async () => {
    await fillFields({ Title: 'Renamed' });
    await pressElements('Back', 'Keep editing');
    expect(getField('Title')).toHaveDisplayValue('Renamed');
  });

  it('shows a failed write and keeps what was typed', async () => {
    await fillFields({ Title: 'Renamed' });
    await advanceTime(300);
    app.adapters.openStorage('account-user-1').onWrite = () => {
      throw new Error('The disk is full');
    };
    await pressElements('Save');
    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Renamed');
  });

  it('keeps an open sheet and its text through a pull', async () => {
    await pressElements('Add material');
    await fillFields({ Material: 'Half typed' });
    app.adapters.apiClient.remoteChanges.push({
      entity: 'job',
      record: buildJob({ updatedAt: 2000, title: 'Remote' }),
    });
    await act(() => app.getAccount().sync.syncNow());
    expect(getField('Material')).toHaveDisplayValue('Half typed');
  });

  it('closes only the top sheet on the hardware Back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressElements('Add material');
    await act(async () => addEventListener.mock.lastCall?.[1]());
    expect(screen.queryByLabelText('Material')).toBeNull();
    expect(screen.getByTestId('job-total')).toBeOnTheScreen();
  });

  it('prices an entry with its own rate', async () => {
    await pressElements('Add labour');
    await fillFields({ Time: '30 min', 'Rate for these hours': '32,25' });
    expect(screen.getByTestId('line-amount')).toHaveTextContent('€16.13');
  });

  it.each([
    ['1', '1:…', '1:'],
    ['50', '50 min', '50 min'],
    ['1,30', '1:30', '1:30'],
  ])('completes the time %s with the chip "%s"', async (text, chipLabel, expectedText) => {
    await pressElements('Add labour');
    await fillFields({ Time: text });
    await pressElements(chipLabel);
    expect(getField('Time')).toHaveDisplayValue(expectedText);
  });

  it('is hidden from screen readers behind a sheet', async () => {
    await pressElements('Add material');
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('is hidden from screen readers behind a dialog', async () => {
    await pressElements('More actions', 'Delete');
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('never lengthens an entry with Decrease', async () => {
    await pressElements('Add labour');
    await fillFields({ Time: '10 min' });
    await pressElements('Decrease');
    expect(getField('Time')).toHaveDisplayValue('10 min');
  });

  it('turns selectTextOnFocus off once a field is focused', async () => {
    await pressElements('Add labour');
    fireEvent(getField('Time'), 'focus');
    expect(getField('Time')).toHaveProp('selectTextOnFocus', false);
  });

  it("closes a sheet on VoiceOver's escape gesture", async () => {
    await pressElements('Add material');
    fireEvent(getField('Material'), 'accessibilityEscape');
    await advanceTime();
    expect(screen.queryByLabelText('Material')).toBeNull();
  });

  it('captures the touches on a sheet only while it is closing', async () => {
    await pressElements('More actions');
    const shouldCaptureTouch =
      screen.getByLabelText('This job').props.onStartShouldSetResponderCapture;
    expect(shouldCaptureTouch()).toBe(false);
    await pressElements('Duplicate');
    expect(shouldCaptureTouch()).toBe(true);
  });

  it('is saved without a removed line', async () => {
    await pressElements('Cable 3G2.5', 'Remove from job', 'Save');
    expectMonthTotal('€60.00');
  });

  it.each([
    ['Silicone', 'Save to price list', 2],
    ['CABLE', 'Update in price list', 1],
  ])('stores the material %s with "%s"', async (name, switchLabel, expectedItemCount) => {
    await pressElements('Add material', 'm');
    await fillFields({ Material: name, 'Unit cost': '6,50' });
    await pressElements(switchLabel, 'Add to job');
    const items = [...app.getAccount().database.getTables().priceListItem.values()];
    expect(items).toHaveLength(expectedItemCount);
    expect(items.at(-1)).toMatchObject({ name, unitCostCents: 650, markupPct: 20 });
  });

  it('is listed as completed after Mark completed', async () => {
    await pressElements('More actions', 'Mark completed');
    expect(screen.getByText('Fri · 1 h 30 min · Completed')).toBeOnTheScreen();
  });

  it('is duplicated with lines of its own', async () => {
    await pressElements('More actions', 'Duplicate', '+30 min', 'Save');
    expectMonthTotal('€200.00');
  });

  it('is deleted after a confirmation', async () => {
    await pressElements('More actions', 'Delete');
    expect(screen.getByText('Delete this job?')).toBeOnTheScreen();
    await pressElements('Delete');
    expectMonthTotal('€0.00');
  });
});
