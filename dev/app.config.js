const app = require('../app.config');

// Expo looks for routes under each project's root; this one shares the app's.
module.exports = { ...app, extra: { router: { root: '../app' } } };
