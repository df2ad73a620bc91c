import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import {useDependencies} from '@context/dependencies';

import type {ReleaseUpdates} from '@typings/platform/release_updates';
import type {StyleProp, ViewStyle} from 'react-native';

type Props = {
    style: StyleProp<ViewStyle>;
};

function ReadyUpdateBanner({releaseUpdates, style}: Props & {releaseUpdates: ReleaseUpdates}) {
    const intl = useIntl();
    const isUpdateReady = useStore(releaseUpdates.store, (state) => state.isUpdateReady);

    return isUpdateReady && (
        <Banner
            message={intl.formatMessage({id: 'status_banners.update_ready', defaultMessage: 'A new version of Chancery is ready.'})}
            action={{
                label: intl.formatMessage({id: 'status_banners.reload', defaultMessage: 'Reload'}),
                onPress: () => void releaseUpdates.applyUpdate(),
            }}
            style={style}
        />
    );
}

export default function UpdateBanner({style}: Props) {
    const {releaseUpdates} = useDependencies();
    return releaseUpdates && (
        <ReadyUpdateBanner
            releaseUpdates={releaseUpdates}
            style={style}
        />
    );
}
