const { readFileSync } = require('node:fs');

// Lets a script under `tsx --require ./dev/register-sql.js` import the migrations' SQL files as
// strings, as Babel does for the app.
require.extensions['.sql'] = (sqlModule, fileName) => {
  sqlModule.exports = readFileSync(fileName, 'utf8');
};
