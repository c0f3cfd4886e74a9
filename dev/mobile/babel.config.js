module.exports = require("@joinery/mobile/babel.config");
