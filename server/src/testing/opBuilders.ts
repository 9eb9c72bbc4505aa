import type { Client, Entity, RecordByEntity } from '@mastrino/core';
import { buildClient } from '@mastrino/core/testing';

export function buildOp<E extends Entity>(entity: E, record: RecordByEntity[E]) {
  return { entity, id: record.id, op: record.deleted ? 'delete' : 'upsert', record };
}

export function buildClientOp(overrides: Partial<Client> = {}) {
  return buildOp('client', buildClient(overrides));
}
