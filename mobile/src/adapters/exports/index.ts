export type ExportAdapters = Record<never, never>;

export function createExportAdapters(): ExportAdapters {
  return {};
}
