import { withScratchFolder } from '@/server/gdal/scratch-folder';

import { moveToWgs84 } from './coordinate-system';
import { foldTables } from './fold-tables';
import { chooseLayer, layersAt } from './layers';
import type { Layer, Source, SourceOptions } from './source';

const isExported = ({ columns }: Layer): boolean => columns.some((name) => /^entity$/i.test(name));

/** The features of a file's, zip's or folder's layer of stands, in WGS84. */
export function readSource(path: string, options: SourceOptions = {}): Promise<Source> {
  return withScratchFolder(async (scratch) => {
    const layers = await layersAt(path, scratch, options.encoding);
    // An exported plan may have no stands yet.
    const isEmptyExport = layers.some(isExported) && !layers.some((layer) => layer.hasPolygons);
    const stands = isEmptyExport
      ? layers.find(isExported)!
      : chooseLayer(layers, options.layer, 'stands');
    // A GIS saves an exported plan's plots, markers, symbols and lines in layers of their own.
    const others = layers.filter(
      (layer) => layer !== stands && !layer.hasPolygons && isExported(layer) && isExported(stands),
    );
    const sources: Source[] = [];
    for (const layer of [stands, ...others]) {
      const source = await layer.read();
      await moveToWgs84(source.features, options.crs ?? layer.system);
      sources.push(source);
    }
    const features = sources.flatMap((source) => source.features);
    return foldTables({ features, plan: sources[0].plan });
  });
}
