// expo-notifications links Firebase Cloud Messaging on Android. These flags keep it from contacting Google by itself.

const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const FLAG_NAMES = [
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
    'firebase_messaging_auto_init_enabled',
];

module.exports = function withoutFirebaseAutoInit(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        FLAG_NAMES.forEach((name) => AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false'));
        return manifestConfig;
    });
};
