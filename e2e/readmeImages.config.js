const config = require('./playwright.config');

module.exports = { ...config, testMatch: 'readmeImages.js', workers: 1 };
