const app = require('../app.config');

// The routes are in the app's own project, so their types come from there.
module.exports = { ...app, experiments: { ...app.experiments, typedRoutes: false } };
