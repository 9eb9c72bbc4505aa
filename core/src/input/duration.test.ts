import { parseDuration } from './duration';

describe('parseDuration', () => {
  it.each([
    '1,5',
    '1.5',
    '1,50',
    '1:30',
    '01:30',
    '1h30',
    '1H 30M',
    '90m',
    '90 min',
    "90'",
    ' 1 h 30 min ',
    '1,5 ore',
    '1 ora e 30 minuti',
  ])('reads %j as 90 minutes', (text) => {
    expect(parseDuration(text)).toEqual({ ok: true, value: 90 });
  });

  it('reads a bare number as hours, up to 24', () => {
    expect(parseDuration('24')).toEqual({ ok: true, value: 1440 });
  });

  it.each([
    ['', 'required'],
    ['0:00', 'durationZero'],
    ['90', 'durationTooLong'],
    ['1441 min', 'durationTooLong'],
    ['1,30', 'durationAmbiguous'],
    ['2.45 ore', 'durationAmbiguous'],
    ['1,67', 'durationFractionalMinutes'],
    ['1:5', 'durationFormat'],
    ['1:75', 'durationFormat'],
    ['-1', 'durationFormat'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseDuration(text)).toEqual({ ok: false, errorCode });
  });
});
