import type { GeoTIFFImage } from 'geotiff';
import escape from 'lodash/escape';
import range from 'lodash/range';

import type { Input } from '@/server/gdal/programs';
import { UserError } from '@/server/user-error';

export const CONVERT = 'Save it again with "gdal_translate -co COMPRESS=LZW"';
export const COLOURS = { grey: 1, rgb: 2, palette: 3, yCbCr: 6 };
const [OWN_SYSTEM, PIXEL_IS_POINT] = [32_767, 2];

export const coloursOf = ({ fileDirectory }: GeoTIFFImage): number =>
  fileDirectory.getValue('PhotometricInterpretation') as number;

async function describePlace(image: GeoTIFFImage): Promise<string> {
  const keys = image.getGeoKeys() ?? {};
  const code = keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey;
  const [matrix, scale, tie] = await Promise.all(
    (['ModelTransformation', 'ModelPixelScale', 'ModelTiepoint'] as const).map((tag) =>
      image.fileDirectory.loadValue(tag),
    ),
  );
  const steps = matrix
    ? [3, 0, 1, 7, 4, 5].map((index) => matrix[index])
    : scale &&
      tie && [tie[3] - tie[0] * scale[0], scale[0], 0, tie[4] + tie[1] * scale[1], 0, -scale[1]];
  if (!steps || !code || code === OWN_SYSTEM) {
    throw new UserError(`is packed, and does not hold its own place and EPSG code. ${CONVERT}`);
  }
  if (keys.GTRasterTypeGeoKey === PIXEL_IS_POINT) {
    for (const at of [0, 3]) steps[at] -= (steps[at + 1] + steps[at + 2]) / 2;
  }
  return `<SRS>EPSG:${Number(code)}</SRS><GeoTransform>${steps.join()}</GeoTransform>`;
}

async function describeBand(image: GeoTIFFImage, band: number): Promise<string> {
  const [palette, extras] = await Promise.all([
    image.fileDirectory.loadValue('ColorMap'),
    image.fileDirectory.loadValue('ExtraSamples'),
  ]);
  const noData = image.getGDALNoData();
  const isAlpha = band === image.getSamplesPerPixel() - 1 && !!extras?.at(-1);
  const entryOf = (index: number): string =>
    range(3)
      .map((part) => ` c${part + 1}="${palette![256 * part + index] >> 8}"`)
      .join('') + ` c4="${index === noData ? 0 : 255}"`;
  return [
    noData !== null && `<NoDataValue>${noData}</NoDataValue>`,
    isAlpha && '<ColorInterp>Alpha</ColorInterp>',
    palette && '<ColorInterp>Palette</ColorInterp>',
    palette &&
      `<ColorTable>${range(256)
        .map((index) => `<Entry${entryOf(index)}/>`)
        .join('')}</ColorTable>`,
  ]
    .filter(Boolean)
    .join('');
}

/** GDAL's names for the files of bare pixels. */
interface Unpacked {
  readonly pixels: string;
  readonly mask?: string;
}

/** The sheet as GDAL's VRT. Without its unpacked pixels, it tells only where the sheet lies. */
export async function describePacked(image: GeoTIFFImage, unpacked?: Unpacked): Promise<Input> {
  const [width, count] = [image.getWidth(), image.getSamplesPerPixel()];
  if (image.getBitsPerSample() !== 8 || !Object.values(COLOURS).includes(coloursOf(image))) {
    throw new UserError('is not an 8-bit picture. Make one with "gdal_translate -ot Byte -scale"');
  }
  const bandIn = (file: string | undefined, band: number, bands: number, more = ''): string =>
    file
      ? `<VRTRasterBand dataType="Byte" subClass="VRTRawRasterBand">${more}
          <SourceFilename relativeToVRT="0">${escape(file)}</SourceFilename><ImageOffset>${band}</ImageOffset>
          <PixelOffset>${bands}</PixelOffset><LineOffset>${bands * width}</LineOffset></VRTRasterBand>`
      : '<VRTRasterBand dataType="Byte"/>';
  const bands = await Promise.all(
    range(count).map(async (band) =>
      bandIn(unpacked?.pixels, band, count, await describeBand(image, band)),
    ),
  );
  const credit = String((await image.fileDirectory.loadValue('Copyright')) ?? '').replaceAll(
    '\0',
    '',
  );
  const path = `<VRTDataset rasterXSize="${width}" rasterYSize="${image.getHeight()}">
    ${await describePlace(image)}${bands.join('')}
    <Metadata><MDI key="TIFFTAG_COPYRIGHT">${escape(credit)}</MDI></Metadata>
    ${unpacked?.mask ? `<MaskBand>${bandIn(unpacked.mask, 0, 1)}</MaskBand>` : ''}</VRTDataset>`;
  return { path, drivers: ['VRT'] };
}
