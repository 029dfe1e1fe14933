const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's hot reload calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are outside this project root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
