module.exports = {previewRoutes: []};
