import type { Folder, Root } from '@tmcw/togeojson';

import { messageOf, UserError } from '@/server/user-error';

import { layerOf } from './read-geojson';
import type { Layer } from './source';

/** How a placemark is drawn, which is not the user's data. */
const LOOKS = /^(stroke|fill|icon|label)(-|$)|^(styleUrl|styleHash|visibility|open)$/;

function layersIn(name: string, { children }: Root | Folder): Layer[] {
  const features = children
    .filter((child) => child.type === 'Feature')
    .map(({ properties, geometry }) => ({
      properties: Object.fromEntries(
        Object.entries(properties ?? {}).filter(([column]) => !LOOKS.test(column)),
      ),
      geometry,
    }));
  const inner = children
    .filter((child) => child.type === 'folder')
    .flatMap((folder) => layersIn(String(folder.meta.name ?? name), folder));
  return features.length > 0 ? [layerOf(name, { features }), ...inner] : inner;
}

/** One layer per folder. Not through GDAL, whose WebAssembly build drops a placemark's data. */
export async function kmlLayers(name: string, text: string): Promise<Layer[]> {
  const { DOMParser, onErrorStopParsing } = await import('@xmldom/xmldom');
  const { kmlWithFolders } = await import('@tmcw/togeojson');
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing, locator: false });
    const document = parser.parseFromString(text.trim(), 'text/xml');
    // With no types every value stays text. With them, an empty number would read as 0.
    for (const schema of [...document.getElementsByTagName('Schema')]) {
      schema.parentNode?.removeChild(schema);
    }
    return layersIn(name, kmlWithFolders(document));
  } catch (error) {
    throw new UserError(`The file is not valid KML: ${messageOf(error).split('\n')[0]}`);
  }
}
