// SVG scenes for the preview's camera and the demo account.

export const DRAWING_SIZE = { width: 900, height: 1200 };

function createSvg(content: string, { width, height } = DRAWING_SIZE): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="Helvetica, Arial, sans-serif">
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="150%"><feDropShadow dx="4" dy="12" stdDeviation="12" flood-opacity=".35"/></filter>
    <radialGradient id="light" cx=".4" cy=".35" r=".85"><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/></radialGradient>
    ${content}</svg>`;
}

function drawBox(x: number, y: number, width: number, height: number, fill: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawText(x: number, y: number, size: number, text: string, attributes = '') {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="#23282B" ${attributes}>${text}</text>`;
}

function drawEach<Item>(items: Item[], drawItem: (item: Item, index: number) => string): string {
  return items.map(drawItem).join('');
}

const addShadow = (shape: string) => `<g filter="url(#shadow)">${shape}</g>`;
const fillScene = (fill: string) => drawBox(0, 0, DRAWING_SIZE.width, DRAWING_SIZE.height, fill);

function drawBreakerRow(labels: string[], rowIndex: number): string {
  const y = 350 + rowIndex * 310;
  const breakers = drawEach(labels, (label, index) => {
    const x = 182 + index * 90;
    const isMain = index === 0;
    return [
      drawBox(x, y + 8, 86, 184, '#F4F5F2', 4),
      drawText(x + 12, y + 40, 20, isMain ? 'C32' : 'C16', 'font-weight="bold"'),
      drawBox(x + 20, y + 62, 46, 100, '#C6CAC8', 6),
      drawBox(
        x + 14,
        y + (label === 'Forno' ? 122 : 66),
        58,
        38,
        isMain ? '#1F6FB5' : '#2B3033',
        6,
      ),
      drawText(x + 43, y + 238, 18, label, 'text-anchor="middle" font-style="italic"'),
    ].join('');
  });
  return (
    drawBox(174, y, 552, 200, '#3A4043', 8) + drawBox(174, y + 212, 552, 40, '#FFF', 4) + breakers
  );
}

export function drawSwitchboard(): string {
  const rows = [
    ['Generale', 'Luci', 'Prese', 'Banco', 'Frigo', 'Caffè'],
    ['Cucina', 'Forno', 'Cappa', 'Insegna', 'Clima', 'Boiler'],
  ];
  return createSvg(
    [
      fillScene('#C9B99F'),
      addShadow(drawEach([270, 420, 570], (x) => drawBox(x, -20, 56, 240, '#8F989C'))),
      addShadow(drawBox(420, 1000, 56, 220, '#8F989C')),
      addShadow(drawBox(110, 190, 680, 830, '#ECEDE8', 28)),
      drawBox(142, 318, 616, 640, '#DADDD8', 14),
      '<path d="M690 218l46 78h-92z" fill="#F6C712" stroke="#23282B" stroke-width="5" stroke-linejoin="round"/>',
      '<path d="M694 242l-15 28h11l-5 20 17-28h-11z" fill="#23282B"/>',
      drawText(150, 272, 34, 'QUADRO GENERALE', 'font-weight="bold"'),
      drawEach(rows, drawBreakerRow),
      fillScene('url(#light)'),
    ].join(''),
  );
}

export function drawSockets(): string {
  const drawSocket = (x: number) =>
    `<circle cx="${x}" cy="520" r="78" fill="#DEDFDA" stroke="#C2C4BE" stroke-width="6"/>` +
    drawEach(
      [-38, 0, 38],
      (offset) => `<circle cx="${x}" cy="${520 + offset}" r="11" fill="#2B3033"/>`,
    );
  return createSvg(
    [
      `<pattern id="tiles" width="180" height="180" patternUnits="userSpaceOnUse">${drawBox(3, 3, 174, 174, '#4E8F8B', 8)}</pattern>`,
      fillScene('#D8E2DD'),
      fillScene('url(#tiles)'),
      addShadow(drawBox(130, 395, 640, 250, '#F6F6F1', 26)),
      drawEach([250, 450, 650], drawSocket),
      drawBox(0, 930, 900, 270, '#A9764A'),
      drawBox(0, 915, 900, 30, '#7F5532'),
      addShadow(
        '<circle cx="650" cy="520" r="70" fill="#2B3033"/><path d="M650 560c0 300-40 470 290 500" fill="none" stroke="#2B3033" stroke-width="24"/>',
      ),
      fillScene('url(#light)'),
    ].join(''),
  );
}

const PAGE_SIZE = { width: 735, height: 1040 };

function drawPageContent(title: string): string {
  const lines = [
    ['Cavo FG16 3G2,5', '50 m'],
    ['Presa universale 16 A', '12 pz'],
    ['Placca 3 moduli bianca', '12 pz'],
    ['Interruttore magnetotermico C16', '4 pz'],
    ['Tubo corrugato 20 mm', '25 m'],
    ['Scatola di derivazione', '6 pz'],
  ] as const;
  return [
    drawText(60, 100, 32, 'Elettroforniture Padane', 'font-weight="bold"'),
    drawText(60, 128, 14, 'Via dell’Industria 14, 40138 Bologna'),
    drawBox(60, 152, 615, 4, '#C2452D'),
    drawText(60, 220, 24, title, 'font-weight="bold"'),
    drawText(60, 250, 16, 'Destinazione: cantiere Bar Centrale'),
    drawBox(60, 295, 615, 40, '#E8E8E2'),
    drawText(72, 321, 15, 'Descrizione', 'font-weight="bold"'),
    drawText(663, 321, 15, 'Quantità', 'font-weight="bold" text-anchor="end"'),
    drawEach([...lines], ([name, quantity], index) => {
      const y = 370 + index * 52;
      return (
        drawText(72, y, 18, name) +
        drawText(663, y, 18, quantity, 'text-anchor="end"') +
        drawBox(60, y + 18, 615, 1, '#C9CAC4')
      );
    }),
    drawText(430, 830, 14, 'Firma'),
    '<path d="M440 895c30-80 40 30 60-20s20 40 45 0 20 25 110-10" fill="none" stroke="#1F3F9E" stroke-width="3"/>',
    drawBox(430, 912, 245, 1, '#23282B'),
    drawText(
      60,
      985,
      10,
      'Eventuali reclami vanno comunicati entro otto giorni dal ricevimento della merce.',
    ),
  ].join('');
}

export function drawQuotation(): string {
  return createSvg(drawPageContent('Preventivo n. 87'), PAGE_SIZE);
}

/** A page on a desk, just inside the scan frame. */
export function drawDeliveryNote(): string {
  const paper = addShadow(drawBox(0, 0, PAGE_SIZE.width, PAGE_SIZE.height, '#FBFAF5'));
  return createSvg(
    fillScene('#7A5638') +
      drawEach([180, 470, 760, 1050], (y) => drawBox(0, y, 900, 4, '#5E4028')) +
      `<g transform="translate(86 78) rotate(.4)">${paper}${drawPageContent('Documento di trasporto n. 412')}</g>`,
  );
}
