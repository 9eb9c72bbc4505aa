import fc from 'fast-check';
import { createNameAllocator, sanitizeSegment } from './fileNames';

describe('sanitizeSegment', () => {
  it.each([
    ['Rossi c/o Bianchi', 'Rossi c-o Bianchi'],
    ["Bar Liberta'", "Bar Liberta'"],
    ['Dell’Orto & Figli S.r.l.', "Dell'Orto & Figli S.r.l"],
    ['Ștefan 王伟', 'Ștefan 王伟'],
    ['Caffe\u0300', 'Caffè'],
    ['"Da Gino" <100%> #1?', 'Da Gino 100 1'],
    ['..\\..\\parent', 'parent'],
    ['..', ''],
    ['CON', 'CON_'],
    ['Aux. impianti', 'Aux_. impianti'],
    ['Conad', 'Conad'],
  ])('turns %j into %j', (text, expectedSegment) => {
    expect(sanitizeSegment(text)).toBe(expectedSegment);
  });

  it('gives a short, portable name for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ maxLength: 200, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
    );

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const segment = sanitizeSegment(text);

        expect(segment).not.toMatch(/[<>:"/\\|?*\p{C}]|^[ .]|[ .]$/u);
        expect(Buffer.byteLength(segment)).toBeLessThan(50);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('createNameAllocator', () => {
  it('never repeats a name, in any letter case', () => {
    const allocateName = createNameAllocator();

    const names = ['Rossi', 'ROSSI', 'Rossi (2)'].map((stem) => allocateName(stem, '.pdf'));

    expect(names).toEqual(['Rossi.pdf', 'ROSSI (2).pdf', 'Rossi (2) (2).pdf']);
  });
});
