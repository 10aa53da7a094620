import { standChanges, type StandChanges } from '@/components/Map/scene/stand-changes';
import type { SceneStand } from '@/types/map-scene.types';

export interface StandUpdate extends StandChanges {
  readonly serial: number;
  /** False when the page must drop what it has. */
  readonly continues: boolean;
}

/** Gives the map page what it lacks. A page that was reloaded or missed an update gets it all. */
export class StandFeed {
  private serial = 0;
  private sent: readonly SceneStand[] = [];

  next(stands: readonly SceneStand[], pageSerial: number): StandUpdate {
    const continues = pageSerial === this.serial;
    const changes = standChanges(continues ? this.sent : [], stands);
    this.sent = stands;
    return { ...changes, continues, serial: ++this.serial };
  }
}
