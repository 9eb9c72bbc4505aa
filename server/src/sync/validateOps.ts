import {
  isDeviceCopyNewer,
  syncOpSchema,
  type Entity,
  type RecordChange,
  type RejectedOp,
  type SyncOp,
} from '@mastrino/core';
import { z } from 'zod';
import { describeIssues } from '../http/validation';

const compiledOpSchema = z.compile(syncOpSchema);

/** Echoes whatever identifies an invalid op, an unknown entity included. */
const opIdentitySchema = z
  .object({ entity: z.string().catch(''), id: z.string().catch('') })
  .catch({ entity: '', id: '' });

interface ValidatedOps {
  /** The newest valid version of each record; of equally new versions, the first. */
  changes: RecordChange[];
  rejectedOps: RejectedOp[];
}

function parseOp(op: unknown): { change: SyncOp } | { message: string } {
  try {
    const { data, error } = compiledOpSchema.safeParse(op);
    return error ? { message: describeIssues(error) } : { change: data };
  } catch (error) {
    // A pattern can overflow the stack on a text of several megabytes.
    if (error instanceof RangeError) return { message: 'record: Too large to validate' };
    throw error;
  }
}

export function validateOps(ops: unknown[]): ValidatedOps {
  const changesByKey = new Map<string, RecordChange>();
  const rejectedOps: RejectedOp[] = [];

  for (const op of ops) {
    const result = parseOp(op);
    if ('message' in result) {
      const { entity, id } = opIdentitySchema.parse(op);
      rejectedOps.push({ entity: entity as Entity, id, message: result.message });
      continue;
    }
    const { change } = result;
    const key = `${change.entity}/${change.id}`;
    const previous = changesByKey.get(key);
    if (!previous || isDeviceCopyNewer(change.record, previous.record)) {
      changesByKey.set(key, change);
    }
  }
  return { changes: [...changesByKey.values()], rejectedOps };
}
