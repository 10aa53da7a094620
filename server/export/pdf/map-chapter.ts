import truncate from 'lodash/truncate';
import type { Content } from 'pdfmake/interfaces';

import { lineSvg } from '@/constants/line-looks';
import { markerSvg, symbolSvg } from '@/constants/symbol-catalogue';
import { colors } from '@/constants/theme';
import { boxAround, centreOf } from '@/domain/geometry/box';
import { innerPoint } from '@/domain/geometry/inner-point';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { FILL_OPACITY, listLegend, type Legend } from '@/server/export/legend';
import { colorKeyOf, colorOf, type ColorBy } from '@/utils/stand-look';

import { drawSheet, type Scenery } from './draw-sheet';
import { FRAME, measurePoints, movePolygon, planSheets, type Sheet } from './map-sheets';
import { PAGE_WIDTH, quietly, startChapter, type Printing } from './page';

const GAP = 14;
const LEGEND_WIDTH = PAGE_WIDTH - FRAME[2] - GAP;
/** The height that the scale bar, the north arrow and the credit leave. */
const LEGEND_HEIGHT = FRAME[3] - 125;

function buildScenery({ records, stands }: Printing, colorBy: ColorBy): Scenery | undefined {
  const lines = records.all('planLine');
  const places = [
    ...stands.map(({ geometry }) => innerPoint(geometry)),
    ...lines.flatMap(({ geometry }) => geometry.coordinates),
  ];
  if (places.length === 0) return undefined;
  const { toMetres } = localPlaneAt(centreOf(boxAround(places)));
  return {
    stands: stands.map((stand) => ({
      number: truncate(stand.number, { length: 12, omission: '…' }),
      outline: movePolygon(stand.geometry, toMetres),
      middle: toMetres(innerPoint(stand.geometry)),
      color: colorOf(colorKeyOf(stand, colorBy, records), colorBy),
    })),
    lines: lines.map(({ kind, geometry }) => ({ kind, path: geometry.coordinates.map(toMetres) })),
    signs: [
      ...records.all('planSymbol').map((each) => ({ ...each, svg: symbolSvg(each.symbolCode) })),
      ...records
        .all('marker')
        .map((each) => ({ ...each, svg: markerSvg(each.type), rotationDeg: 0 })),
    ].map(({ svg, lon, lat, rotationDeg }) => ({ svg, rotationDeg, at: toMetres([lon, lat]) })),
  };
}

const swatchSvg = (color: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 24"><rect x="1" y="1" width="46" height="22" fill="${color}" fill-opacity="${FILL_OPACITY}" stroke="${colors.text}"/></svg>`;

function writeLegend({ colorBy, stands, lines, markers, symbols }: Legend): Content {
  const entries = [
    ...stands.map(({ value, label }) => [swatchSvg(colorOf(value, colorBy)), label]),
    ...lines.map(({ value, label }) => [lineSvg(value, 48), label]),
    ...markers.map(({ value, label }) => [markerSvg(value), label]),
    ...symbols.map(({ value, label }) => [symbolSvg(value), label]),
  ];
  const rowHeight = Math.min(13, LEGEND_HEIGHT / entries.length);
  return entries.map(([svg, text]) => ({
    columnGap: 4,
    marginBottom: rowHeight * 0.2,
    columns: [
      { width: 20, stack: [{ svg, fit: [20, rowHeight * 0.8], alignment: 'center' }] },
      { text: truncate(text, { length: 40, omission: '…' }), fontSize: rowHeight * 0.58 },
    ],
  }));
}

function drawScaleAndNorth({ scale }: Sheet, { texts, format }: Printing): Content {
  const lengths = [1, 2, 3, 4, 5, 6].flatMap((power) =>
    [1, 2, 5].map((step) => step * 10 ** power),
  );
  const metres = lengths.findLast((length) => measurePoints(length, scale) <= 110) ?? lengths[0];
  const bar = measurePoints(metres, scale);
  const text = (x: number, y: number, anchor: string, words: string): string =>
    `<text x="${x}" y="${y}" font-size="8" text-anchor="${anchor}">${words}</text>`;
  const arrow = LEGEND_WIDTH - 12;
  return {
    svg: [
      `<svg xmlns="http://www.w3.org/2000/svg" width="${LEGEND_WIDTH}" height="44">`,
      text(0, 9, 'start', texts.handover.pdf.scale(format.count(scale))),
      `<rect x="0.5" y="20" width="${bar}" height="5" fill="none" stroke="black" stroke-width="0.6"/>`,
      `<rect x="0.5" y="20" width="${bar / 2}" height="5"/>`,
      text(0, 35, 'start', '0'),
      text(bar, 35, 'middle', format.length(metres)),
      text(arrow, 9, 'middle', texts.handover.pdf.north),
      `<path d="M${arrow} 12l6 24l-6 -6l-6 6Z"/></svg>`,
    ].join(''),
  };
}

export function writeMapChapter(printing: Printing): Content[] {
  const { pdf } = printing.texts.handover;
  const { fields, entities } = printing.texts.terms;
  const legend = listLegend(printing, printing.texts);
  const scenery = buildScenery(printing, legend.colorBy);
  if (!scenery) return [];

  const writePage = (title: string, sheet: Sheet, svg: string): Content[] => [
    startChapter(title),
    {
      columnGap: GAP,
      columns: [
        { width: FRAME[2], stack: [{ svg }] },
        {
          width: LEGEND_WIDTH,
          stack: [
            drawScaleAndNorth(sheet, printing),
            {
              text: legend.colorBy === 'cuttingClass' ? fields.cuttingClass : entities.treatment,
              bold: true,
              margin: [0, 4],
            },
            writeLegend(legend),
            { stack: [quietly(pdf.credit(printing.today))], marginTop: 8 },
          ],
        },
      ],
    },
  ];
  const { whole, details } = planSheets(
    scenery.stands,
    scenery.lines.flatMap(({ path }) => path),
  );
  const keys = details.map((sheet, index) => ({ sheet, name: pdf.sheetNamed(index + 1) }));
  return [
    ...writePage(
      keys.length > 0 ? `${pdf.map}: ${pdf.overview}` : pdf.map,
      whole,
      drawSheet(whole, scenery, keys),
    ),
    ...details.flatMap((sheet, index) =>
      writePage(
        `${pdf.map}: ${pdf.sheet(index + 1, details.length)}`,
        sheet,
        drawSheet(sheet, scenery),
      ),
    ),
  ];
}
