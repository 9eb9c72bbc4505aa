import { buildClient, buildJob, buildLabourEntry, buildMaterialLine } from '@mastrino/core/testing';
import { screen } from '@testing-library/react-native';
import { fillFields, getField, pressElements, renderApp } from '../../testing/renderApp';

function expectTotal(amount: string) {
  expect(screen.getByTestId('job-total')).toHaveTextContent(amount);
}

describe('the discount of a job with a subtotal of 90.00', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        client: [buildClient()],
        job: [buildJob()],
        labourEntry: [buildLabourEntry()],
        materialLine: [buildMaterialLine()],
      },
    });
    await pressElements('Counter sockets');
  });

  it.each([
    ['', '€90.00'],
    ['2', '€88.20'],
    ['2,', '€88.20'],
    ['2,5', '€87.75'],
    [',', '€90.00'],
  ])('follows the typed percentage %j', async (text, expectedTotal) => {
    await pressElements('Percent discount');
    await fillFields({ Percent: text });
    expectTotal(expectedTotal);
  });

  it('shows every line of the breakdown', async () => {
    await pressElements('10%');
    for (const line of [
      'Labour: €60.00',
      'Materials: €30.00',
      'Subtotal: €90.00',
      'Discount 10%: −€9.00',
    ]) {
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
    }
  });

  it('says that 150 % is capped at 100', async () => {
    await pressElements('Percent discount');
    await fillFields({ Percent: '150' });
    expect(screen.getByText('Capped at 100%, €90.00')).toBeOnTheScreen();
    expectTotal('€0.00');
  });

  it('says that a fixed discount is capped at the subtotal', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: '120' });
    expect(screen.getByText('Capped at the subtotal, €90.00')).toBeOnTheScreen();
  });

  it('applies the whole typed amount once the subtotal exceeds it', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: '120' });
    await pressElements('Save', 'Counter sockets', '+1 h');
    expectTotal('€10.00');
  });

  it('shows a fixed discount as a percentage too', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: '10' });
    expect(screen.getByText('€10.00 is 11.11% of the subtotal')).toBeOnTheScreen();
  });

  it('shows no error for the decimal mark that begins an amount', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: ',' });
    expect(screen.getByText('Type the amount to take off')).toBeOnTheScreen();
  });

  it('reports no cap while the subtotal is zero', async () => {
    await pressElements('Back', 'New job', 'Fixed discount');
    await fillFields({ Amount: '10' });
    expect(screen.getByText('There is nothing to discount yet')).toBeOnTheScreen();
    expect(screen.queryByText(/capped/i)).toBeNull();
  });

  it('does not turn 10 % into 10.00 when the type is switched', async () => {
    await pressElements('10%', 'Fixed discount');
    expect(getField('Amount')).toHaveDisplayValue('');
    expectTotal('€90.00');
  });

  it('keeps the percentage when the type is switched back', async () => {
    await pressElements('10%', 'Fixed discount', 'Percent discount');
    expectTotal('€81.00');
  });

  it('rounds the total down with a fixed discount', async () => {
    await pressElements('10%', 'Round to €80');
    expect(getField('Amount')).toHaveDisplayValue('10.00');
    expectTotal('€80.00');
  });

  it('refuses to save an ambiguous amount, and names the cause', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: '1.250' });
    await pressElements('Save');
    expect(screen.getByText(/^Thousands or decimals\?/)).toBeOnTheScreen();
  });

  it('saves despite invalid text in the type that is not selected', async () => {
    await pressElements('Fixed discount');
    await fillFields({ Amount: '1.250' });
    await pressElements('5%', 'Save');
    expect(screen.getByTestId('month-total')).toHaveTextContent('€85.50');
  });
});
