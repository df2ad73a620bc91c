// The preset is the copy that `expo` depends on, so that it always matches the SDK.
const expoPreset = require.resolve('babel-preset-expo', {paths: [require.resolve('expo')]});

module.exports = (api) => {
    if (api.caller((caller) => caller?.platform) !== 'web') {
        return {presets: [expoPreset]};
    }

    // Browsers call worklets directly, so the web bundle omits the source text that a phone's UI thread evaluates.
    return {
        presets: [[expoPreset, {worklets: false, reanimated: false}]],
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    };
};
