import { z } from 'zod';
import { idSchema } from '../records/fields';
import { recordSchemas } from '../records/schemas';
import type { Entity } from '../records/types';
import { MAX_OPS_PER_PUSH, type SyncOp } from './protocol';

const cursorSchema = z.int().min(0);

function createOpSchema<E extends Entity>(entity: E) {
  return z.object({
    entity: z.literal(entity),
    id: idSchema,
    op: z.enum(['upsert', 'delete']),
    record: recordSchemas[entity],
  });
}

export const syncOpSchema: z.ZodType<SyncOp> = z
  .discriminatedUnion('entity', [
    createOpSchema('client'),
    createOpSchema('job'),
    createOpSchema('labourEntry'),
    createOpSchema('materialLine'),
    createOpSchema('priceListItem'),
    createOpSchema('attachment'),
    createOpSchema('summary'),
    createOpSchema('settings'),
  ])
  .refine(({ id, record }) => id === record.id, { path: ['id'], message: 'Must equal record.id' })
  .refine(({ op, record }) => op === 'upsert' || record.deleted, {
    path: ['record', 'deleted'],
    message: 'Must be true when op is delete',
  });

/** Leaves the ops to `syncOpSchema`, so that an invalid one does not fail the request. */
export const pushRequestSchema = z.object({
  ops: z.array(z.unknown()).max(MAX_OPS_PER_PUSH),
  since: cursorSchema.optional(),
});

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d+$/, 'Must be a non-negative integer')
    .transform(Number)
    .pipe(cursorSchema)
    .default(0),
});
