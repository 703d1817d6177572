#!/usr/bin/env node
// The server as scripts/prepare.mjs bundles it for a package. In a checkout, use `npm start`.
require('../.cache/server.js');
