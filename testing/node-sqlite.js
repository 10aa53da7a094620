// Jest 29 does not know this built-in module.
module.exports = process.getBuiltinModule('node:sqlite');
