/** Comma-separated expressions of one or more words. Letter case and accents are ignored. */
type ExpressionList = string;

/** The roles that an expression can have. One expression may have several. */
export interface Terms {
  // Numbers
  article: ExpressionList;
  decimalPoint: ExpressionList;
  half: ExpressionList;
  quarter: ExpressionList;
  threeQuarters: ExpressionList;
  /** Stands between a number and its unit: "2 more hours". */
  additional: ExpressionList;
  approximately: ExpressionList;
  /** Starts with a number word of either language, but is no number: "due to". */
  notNumber: ExpressionList;

  // Connectors
  and: ExpressionList;
  /** Starts a new statement where dictation wrote no punctuation. */
  sequence: ExpressionList;
  at: ExpressionList;
  of: ExpressionList;
  with: ExpressionList;
  minus: ExpressionList;
  times: ExpressionList;
  timesSign: ExpressionList;
  /** Stands between a keyword and its value: "rate is 40". */
  link: ExpressionList;
  /** Names a kind of rate or discount: "sconto cliente 5%". */
  qualifier: ExpressionList;
  /** Stands between the two numbers of a range. */
  range: ExpressionList;

  // Labour and rates
  hour: ExpressionList;
  minute: ExpressionList;
  halfHour: ExpressionList;
  /** Names labour in general, before or after a duration. */
  labour: ExpressionList;
  /** Names a kind of labour that may have a rate of its own. */
  labourKind: ExpressionList;
  /** Starts with a `labour` word, but is a remark. */
  workStatus: ExpressionList;
  /** Ends with a `timePreposition`, but introduces the time that the work took. */
  completedIn: ExpressionList;
  /** Precedes a number of hours: "hours worked 3". */
  hoursLabel: ExpressionList;
  /** Precedes a number of hours or a time of day: "ore 3". */
  ambiguousHoursLabel: ExpressionList;
  /** Precedes a duration that adds up the others. */
  sumLabel: ExpressionList;
  rate: ExpressionList;
  /** Ties an explicit rate to the hours before it, as `at` does. */
  atRate: ExpressionList;
  /** Extends a rate from the hours before it to the whole job. */
  allHours: ExpressionList;
  perHour: ExpressionList;

  // Prices
  currency: ExpressionList;
  cent: ExpressionList;
  percent: ExpressionList;
  /** Introduces a unit price, as `at` does. */
  priceLabel: ExpressionList;
  /** Introduces a price that could be for one unit or for all. */
  vaguePriceLabel: ExpressionList;
  /** Introduces the price of the whole quantity, unless `each` follows. */
  totalLabel: ExpressionList;
  each: ExpressionList;
  /** Precedes the unit of a price: "per metre". */
  per: ExpressionList;
  /** A number of pieces that a price can be for. */
  batch: ExpressionList;
  total: ExpressionList;
  tax: ExpressionList;
  /** Says that a cost is net, as all costs in the app are. */
  plusTax: ExpressionList;

  // Markups and discounts
  markup: ExpressionList;
  noMarkup: ExpressionList;
  onMaterials: ExpressionList;
  onEverything: ExpressionList;
  discount: ExpressionList;
  /** Discounts the material before it rather than the job. */
  discounted: ExpressionList;
  /** Means a discount only before a percentage or an amount with its currency. */
  deduct: ExpressionList;
  /** Follows the value of a discount. */
  off: ExpressionList;

  // Materials
  /** A unit word that stays as spoken. */
  package: ExpressionList;
  /** A unit word before `of` ("2 tubi di silicone"), otherwise a name ("2 tubi corrugati"). */
  packageOrItem: ExpressionList;
  /** A name that contains words with other roles. */
  compoundName: ExpressionList;
  /** Precedes a quantity that follows its name. */
  quantityLabel: ExpressionList;
  /** Precedes a number that belongs to a name. */
  sizePrefix: ExpressionList;
  /** Follows a number that belongs to a name. */
  sizeSuffix: ExpressionList;
  /** Joins the words of a name: "valvola a sfera". */
  nameLink: ExpressionList;

  // Other speech
  /** Carries no information when nothing else stands between two phrases. */
  filler: ExpressionList;
  /** Prepositions, determiners and adverbs. */
  functionWord: ExpressionList;
  workVerb: ExpressionList;
  /** Its object is a material, also without a number or a price: "fitted a thermostat". */
  supplyVerb: ExpressionList;
  /** Its object was there already, and so is no material: "tested 8 circuits". */
  serviceVerb: ExpressionList;
  /** Starts a remark, and so ends a name. */
  remark: ExpressionList;
  /** Says something about the noun before it: "2 radiators are cold". */
  predicate: ExpressionList;
  /** Shows that a clause is about the person who dictates it. */
  speaker: ExpressionList;
  /** Can be counted, but is no material. */
  nonMaterial: ExpressionList;
  /** A day, or a part of one. */
  day: ExpressionList;
  /** Follows the number of a date, a period or a time of day. */
  calendar: ExpressionList;
  timeLabel: ExpressionList;
  numberLabel: ExpressionList;
  streetPrefix: ExpressionList;
  streetSuffix: ExpressionList;

  // Context that sends a phrase to the notes
  negation: ExpressionList;
  /** Ends with a keyword, but expects no value. */
  noChange: ExpressionList;
  correction: ExpressionList;
  /** Corrects only when a new value follows. */
  weakCorrection: ExpressionList;
  condition: ExpressionList;
  plannedBefore: ExpressionList;
  plannedAfter: ExpressionList;
  /** Is `plannedBefore` for work, but sets a rate or a discount now. */
  decision: ExpressionList;
  /** Makes the following number a bound: "less than". */
  bound: ExpressionList;
  unbilled: ExpressionList;
  /** Multiplies the hours beside it by people or days. */
  multiplier: ExpressionList;
  notLabourBefore: ExpressionList;
  notLabourAfter: ExpressionList;
  /** Makes the duration right after it a point in time: "in 2 hours". */
  timePreposition: ExpressionList;
  /** Introduces how long anything lasted, work or not: "for 2 hours". */
  durationPreposition: ExpressionList;
  notRateBefore: ExpressionList;
  notRateAfter: ExpressionList;
  /** Limits the discount before it to a part of the job. */
  onPart: ExpressionList;
}

export type Term = keyof Terms | 'unit';

export type SpokenLanguage = 'it' | 'en';

export interface Vocabulary {
  language?: SpokenLanguage;
  /** The spoken forms of each unit symbol. */
  units: Record<string, ExpressionList>;
  terms: Partial<Terms>;
}
