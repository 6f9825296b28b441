const path = require('node:path');
const fs = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

// MapLibre loads its worker by URL, so the file must be served beside the web app.
fs.cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../core'));

module.exports = config;
