import type L from 'leaflet';
import isEqual from 'lodash/isEqual';

/** Keeps one layer on the map for each item of a list, and replaces only those that changed. */
export class KeyedLayers<Item extends { readonly id: string }, Layer extends L.Layer> {
  private drawn = new Map<string, { item: Item; layer: Layer }>();

  constructor(
    private readonly map: L.Map,
    private readonly create: (item: Item) => Layer,
    private readonly same: (a: Item, b: Item) => boolean = isEqual,
  ) {}

  /** Tells whether anything changed. */
  show(items: readonly Item[]): boolean {
    const before = this.drawn;
    let added = false;
    this.drawn = new Map();
    for (const item of items) {
      const old = before.get(item.id);
      const kept = old && this.same(old.item, item);
      if (kept) before.delete(item.id);
      else added = true;
      this.drawn.set(item.id, kept ? old : { item, layer: this.create(item).addTo(this.map) });
    }
    before.forEach(({ layer }) => layer.remove());
    return added || before.size > 0;
  }

  layerOf(id: string): Layer | undefined {
    return this.drawn.get(id)?.layer;
  }
}
