import round from 'lodash/round';
import proj4 from 'proj4';

import { UserError } from '@/server/user-error';

import type { ToDegrees } from './source';

const SWEREF_99_TM = '+proj=utm +zone=33 +ellps=GRS80 +units=m';
/** EPSG codes, with and without heights. SWEREF 99 and ETRS89 lie within a metre of WGS84. */
const SWEREF_99_TM_NAME = /EPSG\b.*\b(3006|5845)\b/i;
const DEGREES_NAME = /CRS:?84|EPSG\b.*\b(4326|4979|4619|4258)\b/i;
/** Others, such as RT 90, need a datum shift that a .prj leaves out, and would land 200 m off. */
const KNOWN_DATUM = /DATUM\["[^"]*(SWEREF.?99|WGS.?(19)?84|ETRS.?(19)?89|European.Terrestrial)/i;
/** About a millimetre. */
const DECIMALS = 8;

const unsupported = (name: string): UserError =>
  new UserError(`The coordinate system ${name} is not supported. Save as SWEREF 99 TM or WGS84`);

function degreesOnly(complaint: string): ToDegrees {
  return (position) => {
    if (position.some((value) => Math.abs(value) > 180)) throw new UserError(complaint);
    return position;
  };
}

function projectedFrom(definition: string): ToDegrees {
  const { inverse } = proj4(definition);
  return (position) => {
    const [lon, lat] = inverse(position);
    return [round(lon, DECIMALS), round(lat, DECIMALS)];
  };
}

export function undeclaredSystem(remedy: string): ToDegrees {
  return degreesOnly(
    `The coordinates are in metres, but the file declares no coordinate system. ${remedy}`,
  );
}

/** By the name in a GeoJSON file's `crs`. */
export function systemNamed(name: string): ToDegrees {
  if (SWEREF_99_TM_NAME.test(name)) return projectedFrom(SWEREF_99_TM);
  if (!DEGREES_NAME.test(name)) throw unsupported(name);
  return degreesOnly(`The coordinates are in metres, but the file declares ${name}, in degrees`);
}

/** By the text of a Shapefile's .prj. */
export function systemDescribed(wkt: string): ToDegrees {
  if (!KNOWN_DATUM.test(wkt)) throw unsupported(wkt.match(/"[^"]+"/)?.[0] ?? 'in the .prj file');
  if (wkt.split('[').length !== wkt.split(']').length)
    throw new UserError('The .prj file is cut short');
  if (/PROJC(R)?S\[/.test(wkt)) return projectedFrom(wkt);
  return degreesOnly('The coordinates are in metres, but the .prj file declares degrees');
}
