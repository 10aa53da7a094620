import type { StandFields, StandStatus } from '@/domain/schema/stand';
import { propose, upsert, type Command } from './command';

export type StandValues = Omit<StandFields, 'planId' | 'geometry'>;

export function editStand(standId: string, values: Partial<StandValues>): Command {
  return () => propose('edit', [upsert('stand', standId, values)]);
}

export function setStandStatus(standId: string, status: StandStatus): Command {
  return editStand(standId, { status });
}
