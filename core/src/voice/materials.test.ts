import {
  buildExpectedFields,
  parseFields,
  withLabour,
  withMaterial,
  withNotes,
  type SentenceCase,
} from './testing/sentenceCases';

describe('prices', () => {
  it.each([
    ['a 2,50', 250],
    ['a 2,50 €', 250],
    ['a 2,50€', 250],
    ['a euro 2,50', 250],
    ['a 2 euro e 50', 250],
    ['a €2 e 50', 250],
    ['a due e cinquanta', 250],
    ['a 2 euro e mezzo', 250],
    ['a 2 euro e 05', 205],
    ['a un euro e 5 centesimi', 105],
    ['a 80 centesimi', 80],
    ['a 1.200 euro', 120_000],
    ['a 1.250,50', 125_050],
    ['a milleduecento euro', 120_000],
    ['a mille e duecento euro', 120_000],
    ['a 2 mila euro', 200_000],
    ['da 12 euro', 1200],
    ['12 euro cadauno', 1200],
    ['al prezzo di 9 euro', 900],
    ['at €2.50', 250],
    ['at twelve euros fifty', 1250],
    ['at 80p each', 80],
    ['at a pound each', 100],
    ['at £1,200', 120_000],
    ['at a hundred and five pounds', 10_500],
    ['for 4 dollars apiece', 400],
    ['@ 19.99', 1999],
    ['12 euro in tutto', 400],
    ['totale 12 euro', 400],
    ['for 12 euros', 400],
  ])('"3 relè %s" costs %i cents each', (price, cents) => {
    expect(parseFields(`3 relè ${price}`)).toEqual(
      buildExpectedFields([withMaterial('3', 'relè', cents)]),
    );
  });
});

