interface NumberWords {
  /** Space-separated, in ascending order. */
  zeroToNineteen: string;
  twentyToNinety: string;
  others: Record<string, number>;
}

function listValues({ zeroToNineteen, twentyToNinety, others }: NumberWords): Map<string, number> {
  return new Map([
    ...zeroToNineteen.split(/\s+/).map((word, index) => [word, index] as const),
    ...twentyToNinety.split(/\s+/).map((word, index) => [word, 20 + index * 10] as const),
    ...Object.entries(others),
  ]);
}

export const ITALIAN_NUMBER_WORDS = listValues({
  zeroToNineteen: `zero uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici
    quattordici quindici sedici diciassette diciotto diciannove`,
  twentyToNinety: 'venti trenta quaranta cinquanta sessanta settanta ottanta novanta',
  others: { cento: 100, mille: 1000, mila: 1000, "quattr'": 4, "cinqu'": 5, "ott'": 8 },
});

export const ENGLISH_NUMBER_WORDS = listValues({
  zeroToNineteen: `zero one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen`,
  twentyToNinety: 'twenty thirty forty fifty sixty seventy eighty ninety',
  others: { nought: 0, hundred: 100, thousand: 1000 },
});
