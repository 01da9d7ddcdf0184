const fs = require('node:fs');

const { exportBundles } = require('./support');
const { reportFigure } = require('../support/benchmark');

const { bundlePath } = exportBundles(['ios']).ios;
reportFigure('ios_bundle_mb', fs.statSync(bundlePath).size / 1_000_000);
