module.exports = require('../scripts/metro-config').metroConfig(__dirname);
