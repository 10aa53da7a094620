import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { boxAround, type Box } from '@/domain/geometry/box';
import { isClosed } from '@/domain/geometry/line';
import type { MapPackage } from '@/domain/schema/map-package';
import type { Plan } from '@/domain/schema/plan';
import type { PlanLine } from '@/domain/schema/plan-line';
import { COUNTIES, type County } from '@/domain/tiles/counties';
import { inventedMapsOf } from '@/server/demo/invent-map';
import { findPlans } from '@/server/plans/plans';
import type { ServerContext } from '@/server/routes/context';
import { entryOf, selectRecords } from '@/server/storage/records';

import { openLayers } from './imported-source';
import { layersStamp } from './layer-files';
import { overview } from './overview';
import { countyArea, planArea, type TileArea } from './tile-area';
import { hasGroundIn, makePackage, type TilePackage } from './tile-package';
import type { TileSource } from './tile-source';

type Storage = Pick<ServerContext, 'db' | 'dataDir'>;
type MaybePackage = Promise<TilePackage | undefined>;

const EDGES_PER_BOX = 20;

const planPackageId = (plan: Plan): string => `plan-${plan.id}`;
const areaOf = memoize(({ polygons }: County) => countyArea(polygons));

/** Makes packages when they are asked for, from today's tiles and today's stands and lines. */
export class MapCatalogue {
  private readonly made = new Map<string, { basis: string; result: MaybePackage }>();
  private imported: { stamp: string; layers: TileSource[] } = { stamp: '', layers: [] };

  constructor(private readonly context: Storage) {}

  /** The account's plans' packages, then the counties by name. */
  async list(accountId: string): Promise<MapPackage[]> {
    const packages: (TilePackage | undefined)[] = [];
    for (const plan of await findPlans(this.context.db, { accountId }))
      packages.push(await this.planPackage(plan));
    for (const county of countiesByName()) packages.push(await this.countyPackage(county));
    return compact(packages).map(({ listing }) => listing);
  }

  async find(id: string, accountId: string): MaybePackage {
    const county = COUNTIES.find((each) => each.packageId === id);
    if (county) return this.countyPackage(county);
    const plans = await findPlans(this.context.db, { accountId });
    const plan = plans.find((each) => planPackageId(each) === id);
    return plan && this.planPackage(plan);
  }

  async drawAhead(): Promise<void> {
    for (const plan of await findPlans(this.context.db, {}))
      if (inventedMapsOf(plan.id).length > 0) await this.planPackage(plan);
    for (const county of COUNTIES) await this.countyPackage(county);
  }

  private countyPackage(county: County): MaybePackage {
    const identity = { id: county.packageId, name: county.name };
    return this.remember(identity.id, [], (imported) =>
      makePackage(identity, areaOf(county), [overview(), ...imported]),
    );
  }

  /** Every layer that covers it, or else the best there is. An empty plan has none. */
  private planPackage(plan: Plan): MaybePackage {
    const identity = { id: planPackageId(plan), name: plan.name, planId: plan.id };
    return this.remember(identity.id, [plan.epoch, plan.version, plan.name], async (imported) => {
      const boxes = [...(await this.standBoxes(plan.id)), ...(await this.lineBoxes(plan.id))];
      if (boxes.length === 0) return undefined;
      const area = planArea(boxes);
      const covering = await layersOver(area, imported);
      const standard = imported.filter(({ name }) => !name);
      for (const sources of [covering, standard, inventedMapsOf(plan.id), [overview()]]) {
        const made = await makePackage(identity, area, sources);
        if (made) return made;
      }
    });
  }

  private async standBoxes(planId: string): Promise<Box[]> {
    const rows = await this.context.db
      .selectFrom('record')
      .select(['west', 'south', 'east', 'north'])
      .where((eb) => eb.and({ plan_id: planId, entity: 'stand', deleted: 0 }))
      .execute();
    return rows.map(({ west, south, east, north }) => [west, south, east, north] as Box);
  }

  /** A closed line brings the ground inside it, and an open one only the ground along it. */
  private async lineBoxes(planId: string): Promise<Box[]> {
    const rows = await selectRecords(this.context.db)
      .where((eb) => eb.and({ plan_id: planId, entity: 'planLine', deleted: 0 }))
      .execute();
    return rows.flatMap((row) => {
      const { coordinates } = (entryOf(row).record as PlanLine).geometry;
      if (isClosed(coordinates)) return [boxAround(coordinates)];
      return range(0, coordinates.length - 1, EDGES_PER_BOX).map((first) =>
        boxAround(coordinates.slice(first, first + EDGES_PER_BOX + 1)),
      );
    });
  }

  /** Makes the package again only if its inputs have changed, or the layers have. */
  private remember(
    id: string,
    inputs: readonly unknown[],
    make: (imported: readonly TileSource[]) => MaybePackage,
  ): MaybePackage {
    const { dataDir } = this.context;
    const stamp = layersStamp(dataDir);
    if (stamp !== this.imported.stamp) {
      this.imported = { stamp, layers: openLayers(dataDir) };
      this.made.clear();
    }
    const basis = JSON.stringify(inputs);
    const known = this.made.get(id);
    if (known?.basis === basis) return known.result;
    const result = make(this.imported.layers);
    this.made.set(id, { basis, result });
    result.catch(() => this.made.delete(id));
    return result;
  }
}

/** The whole process shares drawn tiles, so this spares the first planner the wait for them. */
export function drawMapsAhead(context: Storage): void {
  // A fault comes back, and is logged, when somebody asks for the maps.
  new MapCatalogue(context).drawAhead().catch(() => undefined);
}

async function layersOver(area: TileArea, layers: readonly TileSource[]): Promise<TileSource[]> {
  const covers = await Promise.all(layers.map((layer) => hasGroundIn(area, layer)));
  return layers.filter((_, index) => covers[index]);
}

const countiesByName = (): County[] =>
  [...COUNTIES].sort((a, b) => a.name.localeCompare(b.name, 'sv'));
