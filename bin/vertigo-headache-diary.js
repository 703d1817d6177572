#!/usr/bin/env node
// The installed command. In a checkout, `npm start` installs and builds first.
require('tsx/cjs');
require('../server/main.ts');
