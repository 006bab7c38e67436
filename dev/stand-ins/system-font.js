const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

/**
 * Reads the installed font that fontconfig finds closest to `family`.
 * @param {string} family
 * @returns {Promise<Uint8Array>}
 */
async function readSystemFont(family) {
  const path = execFileSync('fc-match', ['--format=%{file}', '--', family], {
    encoding: 'utf8',
  });
  return readFileSync(path);
}

module.exports = { readSystemFont };
