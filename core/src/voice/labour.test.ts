import {
  buildExpectedFields,
  parseFields,
  withDiscount,
  withLabour,
  withMaterial,
  withNotes,
  withRate,
  type SentenceCase,
} from './testing/sentenceCases';

describe('durations', () => {
  it.each([
    ['3 ore', 180],
    ['3 hours', 180],
    ['Tre ore.', 180],
    ["un'ora", 60],
    ['un’ora e mezza', 90],
    ['un ora e mezzo', 90],
    ["mezz'ora", 30],
    ['mezzora', 30],
    ["un quarto d'ora", 15],
    ["tre quarti d'ora", 45],
    ["3/4 d'ora", 45],
    ["un'ora e un quarto", 75],
    ['due ore e tre quarti', 165],
    ['2 ore meno un quarto', 105],
    ['2 ore e 15', 135],
    ['due ore e quaranta minuti', 160],
    ["quattr'ore", 240],
    ['ventun ore', 1260],
    ['1,5 ore', 90],
    ['2,25 ore', 135],
    ['due virgola cinque ore', 150],
    ['1h30', 90],
    ['1h30m', 90],
    ['1h 30m', 90],
    ['1 h 30 min', 90],
    ['2h', 120],
    ['90min', 90],
    ['2:30 h', 150],
    ['lavorato 1:30', 90],
    ['45 minuti', 45],
    ['ho lavorato 3 ore', 180],
    ['3 ore di manodopera', 180],
    ['ore lavorate: 3', 180],
    ['an hour', 60],
    ['an hour and a half', 90],
    ['hour and a half', 90],
    ['two and a half hours', 150],
    ['two-and-a-half hours', 150],
    ['2 1/2 hours', 150],
    ['1½ hours', 90],
    ['half an hour', 30],
    ['a half hour', 30],
    ['a quarter of an hour', 15],
    ['three quarters of an hour', 45],
    ['two point five hours', 150],
    ['one point seven five hours', 105],
    ['2 hours, 15 minutes', 135],
    ['1 hour 20', 80],
    ['forty-five minutes', 45],
    ['3 hrs labour', 180],
  ])('"%s" is %i minutes', (text, minutes) => {
    expect(parseFields(text)).toEqual(buildExpectedFields([withLabour(minutes)]));
  });
});

describe('the rate of the job', () => {
  it.each([
    ['tariffa 40', 4000],
    ['tariffa oraria 40', 4000],
    ['Tariffa: 37,50 €', 3750],
    ['la tariffa è di 40 euro', 4000],
    ['tariffa trentacinque', 3500],
    ["40 euro l'ora", 4000],
    ['40 € all’ora', 4000],
    ["a 32 euro e 50 l'ora", 3250],
    ['40€/h', 4000],
    ['35 euro orari', 3500],
    ["manodopera 40 euro l'ora", 4000],
    ['tariffa festiva 60 euro', 6000],
    ['rate 40', 4000],
    ['45 an hour', 4500],
    ['£45/hr', 4500],
    ['my hourly rate is forty-two', 4200],
    ['$85 per hour', 8500],
  ])('"%s" is %i cents', (text, rateCents) => {
    expect(parseFields(text)).toEqual(buildExpectedFields([withRate(rateCents)]));
  });
});

