import { defineMessages } from '../languages';

export const archiveMessages = defineMessages({
  en: {
    title: 'Archive',
    search: 'Search by client or job',
    summariesTab: 'Summaries · {{count, number}}',
    jobsTab: 'Jobs · {{count, number}}',
    allMonths: 'All months',
    allClients: 'All clients',
    clearFilters: 'Clear filters',
    noMatchTitle: 'Nothing matches these filters',
    empty: {
      summaries: {
        title: 'No summaries sent yet',
        message: 'A summary moves here once you have sent it.',
      },
      jobs: {
        title: 'No finished jobs yet',
        message: 'A job appears here once you mark it completed or send it in a summary.',
      },
    },
    actionsFor: 'Share or reopen {{name}}',
    reopenJobHint: 'The summary that holds it opens again too',
    changedJobMessage:
      'The summary that holds this job has changed, so the figures may differ from those your client got.',
  },
  it: {
    title: 'Archivio',
    search: 'Cerca per cliente o lavoro',
    summariesTab: 'Riepiloghi · {{count, number}}',
    jobsTab: 'Lavori · {{count, number}}',
    allMonths: 'Tutti i mesi',
    allClients: 'Tutti i clienti',
    clearFilters: 'Togli i filtri',
    noMatchTitle: 'Nessun risultato con questi filtri',
    empty: {
      summaries: {
        title: 'Ancora nessun riepilogo inviato',
        message: 'Un riepilogo arriva qui dopo che l’hai inviato.',
      },
      jobs: {
        title: 'Ancora nessun lavoro finito',
        message:
          'Un lavoro compare qui quando lo segni come completato o lo invii in un riepilogo.',
      },
    },
    actionsFor: 'Invia o riapri {{name}}',
    reopenJobHint: 'Si riapre anche il riepilogo che lo contiene',
    changedJobMessage:
      'Il riepilogo che contiene questo lavoro è cambiato: gli importi potrebbero essere diversi da quelli ricevuti dal cliente.',
  },
});
