// The barcode scanner links Google's ML Kit, which has no setting for its usage reports. On Android they are uploaded by
// these components of Google's DataTransport library, so this plugin removes them from the merged manifest.

const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';
const COMPONENT_NAMES_BY_TAG = {
    service: ['backends.TransportBackendDiscovery', 'scheduling.jobscheduling.JobInfoSchedulerService'],
    receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

module.exports = function withoutMlKitReporting(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
        for (const [tag, names] of Object.entries(COMPONENT_NAMES_BY_TAG)) {
            application[tag] = [
                ...(application[tag] ?? []).filter((component) => !component.$['android:name'].startsWith(PACKAGE_NAME)),
                ...names.map((name) => ({$: {'android:name': `${PACKAGE_NAME}.${name}`, 'tools:node': 'remove'}})),
            ];
        }
        return manifestConfig;
    });
};
