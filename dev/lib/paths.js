const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  ROOT_DIRECTORY,
  CACHE_DIRECTORY: path.join(ROOT_DIRECTORY, '.cache'),
  PREVIEW_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/preview'),
  SERVER_DIRECTORY: path.join(ROOT_DIRECTORY, 'server'),
};
