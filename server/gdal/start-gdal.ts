import { existsSync, realpathSync } from 'node:fs';
import { basename, dirname, join, parse, relative, sep } from 'node:path';

import once from 'lodash/once';

/** The parts of GDAL's WebAssembly build that are used here. */
interface Wasm {
  readonly FS: {
    mkdir(path: string): void;
    mount(type: unknown, options: { root: string }, path: string): void;
  };
  readonly NODEFS: unknown;
  /** Replaced whenever the memory grows. */
  readonly HEAPF64: Float64Array;
  readonly HEAPU32: Uint32Array;
  ccall(name: string, returns: 'number', types: string[], values: unknown[]): number;
  UTF8ToString(pointer: number): string;
  stringToUTF8(text: string, pointer: number, size: number): void;
}

/** A list of texts becomes a `char **`, and a list of numbers an array of handles. */
export type Argument = number | string | null | readonly string[] | readonly number[];

export interface Gdal {
  readonly wasm: Wasm;
  /** Calls a function of GDAL's C API by name. */
  call(name: string, ...values: Argument[]): number;
  /** GDAL's name for a file or folder of this machine. */
  pathOf(file: string): string;
  /** The errors and warnings since the last call of this. */
  takeMessages(): string[];
}

const HANDLE_BYTES = 4;

function callerOf(wasm: Wasm): Gdal['call'] {
  const callRaw = (name: string, values: readonly number[]): number =>
    wasm.ccall(name, 'number', [], [...values]);
  return (name, ...values) => {
    const held: number[] = [];
    const allocate = (size: number): number => held[held.push(callRaw('malloc', [size])) - 1];
    const pointerTo = (value: Argument): number => {
      if (value === null || typeof value === 'number') return value ?? 0;
      if (typeof value === 'string') {
        const size = Buffer.byteLength(value) + 1;
        const text = allocate(size);
        wasm.stringToUTF8(value, text, size);
        return text;
      }
      const items = [...value.map(pointerTo), 0];
      const list = allocate(items.length * HANDLE_BYTES);
      wasm.HEAPU32.set(items, (list >>> 0) / HANDLE_BYTES);
      return list;
    };
    try {
      return callRaw(name, values.map(pointerTo));
    } finally {
      for (const pointer of held) callRaw('free', [pointer]);
    }
  };
}

function pathMapperOf({ FS, NODEFS }: Wasm): Gdal['pathOf'] {
  const drives = new Map<string, string>();
  return (file) => {
    // The WebAssembly file system loses its way in symbolic links.
    const real = existsSync(file)
      ? realpathSync(file)
      : join(realpathSync(dirname(file)), basename(file));
    const { root } = parse(real);
    if (!drives.has(root)) {
      const mountPoint = `/drive${drives.size}`;
      FS.mkdir(mountPoint);
      FS.mount(NODEFS, { root }, mountPoint);
      drives.set(root, mountPoint);
    }
    return [drives.get(root), ...relative(root, real).split(sep)].join('/');
  };
}

/**
 * Starts GDAL, once per process. This loads gdal3.js's WebAssembly module without its wrapper,
 * which finds files only from the working folder, sees one input folder, and misses most errors.
 */
export const startGdal = once(async (): Promise<Gdal> => {
  const home = dirname(require.resolve('gdal3.js/package.json'));
  const messages: string[] = [];
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only commands that use it pay to load it
  const wasm: Wasm = await require('gdal3.js/build/package/gdal3WebAssembly.js')({
    locateFile: (name: string) => join(home, 'dist/package', name),
    print: () => {},
    printErr: (line: string) => messages.push(line),
    preRun: [
      ({ ENV }: { ENV: Record<string, string> }) =>
        Object.assign(ENV, {
          PROJ_LIB: '/usr/share/proj',
          GDAL_DATA: '/usr/share/gdal',
          GDAL_NUM_THREADS: '0',
          // Otherwise GDAL leaves .aux.xml files beside the operator's own.
          GDAL_PAM_ENABLED: 'NO',
          // Otherwise it falls silent for good after 1,000 messages.
          CPL_MAX_ERROR_REPORTS: '-1',
        }),
    ],
  });
  const call = callerOf(wasm);
  call('GDALAllRegister');
  return { wasm, call, pathOf: pathMapperOf(wasm), takeMessages: () => messages.splice(0) };
});
