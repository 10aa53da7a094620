const { execSync } = require('node:child_process');
const { basename } = require('node:path');

// npm packs a git dependency without running "prepack", from a clone in a folder with this name.
// It also runs this script on every install in a checkout, where nothing needs building.
if (basename(process.cwd()).startsWith('git-clone')) {
  execSync('npm run prepack', { stdio: 'inherit' });
}
