import dayjs from 'dayjs';

import isNil from 'lodash/isNil';
import type { Language } from '@/constants/translations/catalogue';
import { roundCleanly } from '@/domain/rules/round-cleanly';

export const UNKNOWN = '–';
const NO_BREAK_SPACE = '\u00a0';

export interface Format {
  /** With `decimals`, exactly that many; without, as many as it has. */
  number(value: number | null | undefined, decimals?: number): string;
  /** A large whole number, with its thousands set apart. */
  count(value: number | null | undefined): string;
  /** In the unit that Settings asks for. */
  area(squareMetres: number, hectareDecimals?: number): string;
  /** With its sign, between the two as `area` rounds them. Undefined if they read the same. */
  areaChange(fromM2: number, toM2: number): string | undefined;
  /** Always in hectares with two decimals. */
  hectares(areaHa: number): string;
  /** In whole metres. */
  length(metres: number): string;
  bytes(count: number): string;
  time(timestamp: string): string;
  date(timestamp: string): string;
  dateAndTime(timestamp: string): string;
  /** The time, after the date if that was not today. */
  lately(timestamp: string): string;
  /** The time today, and the date on other days. */
  moment(timestamp: string | null): string;
}

const isToday = (timestamp: string): boolean => dayjs(timestamp).isSame(dayjs(), 'day');

export function createFormat(language: Language, unitsHa: boolean): Format {
  const format: Format = {
    number(value, decimals) {
      if (isNil(value)) return UNKNOWN;
      const text =
        decimals === undefined ? String(value) : roundCleanly(value, decimals).toFixed(decimals);
      return language === 'sv' ? text.replace('.', ',') : text;
    },
    count: (value) =>
      isNil(value)
        ? UNKNOWN
        : String(roundCleanly(value, 0)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE),
    area: (squareMetres, hectareDecimals = 2) =>
      unitsHa
        ? `${format.number(squareMetres / 10_000, hectareDecimals)} ha`
        : `${format.count(squareMetres)} m²`,
    areaChange(fromM2, toM2) {
      const [from, to] = [fromM2, toM2].map((each) => roundCleanly(each, unitsHa ? -2 : 0));
      if (from === to) return undefined;
      return `${to < from ? '−' : '+'}${format.area(Math.abs(to - from))}`;
    },
    hectares: (areaHa) => `${format.number(areaHa, 2)} ha`,
    length: (metres) => `${format.count(metres)}${NO_BREAK_SPACE}m`,
    bytes: (count) =>
      count < 1e6 ? `${format.count(count / 1e3)} kB` : `${format.number(count / 1e6, 1)} MB`,
    time: (timestamp) => dayjs(timestamp).format('HH:mm'),
    date: (timestamp) => dayjs(timestamp).format('YYYY-MM-DD'),
    dateAndTime: (timestamp) => `${format.date(timestamp)} ${format.time(timestamp)}`,
    lately: (timestamp) => (isToday(timestamp) ? format.time : format.dateAndTime)(timestamp),
    moment: (timestamp) =>
      timestamp ? (isToday(timestamp) ? format.time : format.date)(timestamp) : UNKNOWN,
  };
  return format;
}
