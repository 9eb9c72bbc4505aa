import type { z } from 'zod';
import type { recordSchemas } from './schemas';

export type Entity = keyof typeof recordSchemas;
export type RecordByEntity = { [E in Entity]: z.infer<(typeof recordSchemas)[E]> };

export type Client = RecordByEntity['client'];
export type Job = RecordByEntity['job'];
export type LabourEntry = RecordByEntity['labourEntry'];
export type MaterialLine = RecordByEntity['materialLine'];
export type PriceListItem = RecordByEntity['priceListItem'];
export type Attachment = RecordByEntity['attachment'];
export type Summary = RecordByEntity['summary'];
export type Settings = RecordByEntity['settings'];

export type DiscountType = Job['discountType'];
export type JobStatus = Job['status'];

/** The fields that a client and the user's own business have in common. */
export type BillingDetails = Pick<
  Settings,
  'name' | 'address' | 'vatNumber' | 'taxCode' | 'recipientCode' | 'certifiedEmail' | 'phone'
>;

/** A record tagged with its entity; narrows on `entity`. */
export type RecordChange<E extends Entity = Entity> = {
  [K in E]: { entity: K; record: RecordByEntity[K] };
}[E];