describe.each<[string, SentenceCase[]]>([
  [
    '"ore" before its number',
    [
      ['ore 3 tariffa 30', withLabour(180), withRate(3000)],
      ['ore 2 e mezza a 30 euro', withLabour(150, 3000)],
      ['lunedì, ore 15 tariffa 30', withRate(3000), withNotes('lunedì, ore 15')],
      ['ore 15', withNotes('ore 15')],
      ['ore 15 a Milano', withNotes('ore 15 a Milano')],
      ['arrivato ore 8 tariffa 30', withRate(3000), withNotes('arrivato ore 8')],
    ],
  ],
  [
    'the future tense',
    [
      ["we'll charge 45 an hour", withRate(4500), withNotes("we'll charge")],
      ["I'll give her 5% off", withDiscount('percent', 5), withNotes("I'll give her")],
      ["next time I'll give her 5% off", withNotes("next time I'll give her 5% off")],
      ["I'll do 2 hours", withNotes("I'll do 2 hours")],
    ],
  ],
  [
    'hours in a part of the day',
    [
      ['2 ore dopo pranzo', withLabour(120), withNotes('dopo pranzo')],
      ['3 hours before lunch', withLabour(180), withNotes('before lunch')],
      ['dopo pranzo 3 ore', withLabour(180), withNotes('dopo pranzo')],
      ['after lunch 3 hours', withLabour(180), withNotes('after lunch')],
    ],
  ],
  [
    'hours after words that resemble a break or a setting',
    [
      ['sala da pranzo 6 ore', withLabour(360), withNotes('sala da pranzo')],
      ['caldaia regolata 1 ora', withLabour(60), withNotes('caldaia regolata')],
    ],
  ],
  [
    'a rate tied to its hours',
    [
      ['3 ore a 35 euro', withLabour(180, 3500)],
      ['3 ore a 35 euro e 2 ore', withLabour(180, 3500), withLabour(120)],
      ["2 ore di lavoro a 40 euro l'ora", withLabour(120, 4000)],
      ['2 ore alla tariffa di 38', withLabour(120, 3800)],
      ['2 ore x 35 €', withLabour(120, 3500)],
      ['3 hours at a rate of 40', withLabour(180, 4000)],
      ['2 hours @ £45, rate 40', withLabour(120, 4500), withRate(4000)],
      ['3 ore di tinteggiatura a 30 euro', withLabour(180, 3000), withNotes('di tinteggiatura')],
      ['2 hours overtime at 60', withLabour(120, 6000), withNotes('overtime')],
      [
        '4 hours fitting the boiler at 45 an hour',
        withLabour(240, 4500),
        withNotes('fitting the boiler'),
      ],
      ['2 ore tariffa 35, 1 ora tariffa 50', withLabour(120, 3500), withLabour(60, 5000)],
    ],
  ],
  [
    'a number between two phrases',
    [
      ['2 ore e 15 metri di cavo', withLabour(120), withMaterial('15 m', 'cavo')],
      ['2 ore e 10 tasselli', withLabour(120), withMaterial('10', 'tasselli')],
      ['2h 10 m cavo a 1,20', withLabour(120), withMaterial('10 m', 'cavo', 120)],
      ['2 ore e 15 euro di sconto', withLabour(120), withDiscount('fixed', 1500)],
      ['2 ore e 15 tariffa 40', withLabour(135), withRate(4000)],
      ['2 ore e mezzo chilo di stucco', withLabour(120), withMaterial('0.5 kg', 'stucco')],
      ["2 ore e mezz'ora di viaggio", withLabour(120), withLabour(30), withNotes('di viaggio')],
      ["3 m tubo da 16 e mezz'ora", withMaterial('3 m', 'tubo da 16'), withLabour(30)],
      [
        '2 hours a tap at 12 euros 45 an hour',
        withLabour(120),
        withMaterial('1', 'tap', 1200),
        withRate(4500),
      ],
      ['2 hours 45 an hour', withLabour(120), withRate(4500)],
      ['rate 40 an hour and a half', withRate(4000), withLabour(90)],
      ['rate forty two hours', withRate(4000), withLabour(120)],
      ['tariffa quaranta tre ore', withRate(4000), withLabour(180)],
    ],
  ],
  [
    'values outside the limits',
    [
      ['30 ore', withLabour(1800)],
      ['0 minutes', withLabour(0)],
      ['tariffa 50000', withRate(5_000_000)],
    ],
  ],
])('%s', (_title, cases) => {
  it.each(cases)('%s', (...[text, ...parts]) => {
    expect(parseFields(text)).toEqual(buildExpectedFields(parts));
  });
});
