import { addLabourTime } from './addLabourTime';

describe('addLabourTime', () => {
  it('extends the last entry', () => {
    expect(addLabourTime([{ id: 'old', minutes: 60 }], 30, () => 'new')).toEqual([
      { id: 'old', minutes: 90 },
    ]);
  });

  it('starts a new entry after a stored one', () => {
    const entry = { id: 'old', minutes: 60 };
    expect(addLabourTime([entry], 30, () => 'new', [entry])).toEqual([
      entry,
      { id: 'new', minutes: 30 },
    ]);
  });

  it.each([{ rateCents: 0 }, { note: 'Travel' }, { minutes: 1440 }])(
    'starts a new entry after one with %j',
    (fields) => {
      const entry = { id: 'old', minutes: 60, ...fields };
      expect(addLabourTime([entry], 30, () => 'new')).toEqual([entry, { id: 'new', minutes: 30 }]);
    },
  );
});
