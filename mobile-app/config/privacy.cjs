module.exports = { plugins: [], androidPermissions: [] };
