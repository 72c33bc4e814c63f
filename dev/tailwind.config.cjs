module.exports = require("@lamplight/client/tailwind.config");
