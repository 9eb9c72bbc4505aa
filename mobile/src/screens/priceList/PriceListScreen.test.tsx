import { buildPriceListItem } from '@mastrino/core/testing';
import { screen } from '@testing-library/react-native';
import { fillFields, pressElements, renderApp } from '../../testing/renderApp';

beforeEach(async () => {
  await renderApp({ records: { priceListItem: [buildPriceListItem({ name: 'Relè' })] } });
  await pressElements('Price list');
});

describe('the price list', () => {
  it.each([
    ['RELE', 'Relè'],
    ['cable', 'Nothing found for “cable”'],
  ])('for the query %j shows %j', async (query, expectedText) => {
    await fillFields({ 'Search materials': query });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists a new item at its selling price', async () => {
    await pressElements('New item', 'kg');
    await fillFields({ Material: 'Glue', 'Unit cost': '8', Markup: '12,5' });
    await pressElements('Save');
    expect(screen.getByText('€9.00/kg')).toBeOnTheScreen();
  });

  it('shows an edit', async () => {
    await pressElements('Relè');
    await fillFields({ Markup: '50' });
    await pressElements('Save');
    expect(screen.getByText('€1.80/m')).toBeOnTheScreen();
  });

  it('is empty after its last item is deleted', async () => {
    await pressElements('Relè', 'Delete', 'Delete');
    expect(screen.getByText('Add materials you use often')).toBeOnTheScreen();
  });
});
