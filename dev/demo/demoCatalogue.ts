// An invented electrician in Bologna. All names and identifiers are fictitious.
import type { Job } from '@mastrino/core';
import type { ClientFields } from '@mastrino/mobile/src/services/clients';

export const DEMO_BUSINESS = {
  name: 'Impianti Elettrici Neri',
  address: 'Via dei Mestieri 14, 40127 Bologna',
  vatNumber: '01234560371',
  certifiedEmail: 'impiantineri@pec.example',
  phone: '051 000 1420',
};

export const DEMO_CLIENTS = {
  bar: {
    name: 'Bar Centrale',
    address: 'Piazza del Mercato 3, 40121 Bologna',
    vatNumber: '02468130378',
    recipientCode: 'ABC1234',
    phone: '051 000 2233',
    notes: 'Closed on Mondays. Ask for Giulia.',
  },
  aurora: {
    name: 'Condominio Aurora',
    address: 'Via delle Rose 27, 40136 Bologna',
    taxCode: '91357920370',
    certifiedEmail: 'aurora@pec.example',
  },
  ferri: {
    name: 'Studio Ferri',
    address: 'Via dei Notai 8, 40124 Bologna',
    vatNumber: '03691470375',
    recipientCode: 'XYZ9876',
  },
  bianchi: {
    name: 'Lucia Bianchi',
    address: 'Via del Parco 5, 40068 San Lazzaro',
    phone: '333 000 4455',
  },
  forno: {
    name: 'Forno Sant’Anna',
    address: 'Via del Grano 41, 40131 Bologna',
    phone: '051 000 7788',
  },
  hotel: {
    name: 'Hotel Due Torri',
    address: 'Viale della Stazione 2, 40126 Bologna',
    certifiedEmail: 'duetorri@pec.example',
  },
} satisfies Record<string, ClientFields>;

export const DEMO_PRICE_LIST = {
  cable: { name: 'Cable 3G1.5', unit: 'm', unitCostCents: 120, markupPct: 30 },
  thickCable: { name: 'Cable 3G2.5', unit: 'm', unitCostCents: 250, markupPct: 20 },
  networkCable: { name: 'Network cable Cat 6', unit: 'm', unitCostCents: 85, markupPct: 30 },
  conduit: { name: 'Conduit Ø20', unit: 'm', unitCostCents: 45, markupPct: 40 },
  socket: { name: 'Socket 16 A', unit: 'pcs', unitCostCents: 400, markupPct: 25 },
  junctionBox: { name: 'Junction box', unit: 'pcs', unitCostCents: 340, markupPct: 25 },
  ledPanel: { name: 'LED panel 60×60', unit: 'pcs', unitCostCents: 2000, markupPct: 20 },
  emergencyLight: { name: 'Emergency light', unit: 'pcs', unitCostCents: 1850, markupPct: 25 },
  breaker: { name: 'RCD breaker 25 A', unit: 'pcs', unitCostCents: 3290, markupPct: 20 },
  timer: { name: 'Stair light timer', unit: 'pcs', unitCostCents: 2140, markupPct: 20 },
  intercom: { name: 'Intercom handset', unit: 'pcs', unitCostCents: 3180, markupPct: 20 },
};

export interface JobTemplate extends Partial<
  Pick<Job, 'description' | 'notes' | 'discountType' | 'discountValue'>
> {
  clientId: keyof typeof DEMO_CLIENTS;
  title: string;
  minutes: number;
  materials: [itemId: keyof typeof DEMO_PRICE_LIST, qty: string][];
}

export const JOB_TEMPLATES: JobTemplate[] = [
  {
    clientId: 'bar',
    title: 'Counter sockets',
    description: 'Replaced two burnt sockets and their supply line.',
    minutes: 90,
    materials: [['thickCable', '10']],
    discountType: 'percent',
    discountValue: 10,
  },
  {
    clientId: 'aurora',
    title: 'Intercom replacement',
    description: 'New handsets in four flats; tested from the street panel.',
    minutes: 390,
    materials: [['intercom', '4']],
  },
  {
    clientId: 'aurora',
    title: 'Stairwell timer fault',
    minutes: 150,
    materials: [['timer', '1']],
    notes: 'The cellar key is with the caretaker.',
  },
  {
    clientId: 'bar',
    title: 'Kitchen lighting',
    description: 'Four LED panels in place of the old fluorescent tubes.',
    minutes: 240,
    materials: [
      ['ledPanel', '4'],
      ['junctionBox', '2'],
    ],
  },
  {
    clientId: 'ferri',
    title: 'Network point',
    minutes: 120,
    materials: [
      ['networkCable', '18'],
      ['conduit', '6'],
    ],
    discountType: 'fixed',
    discountValue: 367,
  },
  {
    clientId: 'bianchi',
    title: 'Tripping breaker',
    description: 'Traced the fault to the oven line and replaced the breaker.',
    minutes: 105,
    materials: [['breaker', '1']],
  },
  {
    clientId: 'hotel',
    title: 'Emergency lights check',
    minutes: 300,
    materials: [['emergencyLight', '5']],
    discountType: 'percent',
    discountValue: 5,
  },
  {
    clientId: 'forno',
    title: 'New oven line',
    minutes: 420,
    materials: [
      ['thickCable', '24'],
      ['conduit', '22.5'],
      ['breaker', '1'],
    ],
  },
  {
    clientId: 'hotel',
    title: 'Room rewiring',
    minutes: 480,
    materials: [
      ['cable', '60'],
      ['socket', '8'],
      ['junctionBox', '3'],
    ],
  },
  {
    clientId: 'ferri',
    title: 'Desk sockets',
    minutes: 135,
    materials: [
      ['socket', '6'],
      ['cable', '14'],
    ],
  },
  { clientId: 'forno', title: 'Call-out', minutes: 60, materials: [] },
];
