import {
  isDeviceCopyNewer,
  syncOpSchema,
  type Entity,
  type RecordChange,
  type RejectedOp,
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

export function validateOps(ops: unknown[]): ValidatedOps {
  const changesByKey = new Map<string, RecordChange>();
  const rejectedOps: RejectedOp[] = [];

  for (const op of ops) {
    const { data: change, error } = compiledOpSchema.safeParse(op);
    if (error) {
      const { entity, id } = opIdentitySchema.parse(op);
      rejectedOps.push({ entity: entity as Entity, id, message: describeIssues(error) });
      continue;
    }
    const key = `${change.entity}/${change.id}`;
    const previous = changesByKey.get(key);
    if (!previous || isDeviceCopyNewer(change.record, previous.record)) {
      changesByKey.set(key, change);
    }
  }
  return { changes: [...changesByKey.values()], rejectedOps };
}