describe.each<[string, SentenceCase[]]>([
  [
    'quantities and units',
    [
      ["3 prese a 4,50 l'una", withMaterial('3', 'prese', 450)],
      ['3 prese', withMaterial('3', 'prese')],
      ['10m di cavo a 1,20 al metro', withMaterial('10 m', 'cavo', 120)],
      ['due metri e mezzo di tubo', withMaterial('2.5 m', 'tubo')],
      ['mezzo litro di diluente a 6 euro al litro', withMaterial('0.5 l', 'diluente', 600)],
      ['12 metri quadri di piastrelle a 22 €/mq', withMaterial('12 m²', 'piastrelle', 2200)],
      ['6 pezzi di raccordo', withMaterial('6 pz', 'raccordo')],
      ['4 pieces of skirting', withMaterial('4 pcs', 'skirting')],
      ['3 sacchi di cemento a 6 euro al sacco', withMaterial('3 sacchi', 'cemento', 600)],
      ['2 boxes of screws at £5 a box', withMaterial('2 boxes', 'screws', 500)],
      ['2 tubi di silicone', withMaterial('2 tubi', 'silicone')],
      ['2 tubi corrugati', withMaterial('2', 'tubi corrugati')],
      ['3 scatole di derivazione', withMaterial('3', 'scatole di derivazione')],
      ['a roll of tape', withMaterial('1 roll', 'tape')],
      ['un sifone 12 euro', withMaterial('1', 'sifone', 1200)],
      ['a tap at 40', withMaterial('1', 'tap', 4000)],
      ['3x sockets at 4.50 per socket', withMaterial('3', 'sockets', 450)],
      ["2 bide' a 50 euro al bide'", withMaterial('2', "bide'", 5000)],
      ['1,250 kg di colla', withMaterial('1.25 kg', 'colla')],
      ['1.500 metri di filo', withMaterial('1500 m', 'filo')],
      ['1,000 staples at 2p', withMaterial('1000', 'staples', 2)],
      ['cavo 10 metri a 2,50', withMaterial('10 m', 'cavo', 250)],
      ['sockets x 3 at 4.50', withMaterial('3', 'sockets', 450)],
    ],
  ],
  [
    'names',
    [
      ['10 m cavo 3x2,5 a 1,80 € ricarico 20%', withMaterial('10 m', 'cavo 3x2,5', 180, 20)],
      ['10 metri di cavo 3 per 2,5 a 1,80', withMaterial('10 m', 'cavo 3 per 2,5', 180)],
      ['10 m cavo 2,5 marrone a 0,60', withMaterial('10 m', 'cavo 2,5 marrone', 60)],
      ['4 scatole 503 a 0,80', withMaterial('4', 'scatole 503', 80)],
      [
        '2 Magnetotermici BTicino 16 A a 12 euro',
        withMaterial('2', 'Magnetotermici BTicino 16 A', 1200),
      ],
      [
        '2 valvole a sfera da mezzo pollice a 8 euro',
        withMaterial('2', 'valvole a sfera da mezzo pollice', 800),
      ],
      ['2 flessibili 1/2" a 4 euro', withMaterial('2', 'flessibili 1/2"', 400)],
      ['un boiler 80 litri a 200 euro', withMaterial('1', 'boiler 80 litri', 20_000)],
      ['4 sacchi di colla da 25 kg a 14 euro', withMaterial('4 sacchi', 'colla da 25 kg', 1400)],
      ['20 metres of 2.5 twin and earth at 1.10', withMaterial('20 m', '2.5 twin and earth', 110)],
      ['4 15 mm elbows at 90p', withMaterial('4', '15 mm elbows', 90)],
      ['one 40 gallon heater at $649', withMaterial('1', '40 gallon heater', 64_900)],
      ['2 rubinetti da un mezzo', withMaterial('2', 'rubinetti da un mezzo')],
      ['four 2-gang sockets', withMaterial('4', '2-gang sockets')],
      ['a 5 litre tin of emulsion at £30', withMaterial('1', '5 litre tin of emulsion', 3000)],
      [
        'sostituite 3 prese in cucina',
        withMaterial('3', 'prese'),
        withNotes('sostituite', 'in cucina'),
      ],
    ],
  ],
  [
    'markups',
    [
      ['10 metri cavo a 2,50 ricarico 20', withMaterial('10 m', 'cavo', 250, 20)],
      [
        '5 kg di colla a 2 euro con ricarico del 15 per cento',
        withMaterial('5 kg', 'colla', 200, 15),
      ],
      ['10 metres of cable at 2.50 markup 20 percent', withMaterial('10 m', 'cable', 250, 20)],
      ['2 valves at £8, plus a 12.5% mark-up', withMaterial('2', 'valves', 800, 12.5)],
      ['3 prese a 4 euro più il 20% di ricarico', withMaterial('3', 'prese', 400, 20)],
      ['10 m cavo ricarico 20 a 2,50', withMaterial('10 m', 'cavo', 250, 20)],
      ['2 back boxes at 95p with 15% on top', withMaterial('2', 'back boxes', 95, 15)],
      ['3 prese a 4 più IVA ricarico 20', withMaterial('3', 'prese', 400, 20)],
      ['3 prese ricarico 30', withMaterial('3', 'prese', undefined, 30)],
      ['3 prese a 4 euro senza ricarico', withMaterial('3', 'prese', 400, 0)],
      ['ricarico 20, 3 prese a 4 euro', withMaterial('3', 'prese', 400, 20)],
      [
        '3 prese ricarico 10, 2 placche, ricarico 25% su tutto',
        withMaterial('3', 'prese', undefined, 10),
        withMaterial('2', 'placche', undefined, 25),
      ],
    ],
  ],
  [
    'several in a row',
    [
      [
        '3 prese a 4,50 2 interruttori a 6',
        withMaterial('3', 'prese', 450),
        withMaterial('2', 'interruttori', 600),
      ],
      [
        '3 prese a 4 euro e 20 tasselli a 10 centesimi',
        withMaterial('3', 'prese', 400),
        withMaterial('20', 'tasselli', 10),
      ],
      ['3 prese e un interruttore', withMaterial('3', 'prese'), withMaterial('1', 'interruttore')],
      ['3 sockets 10 metres of cable', withMaterial('3', 'sockets'), withMaterial('10 m', 'cable')],
      [
        'two taps at 30 markup twenty three valves at 5',
        withMaterial('2', 'taps', 3000, 20),
        withMaterial('3', 'valves', 500),
      ],
    ],
  ],
  [
    'an article without a price',
    [
      ['ho usato un sifone', withMaterial('1', 'sifone')],
      ['fitted a thermostat', withMaterial('1', 'thermostat'), withNotes('fitted')],
      ['used a socket and a switch', withMaterial('1', 'socket'), withMaterial('1', 'switch')],
      [
        'un rubinetto e due flessibili',
        withMaterial('1', 'rubinetto'),
        withMaterial('2', 'flessibili'),
      ],
      ['un disastro e una faticaccia', withNotes('un disastro e una faticaccia')],
      ['painted a door and a window', withNotes('painted a door and a window')],
      ['non ho usato un sifone', withNotes('non ho usato un sifone')],
      ['montato a parete', withNotes('montato a parete')],
    ],
  ],
  [
    'a name that runs into the next clause',
    [
      ['3 lights took 2 hours', withMaterial('3', 'lights'), withLabour(120)],
      ['3 prese ci ho messo 2 ore', withMaterial('3', 'prese'), withLabour(120)],
      ['3 prese lavorato 2 ore', withMaterial('3', 'prese'), withLabour(120)],
    ],
  ],
  [
    'a word that is a package or an item',
    [
      ['8 lastre di cartongesso a 9 euro', withMaterial('8 lastre', 'cartongesso', 900)],
      ['2 casse acustiche a 40 euro', withMaterial('2', 'casse acustiche', 4000)],
      ['4 cases of tiles at 22', withMaterial('4 cases', 'tiles', 2200)],
    ],
  ],
  [
    'shortened hundreds',
    [
      ['una caldaia a mille e due', withNotes('una caldaia a mille e due')],
      ['una caldaia a duemila e cinque euro', withNotes('una caldaia a duemila e cinque euro')],
    ],
  ],
  [
    'values outside the limits',
    [
      ['0 prese a 4 euro', withMaterial('0', 'prese', 400)],
      ['3 prese a 4 euro ricarico 900', withMaterial('3', 'prese', 400, 900)],
    ],
  ],
])('%s', (_title, cases) => {
  it.each(cases)('%s', (...[text, ...parts]) => {
    expect(parseFields(text)).toEqual(buildExpectedFields(parts));
  });
});
