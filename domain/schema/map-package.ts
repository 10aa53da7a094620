import { z } from 'zod';

export const mapPackageSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  sizeMb: z.number().int(),
});
export type MapPackage = z.infer<typeof mapPackageSchema>;

export type MapPackageState = 'notDownloaded' | 'downloading' | 'paused' | 'ready' | 'failed';
