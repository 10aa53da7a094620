import { engines } from '@/package.json';

const OLDEST_NODE = Number(engines.node.replace('>=', ''));

/** A file of its own, in old syntax, since an old Node cannot even parse the bundle. */
export const launcherOf = (bundle: string): string => `#!/usr/bin/env node
if (parseInt(process.versions.node, 10) < ${OLDEST_NODE}) {
  console.error('error: This needs Node ${OLDEST_NODE} or newer, and was started with ' + process.version);
  process.exitCode = 1;
} else {
  require('${bundle}');
}
`;
