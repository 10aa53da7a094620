// Paper's plugin imports only the few components that the app uses, rather than all of them.
module.exports = { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
