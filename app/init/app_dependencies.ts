import AsyncStorage from '@react-native-async-storage/async-storage';

import {CALL_TIMEOUTS} from '@calls/timeouts';
import {createAccountsApi} from '@client/accounts';
import {connectSocket} from '@client/socket';
import {authBrowser} from '@platform/auth_browser';
import {callAudio} from '@platform/call_audio';
import {connectivity} from '@platform/connectivity';
import {createCryptoHost} from '@platform/crypto_host';
import {getDefaultServerAddress} from '@platform/default_server';
import {device} from '@platform/device';
import {fileCrypto} from '@platform/files/crypto';
import {mediaEncoder} from '@platform/files/encoder';
import {fileExporter} from '@platform/files/exporter';
import {pickFiles} from '@platform/files/picker';
import {postFile} from '@platform/files/post_file';
import {fileStorage} from '@platform/files/storage';
import VideoPlayer from '@platform/files/video_player';
import {foregroundState} from '@platform/foreground_state';
import {notificationPresenter} from '@platform/notifications';
import {permissions} from '@platform/permissions';
import QrCamera from '@platform/qr_camera';
import {secureStore} from '@platform/secure_store';
import {sqlite} from '@platform/sqlite';
import StreamView from '@platform/stream_view';
import {decodeOgg} from '@platform/voice/ogg_decoder';
import {startPlayer} from '@platform/voice/player';
import {recorder} from '@platform/voice/recorder';
import {webRtc} from '@platform/webrtc';
import {languageStore} from '@store/language_store';

import type {AppDependencies} from '@typings/app_dependencies';
import type {Fetch} from '@typings/runtime';

/** The server writes mail in the requester's language unless it knows the recipient's. */
const fetchResource: Fetch = (url, options) => {
    const headers = new Headers(options.headers);
    headers.set('Accept-Language', languageStore.getState().language);
    return fetch(url, {...options, headers});
};

export function createAppDependencies(): AppDependencies {
    const {host, HostView} = createCryptoHost(sqlite);
    return {
        accounts: createAccountsApi(fetchResource),
        authBrowser,
        connectSocket,
        fetch: fetchResource,
        postFile,
        files: {storage: fileStorage, crypto: fileCrypto, encoder: mediaEncoder},
        sqlite,
        secureStore,
        settings: AsyncStorage,
        cryptoHost: host,
        CryptoHostView: HostView,
        connectivity,
        foregroundState,
        device,
        calls: {webRtc, audio: callAudio, timeouts: CALL_TIMEOUTS},
        voice: {recorder, startPlayer, decodeOgg},
        notificationPresenter,
        defaultServerAddress: getDefaultServerAddress(),
        permissions,
        QrCamera,
        StreamView,
        pickFiles,
        fileExporter,
        VideoPlayer,
    };
}
