export const EXPORT_FORMATS = {
  pdf: { extension: '.pdf', mimeType: 'application/pdf' },
  excel: {
    extension: '.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  zip: { extension: '.zip', mimeType: 'application/zip' },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** The formats that hold one document. A ZIP package holds each of them. */
export const DOCUMENT_FORMATS = ['pdf', 'excel'] as const satisfies ExportFormat[];

export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];
