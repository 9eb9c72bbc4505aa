import type { Vocabulary } from './types';

/** Signs and abbreviations that both languages write alike. */
export const SYMBOLS: Vocabulary = {
  units: {
    m: 'm, mt, mt., mtr',
    'm²': 'm², m2',
    'm³': 'm³, m3',
    km: 'km',
    kg: 'kg, kg.',
    g: 'g, gr',
    l: 'l, lt, lt., ltr',
    ml: 'ml',
  },
  terms: {
    half: '1/2, ½',
    quarter: '1/4, ¼',
    threeQuarters: '3/4, ¾',

    and: '&',
    at: '@',
    times: 'x, ×, *',
    timesSign: 'x, ×, *',
    link: ':, =, -',
    range: '-, –, —, /',

    hour: 'h, hr',
    minute: 'min',
    perHour: '/h, /hr',

    currency: '€, eur, chf',
    cent: 'cent, ¢',
    percent: '%',
    vaguePriceLabel: ':, -, –',
    totalLabel: '=',
    per: '/',
    batch: '10, 50, 100, 1000',

    quantityLabel: 'x, ×',
    sizePrefix: 'x, ×, *, ø, dn, ip, ral, cat, /, +',
    sizeSuffix: 'mm, mm², mm2, cm, w, kw, v, ma, ah, k, btu, bar, watt, volt, lumen, ", ”, °',

    filler: '+, ok, okay',
    numberLabel: '#, tel, tel., pin',
  },
};
