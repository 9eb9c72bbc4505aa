import { z } from 'zod';
import { calculateMaterialAmount } from '../pricing/lineAmounts';
import { SUPPORTED_CURRENCIES } from './currencies';
import {
  amountCentsSchema,
  createTextSchema,
  emailSchema,
  hasAtMostTwoDecimals,
  idSchema,
  longTextSchema,
  markupPctSchema,
  monthSchema,
  nameSchema,
  quantitySchema,
  rateCentsSchema,
  RECIPIENT_CODE_PATTERN,
  sortIndexSchema,
  sumCentsSchema,
  TAX_CODE_PATTERN,
  timestampSchema,
  VAT_NUMBER_PATTERN,
} from './fields';
import { LIMITS } from './limits';

/** The id of an account's only settings record. */
export const SETTINGS_ID = 'settings';

const recordFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

const billingFields = {
  address: createTextSchema(LIMITS.addressLength).optional(),
  vatNumber: z.string().regex(VAT_NUMBER_PATTERN).optional(),
  taxCode: z.string().regex(TAX_CODE_PATTERN).optional(),
  recipientCode: z.string().regex(RECIPIENT_CODE_PATTERN).optional(),
  certifiedEmail: emailSchema.optional(),
  phone: createTextSchema(LIMITS.phoneLength).optional(),
};

const materialFields = {
  name: nameSchema,
  unit: createTextSchema(LIMITS.unitLength),
  unitCostCents: amountCentsSchema,
  markupPct: markupPctSchema,
};

const clientSchema = z.object({
  ...recordFields,
  name: nameSchema,
  ...billingFields,
  notes: longTextSchema.optional(),
});

const jobSchema = z
  .object({
    ...recordFields,
    clientId: idSchema,
    date: z.iso.date(),
    month: monthSchema,
    title: createTextSchema(LIMITS.nameLength),
    description: longTextSchema.optional(),
    rateCents: rateCentsSchema,
    discountType: z.enum(['none', 'percent', 'fixed']),
    /** As typed, before any cap: cents when fixed, a percentage when percent. */
    discountValue: z.number().min(0).max(LIMITS.amountCents),
    notes: longTextSchema.optional(),
    status: z.enum(['open', 'completed', 'archived']),
    /** Decides conflicts about `status`, as `updatedAt` does for the other fields. */
    statusUpdatedAt: timestampSchema.optional(),
    /** A cache: each device recomputes it from the job's lines. */
    totals: z.object({
      labour: sumCentsSchema,
      materials: sumCentsSchema,
      discount: sumCentsSchema,
      total: sumCentsSchema,
    }),
  })
  .refine((job) => job.date.startsWith(job.month), {
    path: ['month'],
    message: 'Must be the month of date',
  })
  .refine(
    ({ discountType, discountValue }) =>
      discountType === 'percent'
        ? discountValue <= LIMITS.discountPct && hasAtMostTwoDecimals(discountValue)
        : Number.isInteger(discountValue),
    {
      path: ['discountValue'],
      message: `Must be whole cents, or a percentage of at most ${LIMITS.discountPct} with 2 decimals`,
    },
  );

const labourEntrySchema = z.object({
  ...recordFields,
  jobId: idSchema,
  minutes: z.int().min(1).max(LIMITS.minutesPerEntry),
  /** Overrides the job's rate. */
  rateCents: rateCentsSchema.optional(),
  note: createTextSchema(LIMITS.nameLength).optional(),
  sortIndex: sortIndexSchema.optional(),
});

const materialLineSchema = z
  .object({
    ...recordFields,
    jobId: idSchema,
    ...materialFields,
    qty: quantitySchema,
    priceListItemId: idSchema.optional(),
    sortIndex: sortIndexSchema.optional(),
  })
  .refine((line) => calculateMaterialAmount(line) <= LIMITS.amountCents, {
    path: ['qty'],
    message: `The line amount exceeds ${LIMITS.amountCents} cents`,
  });

const priceListItemSchema = z.object({ ...recordFields, ...materialFields });

const attachmentSchema = z.object({
  ...recordFields,
  jobId: idSchema,
  kind: z.enum(['photo', 'scan', 'document']),
  fileName: nameSchema,
  mime: z.string().regex(/^(?:application\/pdf|image\/[\w.+-]{1,40})$/),
  sizeBytes: z.int().min(1).max(LIMITS.attachmentBytes),
  /** Set by the server once the file is uploaded; a push ignores it. */
  remoteKey: createTextSchema(LIMITS.nameLength).optional(),
  sortIndex: sortIndexSchema.optional(),
});

const summarySchema = z
  .object({
    ...recordFields,
    clientId: idSchema,
    fromMonth: monthSchema,
    toMonth: monthSchema,
    jobIds: z.array(idSchema).max(LIMITS.jobsPerSummary),
    status: z.enum(['open', 'archived']),
    lastSharedAt: timestampSchema.optional(),
    grandTotalCents: sumCentsSchema,
    /** Hash of the content last sent; detects a later change that leaves the total the same. */
    sentContentHash: createTextSchema(LIMITS.nameLength).optional(),
    /** The jobs of every completed share; `jobIds` can change after reopening. */
    sentJobIds: z.array(idSchema).max(LIMITS.jobsPerSummary).optional(),
  })
  .refine((summary) => summary.fromMonth <= summary.toMonth, {
    path: ['toMonth'],
    message: 'Must not be before fromMonth',
  });

const settingsSchema = z.object({
  ...recordFields,
  id: z.literal(SETTINGS_ID),
  defaultRateCents: rateCentsSchema,
  defaultMarkupPct: markupPctSchema,
  currency: z.enum(SUPPORTED_CURRENCIES),
  /** The name of the user's own business. */
  name: nameSchema.optional(),
  ...billingFields,
});

/** The schema of each synced entity. Parsing strips unknown keys. */
export const recordSchemas = {
  client: clientSchema,
  job: jobSchema,
  labourEntry: labourEntrySchema,
  materialLine: materialLineSchema,
  priceListItem: priceListItemSchema,
  attachment: attachmentSchema,
  summary: summarySchema,
  settings: settingsSchema,
};
