module.exports = require("../metro-config").createMetroConfig(__dirname);
