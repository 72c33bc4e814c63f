module.exports = require("@lamplight/client/babel.config");
