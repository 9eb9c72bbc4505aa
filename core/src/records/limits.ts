/**
 * Upper limits of stored values. At these limits one job is worth at most 2.48e10 cents, so a sum
 * over 360,000 such jobs is still a safe integer.
 */
export const LIMITS = {
  /** A unit cost, a fixed discount, and the amount of one material line. */
  amountCents: 100_000_000,
  rateCents: 1_000_000,
  minutesPerEntry: 1440,
  quantity: 100_000,
  markupPct: 500,
  /** A percent discount as typed; the calculation caps it at 100. */
  discountPct: 1000,
  labourEntriesPerJob: 200,
  materialLinesPerJob: 200,
  attachmentsPerJob: 30,
  attachmentBytes: 20 * 1024 * 1024,
  jobsPerSummary: 2000,
  /** Names, titles, file names and labour notes. */
  nameLength: 200,
  unitLength: 20,
  phoneLength: 40,
  emailLength: 254,
  addressLength: 500,
  /** Descriptions and notes. */
  longTextLength: 10_000,
} as const;
