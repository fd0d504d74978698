const { createMetroConfig } = require('@cairnwell/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
