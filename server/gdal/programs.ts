import { UserError } from '@/server/user-error';

import type { Gdal } from './start-gdal';

/** A file by GDAL's name for it: from `gdal.pathOf`, or under /vsimem/ or /vsizip/. */
export interface Input {
  readonly path: string;
  /** The formats that it may be in. Name them, since others can point at further files. */
  readonly drivers: readonly string[];
  /** Each as `NAME=VALUE`. */
  readonly openOptions?: readonly string[];
}

/** GDAL's own words for why it could not do something. */
export class GdalError extends UserError {}

const RASTER = 0x02;
const VECTOR = 0x04;
const VERBOSE_ERROR = 0x40;
const ERROR_MARK = /^ERROR \d+: /;

function failure(messages: readonly string[]): GdalError {
  const cause = messages.find((line) => ERROR_MARK.test(line)) ?? messages[0] ?? 'GDAL failed';
  return new GdalError(cause.replace(ERROR_MARK, '').replace(/(\/vsizip\/)?\/drive\d+/g, ''));
}

/** GDAL carries on past a row or block that it cannot read, so any error counts as a failure. */
function run<Result>(
  gdal: Gdal,
  { api, kind }: { api: string; kind: number },
  inputs: readonly Input[],
  options: readonly string[],
  work: (sources: number[], options: number) => Result,
): { result: Result; warnings: string[] } {
  gdal.takeMessages();
  const sources = inputs.map(({ path, drivers, openOptions = null }) =>
    gdal.call('GDALOpenEx', path, kind | VERBOSE_ERROR, drivers, openOptions, null),
  );
  const parsed = gdal.call(`${api}OptionsNew`, options, null);
  try {
    const result = parsed && sources.every(Boolean) ? work(sources, parsed) : undefined;
    const messages = gdal.takeMessages();
    if (!result || messages.some((line) => ERROR_MARK.test(line))) throw failure(messages);
    return { result, warnings: messages };
  } finally {
    gdal.call(`${api}OptionsFree`, parsed);
    for (const source of sources) gdal.call('GDALClose', source);
  }
}

function describer(api: string, kind: number) {
  /** What the program prints with `-json`. */
  return <Info>(gdal: Gdal, input: Input, options: readonly string[] = []): Info =>
    JSON.parse(
      run(gdal, { api, kind }, [input], ['-json', ...options], ([source], parsed) => {
        const pointer = gdal.call(api, source, parsed);
        const text = gdal.wasm.UTF8ToString(pointer);
        gdal.call('free', pointer);
        return text;
      }).result,
    );
}

function writer(
  api: string,
  kind: number,
  write: (gdal: Gdal, target: string, sources: number[], options: number) => number,
) {
  /** Writes `target` and returns GDAL's warnings. The options are the program's own. */
  return (gdal: Gdal, input: Input | Input[], target: string, options: readonly string[]) =>
    run(gdal, { api, kind }, [input].flat(), options, (sources, parsed) => {
      const written = write(gdal, target, sources, parsed);
      gdal.call('GDALClose', written);
      return written;
    }).warnings;
}

export const ogrinfo = describer('GDALVectorInfo', VECTOR);
export const gdalinfo = describer('GDALInfo', RASTER);

export const ogr2ogr = writer('GDALVectorTranslate', VECTOR, (gdal, target, sources, options) =>
  gdal.call('GDALVectorTranslate', target, null, 1, sources, options, null),
);
export const gdalTranslate = writer('GDALTranslate', RASTER, (gdal, target, sources, options) =>
  gdal.call('GDALTranslate', target, sources[0], options, null),
);
export const gdalwarp = writer('GDALWarpApp', RASTER, (gdal, target, sources, options) =>
  gdal.call('GDALWarp', target, null, sources.length, sources, options, null),
);
