import { defineMessages } from '../languages';

export const errorsMessages = defineMessages({
  en: {
    unexpected: 'Something went wrong',
    dataIsKept: 'Everything you saved is still on this phone.',
    storageWrite: 'Could not save on this phone. Free some storage space and try again.',
    unknownDataFormat: 'Update Mastrino to open your data',
    unreadableJob: 'The hours and materials of a job cannot be read on this phone',
  },
  it: {
    unexpected: 'Qualcosa è andato storto',
    dataIsKept: 'Tutto quello che hai salvato è ancora su questo telefono.',
    storageWrite: 'Impossibile salvare sul telefono. Libera un po’ di spazio e riprova.',
    unknownDataFormat: 'Aggiorna Mastrino per aprire i tuoi dati',
    unreadableJob: 'Le ore e i materiali di un lavoro non sono leggibili su questo telefono',
  },
});
