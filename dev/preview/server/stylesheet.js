const fs = require('node:fs');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const INPUT_PATH = 'global.css';
let cache = null;

function getSourceFingerprint() {
  const sourcePaths = fs.readdirSync('src', { recursive: true }).map(name => `src/${name}`);
  return [INPUT_PATH, 'tailwind.config.js', 'App.tsx', ...sourcePaths]
    .map(path => fs.statSync(path, { throwIfNoEntry: false })?.mtimeMs)
    .join();
}

/** Returns the app's CSS. Tailwind runs only if a source file changed since the last call. */
async function getStylesheet() {
  const fingerprint = getSourceFingerprint();
  if (cache?.fingerprint !== fingerprint) {
    const input = fs.readFileSync(INPUT_PATH, 'utf8');
    cache = { fingerprint, result: postcss(tailwindcss()).process(input, { from: INPUT_PATH }) };
  }
  return (await cache.result).css;
}

module.exports = { getStylesheet };
