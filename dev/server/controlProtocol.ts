// The bodies of the /dev routes. Imports nothing from Node, so the preview's panel can use it.
import { z } from 'zod';

export const switchesSchema = z.strictObject({
  /** Delays each API request. */
  delayMs: z.int().min(0).max(600_000),
  /** Closes the connection of each API request without a response. */
  isOffline: z.boolean(),
  /** Responds to each API request with 503 `serviceUnavailable`. */
  isRefusing: z.boolean(),
});

export type Switches = z.infer<typeof switchesSchema>;

export const DEFAULT_SWITCHES: Switches = { delayMs: 0, isOffline: false, isRefusing: false };

export const trialRequestSchema = z.object({ trialStartedAt: z.int().min(0) });
