import { expect, test } from '@playwright/test';
import range from 'lodash/range';

import { handleIdOf, shapesOf } from '@/components/MapTools/editor-scene';
import { newEditor } from '@/domain/editor/editor';
import { handlesOf } from '@/domain/editor/handles';
import { reduceEditor } from '@/domain/editor/reduce';
import { aimByEye } from '@/domain/editor/snap';
import { commandOf, newTool, sketchOf } from '@/domain/editor/tool';
import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import { at, environment, NOW, polygon, square } from '@/domain/testing/fixtures';
import { planOf } from '@/domain/testing/shapes';

import { plannerOn } from '../support/planner';
import { hueAt } from './hue-at';
import { openMapPage } from './stand-in-bridge';

const target = { centre: at(100, 50), metresPerPixel: 0.6 };
/** Stand 1 has a corner every 5 m towards stand 2. */
const records = planOf({
  1: polygon([[0, 0], ...range(0, 101, 5).map((y) => [100, y]), [0, 100]]),
  2: square(100, 0),
});

/** The app's editor on stand 1, with the page's taps and drags as its input and its scene drawn. */
async function openTool(page, kind) {
  const { seen, setScene, setLines } = await openMapPage(page, { stands: [], target });
  await expect.poll(() => seen.cameras.length).toBeGreaterThan(0);
  const planner = plannerOn(page);
  const aimAt = (position) => aimByEye(position, target.metresPerPixel);
  let editor = newEditor(newTool({ kind, standId: '1' }, records));
  const handles = () => handlesOf(editor.tool, editor.corner, seen.cameras.at(-1));
  const show = () =>
    setScene({
      shapes: shapesOf(sketchOf(editor.tool, records.all('stand'))),
      points: handles().map((each) => ({ ...each, id: handleIdOf(each), draggable: true })),
    });
  const send = (event) => ((editor = reduceEditor(editor, event, records)), show());
  await show();

  return {
    handles,
    /** Saves a line, and gives the page the plan's lines in place of the sketch. */
    async saveLine() {
      const { changes } = commandOf(editor.tool)(records, environment);
      await setScene({ shapes: [], points: [] });
      const lines = applyChanges(records, changes, NOW).all('planLine');
      await setLines(lines.map((line) => ({ ...line, label: '<b>Brook</b>' })));
    },
    remedy: (remedy) => send({ type: 'remedy', remedy }),
    choose: (options) => send({ type: 'choose', tool: { ...editor.tool, ...options } }),
    async tap(places) {
      for (const place of places.split(' ')) {
        const count = seen.taps.length;
        const { x, y } = await planner.pixelOf(at(...place.split(',').map(Number)));
        await page.touchscreen.tap(x, y);
        await expect.poll(() => seen.taps.length).toBe(count + 1);
        await send({ type: 'tapMap', aim: aimAt(seen.taps.at(-1)) });
      }
    },
    async drag(hold, to) {
      await planner.drag(hold.position, to);
      await expect
        .poll(() => seen.drags.at(-1))
        .toMatchObject({ id: handleIdOf(hold), phase: 'end' });
      await send({ type: 'dropHandle', hold, aim: aimAt(seen.drags.at(-1).position) });
    },
    /** The stand in hand is drawn in blue at `place`, and a save leaves these hectares. */
    async expectResult(place, hectares) {
      await expect.poll(() => hueAt(page, place)).toBe('blue');
      const after = applyChanges(
        records,
        commandOf(editor.tool)(records, environment).changes,
        NOW,
      );
      expect([findViolation(records, after), seen.faults]).toEqual([undefined, []]);
      expect(after.all('stand').map(({ areaHa }) => areaHa)).toEqual(
        hectares.map((each) => expect.closeTo(each, 1.5)),
      );
    },
  };
}

test('redraws a border', async ({ page }) => {
  const tool = await openTool(page, 'redraw');
  await tool.tap('100,10 150,10 150,90 100,90');
  await tool.expectResult(at(125, 40), [1.4, 0.6]);
});

test('drags a handle with its hidden corners', async ({ page }) => {
  const tool = await openTool(page, 'reshape');
  const hold = tool.handles().find(({ span }) => span?.beforeM > 0 && span.afterM > 0);
  await tool.drag(hold, [at(160, 0)[0], hold.position[1]]);
  const gainHa = (60 * (hold.span.beforeM + hold.span.afterM)) / 2 / 10_000;
  await tool.expectResult([at(125, 0)[0], hold.position[1]], [1 + gainHa, 1 - gainHa]);
});

test('repairs a crossed outline and cuts it out', async ({ page }) => {
  const tool = await openTool(page, 'draw');
  await tool.tap('60,20 160,80 160,20 60,80');
  await tool.remedy('repair');
  await tool.remedy('cutOut');
  await tool.expectResult(at(125, 35), [0.76, 0.64, 0.6]);
});

test('trims an outline, and keeps its pieces', async ({ page }) => {
  const tool = await openTool(page, 'draw');
  await tool.tap('50,-30 150,-30 150,160 50,160');
  await tool.remedy('trim');
  await tool.choose({ keepsOffcuts: true });
  await tool.expectResult(at(80, 130), [1, 1, 0.6, 0.3]);
});

test('splits in three', async ({ page }) => {
  const tool = await openTool(page, 'split');
  await tool.tap('20,-20 20,120 70,120 70,-20');
  await tool.expectResult(at(45, 30), [0.5, 1, 0.3, 0.2]);
});

test('draws a line, which then has the look of its kind and its label', async ({ page }) => {
  const tool = await openTool(page, 'line');
  await tool.choose({ lineKind: 'stream' });
  await tool.tap('20,-30 180,-30');
  await tool.saveLine();
  await expect(page.getByTestId('line-label')).toHaveText('<b>Brook</b>');
  await expect.poll(() => hueAt(page, at(170, -30))).toBe('blue');
  expect(await hueAt(page, at(170, -50))).toBe('grey');
});

test('merges', async ({ page }) => {
  const tool = await openTool(page, 'merge');
  await tool.tap('150,50');
  await tool.expectResult(at(150, 50), [2]);
});
