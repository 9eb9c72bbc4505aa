import type { ExportAdapters } from '@mastrino/mobile/src/adapters/exports';

export function createFakeExportAdapters() {
  return {} satisfies ExportAdapters;
}
