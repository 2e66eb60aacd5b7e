const { expo } = require("../app.json");

// The same configuration, with its relative paths resolved from this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
