import {Platform} from 'react-native';

import {buildLabels, buildRingNotification} from '@notifications/content';

// The library runs unchanged on stubs of its native modules, which it reads when it is imported.
const nativeStub = {
    addListener: jest.fn(() => ({remove: jest.fn()})),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
};
Object.assign(globalThis.expo.modules, {
    ExpoBadgeModule: nativeStub,
    ExpoNotificationCategoriesModule: nativeStub,
    ExpoNotificationChannelGroupManager: nativeStub,
    ExpoNotificationChannelManager: nativeStub,
    ExpoNotificationScheduler: nativeStub,
    ExpoNotificationsEmitter: nativeStub,
    ExpoNotificationsHandlerModule: nativeStub,
    ExpoTopicSubscriptionModule: nativeStub,
});

// jest-expo imitates Expo Go, about which the library warns. The app runs as a development build.
jest.mock('expo', () => ({...jest.requireActual('expo'), isRunningInExpoGo: () => false}));
const {notificationPresenter} = require('./notifications');

const TARGET = {roomId: '!room', callId: 'call'};
const isAndroid = Platform.OS === 'android';

function buildSystemResponse(actionIdentifier: string, data: object = TARGET) {
    return {actionIdentifier, notification: {request: {content: isAndroid ? {dataString: JSON.stringify(data)} : {data}}}};
}

beforeEach(() => jest.clearAllMocks());

it('shows a ring at once, with Answer and Decline, and on Android on a channel that exists', async () => {
    await notificationPresenter.configure(buildLabels());

    await notificationPresenter.show(buildRingNotification(TARGET, {userId: '@ben:example.test', displayName: 'Ben'}));

    const [categoryIdentifier, actions] = nativeStub.setNotificationCategoryAsync.mock.lastCall;
    const [, content, trigger] = nativeStub.scheduleNotificationAsync.mock.lastCall;
    expect(actions).toMatchObject([{buttonTitle: 'Answer'}, {buttonTitle: 'Decline', options: {opensAppToForeground: false}}]);
    expect(content).toMatchObject({title: 'Ben', categoryIdentifier, data: TARGET});
    expect(trigger).toEqual(isAndroid ? {type: 'channel', channelId: nativeStub.setNotificationChannelAsync.mock.lastCall[0]} : null);
});

it('reports and consumes the response that launched the app', () => {
    const listener = jest.fn();
    nativeStub.getLastNotificationResponse.mockReturnValueOnce(buildSystemResponse('answer'));

    notificationPresenter.subscribe(listener);

    expect(listener.mock.calls).toEqual([[{action: 'answer', target: TARGET}]]);
    expect(nativeStub.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap, and ignores one on a notification without a target', () => {
    const listener = jest.fn();
    notificationPresenter.subscribe(listener);
    const [, emitResponse] = nativeStub.addListener.mock.lastCall;

    emitResponse(buildSystemResponse('expo.modules.notifications.actions.DEFAULT', {}));
    emitResponse(buildSystemResponse('expo.modules.notifications.actions.DEFAULT'));

    expect(listener.mock.calls).toEqual([[{action: 'open', target: TARGET}]]);
});

it('sets the badge only on iOS', async () => {
    await notificationPresenter.setBadgeCount(0);

    expect(nativeStub.setBadgeCountAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
