// Paper's plugin imports only the components in use.
module.exports = { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
