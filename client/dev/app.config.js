const { expo } = require("../app.json");

// Route types are generated from the client/ project root, which contains app/.
module.exports = { ...expo, experiments: { ...expo.experiments, typedRoutes: false } };
