import map from 'lodash/map';
import union from 'lodash/union';

import { lookOfLine } from '@/constants/line-looks';
import { markerSvg, symbolSvg } from '@/constants/symbol-catalogue';
import { colors } from '@/constants/theme';
import type { Texts } from '@/constants/translations/catalogue';
import type { Entity } from '@/domain/schema/entities';
import type { FieldSpec } from '@/domain/schema/field-spec';
import { FILL_OPACITY, LINE_SCALE, type Legend, type LegendEntry } from '@/server/export/legend';
import { addUnit, nameValue } from '@/utils/describe-field';
import {
  colorOf,
  describeColorKey,
  NO_TREATMENT,
  NOT_FOREST,
  NOT_RECORDED,
  PALETTES,
} from '@/utils/stand-look';

import { drawBy, fillLook, labelBy, lineLook, options, signLook, tag, type Look } from './qml';

export interface Column {
  readonly name: string;
  readonly spec: FieldSpec;
  /** None for a column that is kept out of sight. */
  readonly label?: string;
  readonly isDerived: boolean;
}

const PLOT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><circle cx="24" cy="24" r="14" fill="white" stroke="${colors.text}" stroke-width="3"/><circle cx="24" cy="24" r="4"/></svg>`;

/** What `colorKeyOf` does, so that a stand changes its colour as it is edited. */
const COLOR_KEYS = {
  cuttingClass: `if("productiveHa" = 0, '${NOT_FOREST}', coalesce("cuttingClass", '${NOT_RECORDED}'))`,
  treatment: `coalesce("nextTreatment", '${NO_TREATMENT}')`,
};

function drawLayer(entity: Entity, legend: Legend, texts: Texts): string[] {
  const { colorBy } = legend;
  const draw = (
    by: string,
    entries: readonly LegendEntry[],
    lookOf: (value: string) => Look,
  ): string =>
    drawBy(
      by,
      [...entries, { value: '', label: texts.terms.markerTypes.other }].map((entry) => ({
        ...entry,
        look: lookOf(entry.value),
      })),
    );
  const classes = union(Object.keys(PALETTES[colorBy]), map(legend.stands, 'value')).map(
    (value) => ({ value, label: describeColorKey(value, texts) }),
  );
  switch (entity) {
    case 'stand':
      return [
        draw(COLOR_KEYS[colorBy], classes, (key) => fillLook(colorOf(key, colorBy), FILL_OPACITY)),
        labelBy('number', 'inside'),
      ];
    case 'planLine':
      return [
        draw('kind', legend.lines, (kind) => lineLook(lookOfLine(kind), LINE_SCALE)),
        labelBy('label', 'along'),
      ];
    case 'marker':
      return [
        draw('type', legend.markers, (type) => signLook(markerSvg(type))),
        labelBy('label', 'beside'),
      ];
    case 'planSymbol':
      return [
        draw('symbolCode', legend.symbols, (code) => signLook(symbolSvg(code), '"rotationDeg"')),
        labelBy('label', 'beside'),
      ];
    case 'samplePlot':
      return [
        drawBy("''", [
          { value: '', label: texts.terms.entities.samplePlot, look: signLook(PLOT_SVG) },
        ]),
      ];
    default:
      return [];
  }
}

function chooseWidget({ spec, label }: Column, texts: Texts): string {
  if (!label) return tag('editWidget', { type: 'Hidden' });
  if (spec.kind !== 'choice') return tag('editWidget', { type: 'TextEdit' });
  const named = spec.values.map((value) => options({ [nameValue(spec, value, texts)]: value }));
  return tag('editWidget', { type: 'ValueMap' }, tag('config', {}, options({ map: named })));
}

/** QGIS opens the layer in this style: the PDF's colours and signs, and the planners' own words. */
export function writeLayerStyle(
  entity: Entity,
  columns: readonly Column[],
  legend: Legend,
  texts: Texts,
): string {
  const listed = (name: string, write: (column: Column) => string): string =>
    tag(name, {}, ...columns.map(write));
  const inTable = columns.map(({ name, label }) =>
    tag('column', { type: 'field', name, hidden: label ? 0 : 1, width: -1 }),
  );
  return tag(
    'qgis',
    { version: '3.28', labelsEnabled: 1 },
    ...drawLayer(entity, legend, texts),
    listed('fieldConfiguration', (column) =>
      tag('field', { name: column.name }, chooseWidget(column, texts)),
    ),
    listed('aliases', ({ name, label, spec }) =>
      tag('alias', { field: name, name: label ? addUnit(label, spec, texts) : '' }),
    ),
    listed('editable', ({ name, isDerived }) =>
      tag('field', { name, editable: isDerived ? 0 : 1 }),
    ),
    // So that the import knows what is drawn in the layer later.
    tag(
      'defaults',
      {},
      tag('default', { field: 'entity', expression: `'${entity}'` }),
      tag('default', { field: 'id', expression: "uuid('WithoutBraces')" }),
    ),
    tag('attributetableconfig', {}, tag('columns', {}, ...inTable)),
  );
}
