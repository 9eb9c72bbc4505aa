import { defineMessages } from '../languages';

export const homeMessages = defineMessages({
  en: {
    workValue: 'Work value',
    empty: 'No jobs this month — add your first job',
    showChart: 'Show recent months',
    showFigures: 'Show this month’s figures',
    search: 'Search jobs',
    searchLabel: 'Title, client, description or notes',
    noJobsYet: 'No jobs yet',
    noJobsYetHint: 'Every job you log can be found from here.',
    monthlyExport: 'Monthly export',
    draft: 'Not saved yet: {{name}}',
    continueDraft: 'Continue',
    unreadableData_one:
      '{{count}} item on this phone cannot be read. To get its cloud copy back, sync your other work and then reinstall the app.',
    unreadableData_other:
      '{{count}} items on this phone cannot be read. To get their cloud copies back, sync your other work and then reinstall the app.',
  },
  it: {
    workValue: 'Valore del lavoro',
    empty: 'Nessun lavoro questo mese.\nAggiungi il primo.',
    showChart: 'Mostra gli ultimi mesi',
    showFigures: 'Mostra i totali del mese',
    search: 'Cerca lavori',
    searchLabel: 'Titolo, cliente, descrizione o note',
    noJobsYet: 'Ancora nessun lavoro',
    noJobsYetHint: 'Da qui potrai ritrovare ogni lavoro che registri.',
    monthlyExport: 'Esporta il mese',
    draft: 'Non ancora salvato: {{name}}',
    continueDraft: 'Riprendi',
    unreadableData_one:
      '{{count}} elemento su questo telefono non è leggibile. Per riavere la copia nel cloud, sincronizza il resto e poi reinstalla l’app.',
    unreadableData_other:
      '{{count}} elementi su questo telefono non sono leggibili. Per riavere le copie nel cloud, sincronizza il resto e poi reinstalla l’app.',
  },
});
