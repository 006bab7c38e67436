const { readdirSync } = require('node:fs');
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { readSystemFont } = require('../../stand-ins/system-font');
const { getStylesheet } = require('./stylesheet');

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.cjs': 'text/javascript',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** `filePath` is relative to the project root. */
function createFileRoute(filePath) {
  return { contentType: CONTENT_TYPES[path.extname(filePath)], loadBody: () => readFile(filePath) };
}

function createDirectoryRoutes(urlPath, directory) {
  return Object.fromEntries(readdirSync(directory).map(name => [`${urlPath}/${name}`, createFileRoute(`${directory}/${name}`)]));
}

// Large libraries are served as their own prebuilt scripts, which keeps them out of the bundle.
const ROUTES = {
  '/': createFileRoute('dev/preview/index.html'),
  '/preview': createFileRoute('dev/preview/index.html'),
  '/preview.css': { contentType: 'text/css', loadBody: getStylesheet },
  '/system-font': {
    contentType: 'font/sfnt',
    loadBody: query => readSystemFont(query.get('family')),
  },
  '/vendor/canvaskit.js': createFileRoute('node_modules/canvaskit-wasm/bin/full/canvaskit.js'),
  '/vendor/canvaskit.wasm': createFileRoute('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm'),
  '/vendor/mediabunny.js': createFileRoute('node_modules/mediabunny/dist/bundles/mediabunny.min.cjs'),
  '/vendor/aac-encoder.js': createFileRoute('node_modules/@mediabunny/aac-encoder/dist/bundles/mediabunny-aac-encoder.min.js'),
  ...createDirectoryRoutes('/vendor/litert', 'node_modules/@litertjs/core/wasm'),
};

function addPreviewRoutes(metroMiddleware) {
  return (request, response, next) => {
    const [pathname, query] = request.url.split('?');
    const route = ROUTES[pathname];
    if (!route) {
      metroMiddleware(request, response, next);
      return;
    }
    route
      .loadBody(new URLSearchParams(query))
      .then(body => response.setHeader('Content-Type', route.contentType).end(body), next);
  };
}

module.exports = { addPreviewRoutes };
