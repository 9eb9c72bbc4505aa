// The main screens with very long names and the largest amounts that a line accepts.
import { calculateJobTotals, LIMITS } from '@mastrino/core';
import {
  buildClient,
  buildJob,
  buildLabourEntry,
  buildMaterialLine,
  buildPriceListItem,
  buildSettings,
} from '@mastrino/core/testing';
import { listChanges } from '@mastrino/mobile/src/testing/testDatabase';
import { getCurrentMonth } from '@mastrino/mobile/src/utils/calendar';
import type { TourContext } from '../tour';

function createLongName(text: string): string {
  return text.padEnd(LIMITS.nameLength, ` ${text}`).trim();
}

const CLIENT_NAME = createLongName('Amministrazione Condominiale Residenza Parco dei Cedri');
const JOB_TITLE = createLongName('Rifacimento completo dell’impianto elettrico condominiale');
const MATERIAL = {
  name: createLongName('Interruttore magnetotermico differenziale quadripolare'),
  unit: 'confezioni da dodici',
  markupPct: LIMITS.markupPct,
};

function createRecords() {
  const labourEntries = [
    buildLabourEntry({ minutes: LIMITS.minutesPerEntry, note: createLongName('Turno festivo') }),
  ];
  const materialLines = Array.from({ length: LIMITS.materialLinesPerJob }, (_, index) =>
    buildMaterialLine({
      ...MATERIAL,
      id: `material-${index}`,
      qty: '99999.999',
      unitCostCents: 166,
    }),
  );
  const job = buildJob({
    date: `${getCurrentMonth()}-01`,
    title: JOB_TITLE,
    rateCents: LIMITS.rateCents,
    discountType: 'fixed',
    discountValue: LIMITS.amountCents,
  });
  const billingDetails = {
    name: CLIENT_NAME,
    address: createLongName('Viale della Repubblica 1234, San Giovanni in Persiceto'),
    certifiedEmail: 'amministrazione.condominiale.parcodeicedri@postacertificata.example',
  };
  return listChanges({
    settings: [
      buildSettings({
        ...billingDetails,
        defaultRateCents: LIMITS.rateCents,
        defaultMarkupPct: LIMITS.markupPct,
      }),
    ],
    client: [buildClient(billingDetails)],
    priceListItem: [buildPriceListItem({ ...MATERIAL, unitCostCents: LIMITS.amountCents })],
    job: [{ ...job, totals: calculateJobTotals({ ...job, labourEntries, materialLines }) }],
    labourEntry: labourEntries,
    materialLine: materialLines,
  });
}

export async function runTour({ phone, t, signIn, captureScreen }: TourContext): Promise<void> {
  const back = t('common.back');
  const close = t('common.close');
  const tapsByScreenName = {
    home: [],
    chart: [t('home.showChart')],
    editor: [JOB_TITLE],
    'labour-sheet': [/^24 h/],
    'material-sheet': [close, MATERIAL.name],
    discount: [close, t('jobEditor.discount.fixedLabel')],
    clients: [back, t('clients.title')],
    'client-card': [CLIENT_NAME],
    'price-list': [back, back, t('priceList.title')],
    'item-sheet': [MATERIAL.name],
    'delete-dialog': [t('common.delete')],
    settings: [t('common.cancel'), close, back, t('settings.title')],
    'monthly-export': [back, t('home.monthlyExport')],
    summaries: [back, t('summaries.title')],
    'summary-form': [CLIENT_NAME],
    summary: [t('summaries.form.create')],
  };

  await signIn(createRecords());
  for (const [name, taps] of Object.entries(tapsByScreenName)) {
    await phone.tapElements(...taps);
    await captureScreen(name);
  }
}
