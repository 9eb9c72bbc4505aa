import type { ExportAdapters } from '@mastrino/mobile/src/adapters/exports';

export function createPreviewExportAdapters(_serverUrl: string): ExportAdapters {
  return {};
}
