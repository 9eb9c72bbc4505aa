import { parseVoiceEntry } from './parseVoiceEntry';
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

it('returns an empty entry for blank text', () => {
  expect(parseVoiceEntry(' \n')).toStrictEqual({
    labourEntries: [],
    materialLines: [],
    unrecognizedText: '',
    sourceTexts: { labour: [], rate: [], material: [], discount: [] },
    segments: [],
  });
});

it('reports the words behind each value', () => {
  const text = 'Due ore, 1h30, rate 40, 3 prese a 4, sconto 10, ricarico 20 su tutto';
  expect(parseVoiceEntry(text).sourceTexts).toEqual({
    labour: ['Due ore', '1h30'],
    rate: ['rate 40'],
    material: ['3 prese a 4, ricarico 20 su tutto'],
    discount: ['sconto 10'],
  });
});

it('reports how each part of the text was read', () => {
  expect(parseVoiceEntry('Allora 2 ore, sconto 5 €. Richiamare lunedì').segments).toEqual([
    { kind: 'filler', text: 'Allora' },
    { kind: 'labour', text: '2 ore' },
    { kind: 'discount', text: 'sconto 5 €' },
    { kind: 'note', text: 'Richiamare lunedì' },
  ]);
});

describe.each<[string, SentenceCase[]]>([
  [
    'whole jobs',
    [
      [
        '2 ore tariffa 35 sconto 5 euro',
        withLabour(120),
        withRate(3500),
        withDiscount('fixed', 500),
      ],
      [
        '2 ORE TARIFFA 35 €5 DI SCONTO',
        withLabour(120),
        withRate(3500),
        withDiscount('fixed', 500),
      ],
      [
        '2 ore tariffa 35, 10 metri cavo a 2,50 ricarico 20, sconto 5 euro, richiamare lunedì',
        withLabour(120),
        withRate(3500),
        withMaterial('10 m', 'cavo', 250, 20),
        withDiscount('fixed', 500),
        withNotes('richiamare lunedì'),
      ],
      [
        'So um I did 3 hours and then used 2 valves at £8 each',
        withLabour(180),
        withMaterial('2', 'valves', 800),
      ],
      [
        '3 hours tariffa 40\n2 prese at 5 euro\n10% off',
        withLabour(180),
        withRate(4000),
        withMaterial('2', 'prese', 500),
        withDiscount('percent', 10),
      ],
      ['took me 2 hours, 3 sockets x 4.50', withLabour(120), withMaterial('3', 'sockets', 450)],
      [
        'ci sono volute 3 ore, 1.200 viti a 2 centesimi',
        withLabour(180),
        withMaterial('1200', 'viti', 2),
      ],
      [
        '1 ora, 3 lastre 2 x 1,20 a 9 euro',
        withLabour(60),
        withMaterial('3', 'lastre 2 x 1,20', 900),
      ],
      [
        'un sifone 12 euro sconto 10%',
        withMaterial('1', 'sifone', 1200),
        withDiscount('percent', 10),
      ],
      [
        '3 sockets 5 euros discount 2 hours',
        withMaterial('3', 'sockets'),
        withDiscount('fixed', 500),
        withLabour(120),
      ],
    ],
  ],
  [
    'work beside remarks',
    [
      ['via Roma 15 2 ore', withLabour(120), withNotes('via Roma 15')],
      ['dalle 8 alle 12 4 ore', withLabour(240), withNotes('dalle 8 alle 12')],
      ['niente sconto 2 ore', withLabour(120), withNotes('niente sconto')],
      ['2 hours no discount', withLabour(120), withNotes('no discount')],
      ['2 hours due to a leak', withLabour(120), withNotes('due to a leak')],
      ["un'ora di pausa quindi 7 ore", withLabour(420), withNotes("un'ora di pausa quindi")],
      ['3 ore di cui 1 ora di viaggio', withLabour(180), withNotes('di cui 1 ora di viaggio')],
      [
        '2 ore e 1 ora, in totale 3 ore',
        withLabour(120),
        withLabour(60),
        withNotes('in totale 3 ore'),
      ],
      [
        '3 hours and 2 hours both at 30 an hour',
        withLabour(180),
        withLabour(120),
        withRate(3000),
        withNotes('both'),
      ],
      [
        '3 prese a 4 euro totale 12 euro',
        withMaterial('3', 'prese', 400),
        withNotes('totale 12 euro'),
      ],
      ['I was plastering for 3 hours', withLabour(180), withNotes('I was plastering for')],
      ['ho tinteggiato per 3 ore', withLabour(180), withNotes('ho tinteggiato per')],
      ['fitted the 3 sockets', withMaterial('3', 'sockets'), withNotes('fitted the')],
      ['Bar Centrale 3 prese', withMaterial('3', 'prese'), withNotes('Bar Centrale')],
      ['rate forty-five kitchen tap', withRate(4500), withNotes('kitchen tap')],
      [
        '2 ore, 30 minuti di viaggio a 20 euro',
        withLabour(120),
        withLabour(30, 2000),
        withNotes('di viaggio'),
      ],
      ['done in 2 hours', withLabour(120), withNotes('done in')],
      ['3 ore, 24 ore di garanzia', withLabour(180), withNotes('24 ore di garanzia')],
      [
        'Caldaia OK 👍, 1 ora. Chiavi dal portiere!',
        withLabour(60),
        withNotes('Caldaia OK 👍', 'Chiavi dal portiere!'),
      ],
    ],
  ],
  [
    'numbers that run together',
    [
      ["tariffa quaranta tre quarti d'ora", withRate(4000), withLabour(45)],
      ['rate forty three quarters of an hour', withRate(4000), withLabour(45)],
      ['rate forty two and a half hours', withRate(4000), withLabour(150)],
      ['tariffa trenta due virgola cinque ore', withRate(3000), withLabour(150)],
      [
        'a valve at twelve euros fifty two hours',
        withMaterial('1', 'valve', 1250),
        withLabour(120),
      ],
      ['due ore e venti tre prese a 4 euro', withLabour(140), withMaterial('3', 'prese', 400)],
      [
        '3 prese a due euro e venti tre metri di cavo',
        withMaterial('3', 'prese', 220),
        withMaterial('3 m', 'cavo'),
      ],
      ['two hours twenty five sockets at 4', withLabour(120), withMaterial('25', 'sockets', 400)],
    ],
  ],
  [
    'corrections',
    [
      ['2 ore anzi 3 ore', withLabour(180), withNotes('2 ore anzi')],
      ['rate 40, no wait, rate 45', withRate(4500), withNotes('rate 40, no wait')],
      ['2 ore tariffa 35 anzi 3 ore', withLabour(180), withRate(3500), withNotes('2 ore', 'anzi')],
      ['2 ore tariffa 35 anzi 40', withLabour(120), withNotes('tariffa 35 anzi 40')],
      ['3 hours not 2 hours', withLabour(180), withNotes('not 2 hours')],
      ["tariffa 40, 40 euro l'ora", withRate(4000)],
    ],
  ],
])('%s', (_title, cases) => {
  it.each(cases)('%s', (...[text, ...parts]) => {
    expect(parseFields(text)).toEqual(buildExpectedFields(parts));
  });
});
