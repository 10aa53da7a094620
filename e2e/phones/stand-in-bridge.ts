import { globSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { StandFeed } from '@/components/Map/leaflet/stand-feed';

const BUNDLE = join(__dirname, '../../dist/phones/www.bundle');

/** Opens the exported map page, and plays the app's side of Expo's DOM bridge. */
export async function openMapPage(page, { stands, lines = [], readTile = () => null, ...scene }) {
  const [file] = globSync(join(BUNDLE, '*.html'));
  if (!file) throw new Error('No map page was found. Run "npm run build:phones" first.');

  const feed = new StandFeed();
  const seen = { taps: [], pointTaps: [], drags: [], cameras: [], updates: [], faults: [] };
  const actions = {
    readTile,
    onTap: (position) => seen.taps.push(position),
    onPointTap: (id) => seen.pointTaps.push(id),
    onDrag: (drag) => seen.drags.push(drag),
    onCamera: (camera) => seen.cameras.push(camera),
    pullLines: () => lines,
    pullStands(serial) {
      seen.updates.push(feed.next(stands, serial));
      return seen.updates.at(-1);
    },
  };
  const marshalled = {
    names: Object.keys(actions),
    props: { ...scene, standsRevision: 0, linesRevision: 0, targetRevision: 0 },
  };
  const emit = (type, data) =>
    page.evaluate(
      (json) => window.dispatchEvent(new CustomEvent('$$dom_event', { detail: JSON.parse(json) })),
      JSON.stringify({ type, data }),
    );

  page.on('pageerror', (error) => seen.faults.push(error.stack));
  page.on('request', (request) => {
    const url = request.url();
    const isOwnFile = url.startsWith(pathToFileURL(BUNDLE).href) && /\.(html|js|css)$/.test(url);
    if (!isOwnFile && !url.startsWith('data:')) seen.faults.push(`Request to ${url}`);
  });
  await page.exposeFunction('postToApp', async (message) => {
    const { type, data } = JSON.parse(message);
    if (type === '$$dom_ready') await emit('$$props', marshalled);
    if (type === '$$native_action')
      await emit('$$native_action_result', {
        ...data,
        result: actions[data.actionId](...data.args),
      });
  });
  await page.addInitScript(
    (json) => {
      window.ReactNativeWebView = {
        injectedObjectJson: () => json,
        postMessage: (message) => void window.postToApp(message),
      };
    },
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: marshalled }),
  );
  await page.goto(pathToFileURL(file).href);

  return {
    seen,
    setScene(next) {
      Object.assign(marshalled.props, next);
      return emit('$$props', marshalled);
    },
    setLines(next) {
      lines = next;
      marshalled.props.linesRevision += 1;
      return emit('$$props', marshalled);
    },
    setStands(next) {
      stands = next;
      marshalled.props.standsRevision += 1;
      return emit('$$props', marshalled);
    },
  };
}
