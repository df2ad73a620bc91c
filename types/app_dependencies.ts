import type {FileExporter, PickFiles, VideoPlayerProps} from '@typings/platform/files';
import type {Permissions} from '@typings/platform/permissions';
import type {QrCameraProps} from '@typings/platform/qr_camera';
import type {ReleaseUpdates} from '@typings/platform/release_updates';
import type {StreamViewProps} from '@typings/platform/webrtc';
import type {RuntimeDependencies} from '@typings/runtime';
import type {ComponentType} from 'react';

/** Everything that an entry point passes to `startApp`. Views read it through `useDependencies`. */
export type AppDependencies = RuntimeDependencies & {

    /** The invisible view in which `cryptoHost` runs on phones. */
    CryptoHostView?: ComponentType;

    /** The initial value of Server select. */
    defaultServerAddress: string;
    permissions: Permissions;
    QrCamera: ComponentType<QrCameraProps>;
    StreamView: ComponentType<StreamViewProps>;
    pickFiles: PickFiles;
    fileExporter: FileExporter;
    VideoPlayer: ComponentType<VideoPlayerProps>;

    /** Only in the production web client. */
    releaseUpdates?: ReleaseUpdates;
};
