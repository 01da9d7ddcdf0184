const fs = require('node:fs');

const { reportFigure } = require('../support/benchmark');
const { exportBundles } = require('./support');

const { bundlePath } = exportBundles(['ios']).ios;
reportFigure('ios_bundle_mb', fs.statSync(bundlePath).size / 1_000_000);
