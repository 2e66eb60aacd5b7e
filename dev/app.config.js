const { expo } = require("../app.json");

// The same app, with its image paths seen from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./src/', '"../src/'));
