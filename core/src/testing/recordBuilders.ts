// Valid records for tests, with overridable fields.
import { SETTINGS_ID } from '../records/schemas';
import type {
  Attachment,
  Client,
  Job,
  LabourEntry,
  MaterialLine,
  PriceListItem,
  Settings,
  Summary,
} from '../records/types';

const VERSION_FIELDS = { updatedAt: 1000, deleted: false };

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { id: 'client-1', ...VERSION_FIELDS, name: 'Bar Centrale', ...overrides };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  const date = overrides.date ?? '2027-01-08';
  return {
    id: 'job-1',
    ...VERSION_FIELDS,
    clientId: 'client-1',
    date,
    month: date.slice(0, 7),
    title: 'Counter sockets',
    rateCents: 4000,
    discountType: 'none',
    discountValue: 0,
    status: 'open',
    totals: { labour: 0, materials: 0, discount: 0, total: 0 },
    ...overrides,
  };
}

export function buildLabourEntry(overrides: Partial<LabourEntry> = {}): LabourEntry {
  return { id: 'labour-1', ...VERSION_FIELDS, jobId: 'job-1', minutes: 90, ...overrides };
}

export function buildMaterialLine(overrides: Partial<MaterialLine> = {}): MaterialLine {
  return {
    id: 'material-1',
    ...VERSION_FIELDS,
    jobId: 'job-1',
    name: 'Cable 3G2.5',
    unit: 'm',
    qty: '10',
    unitCostCents: 250,
    markupPct: 20,
    ...overrides,
  };
}

export function buildPriceListItem(overrides: Partial<PriceListItem> = {}): PriceListItem {
  return {
    id: 'item-1',
    ...VERSION_FIELDS,
    name: 'Cable',
    unit: 'm',
    unitCostCents: 120,
    markupPct: 30,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'attachment-1',
    ...VERSION_FIELDS,
    jobId: 'job-1',
    kind: 'photo',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 1024,
    ...overrides,
  };
}

export function buildSummary(overrides: Partial<Summary> = {}): Summary {
  return {
    id: 'summary-1',
    ...VERSION_FIELDS,
    clientId: 'client-1',
    fromMonth: '2027-01',
    toMonth: '2027-01',
    jobIds: ['job-1'],
    status: 'open',
    grandTotalCents: 0,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    id: SETTINGS_ID,
    ...VERSION_FIELDS,
    defaultRateCents: 4000,
    defaultMarkupPct: 20,
    currency: 'EUR',
    ...overrides,
  };
}
