import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {runAction} from '@actions/run_action';
import {setSpeakerphoneEnabled} from '@calls/actions';
import RoundButton from '@calls/components/round_button';
import {useCallStore} from '@calls/hooks';
import Menu from '@components/menu';
import {useDependencies} from '@context/dependencies';
import {useSession} from '@context/session';
import {ThemeProvider} from '@context/theme';
import {useMenuAnchor} from '@hooks/menu_anchor';

import type {MenuItem} from '@components/menu/menu_items';
import type {AudioOutput, OutputRouting} from '@typings/platform/call_audio';

const MESSAGES = defineMessages({
    caption: {id: 'calls.speaker', defaultMessage: 'Speaker'},
    enable: {id: 'calls.speaker.enable', defaultMessage: 'Turn speaker on'},
    disable: {id: 'calls.speaker.disable', defaultMessage: 'Turn speaker off'},
    selected: {id: 'calls.speaker.selected', defaultMessage: 'In use'},
    system: {id: 'calls.speaker.system', defaultMessage: 'System speaker'},
    systemOnly: {id: 'calls.speaker.system_only', defaultMessage: "Change it in your device's sound settings"},
});

function SpeakerphoneButton() {
    const intl = useIntl();
    const session = useSession();
    const isOn = useCallStore((state) => state.isSpeakerphoneOn);
    return (
        <RoundButton
            icon='volume-high'
            label={intl.formatMessage(isOn ? MESSAGES.disable : MESSAGES.enable)}
            caption={intl.formatMessage(MESSAGES.caption)}
            tone={isOn ? 'selected' : 'neutral'}
            onPress={() => setSpeakerphoneEnabled(session, !isOn)}
        />
    );
}

function OutputMenuButton({routing}: {routing: OutputRouting}) {
    const intl = useIntl();
    const {anchorRef, position, openMenu, closeMenu} = useMenuAnchor();
    const [outputs, setOutputs] = useState<AudioOutput[]>([]);
    const label = intl.formatMessage(MESSAGES.caption);

    const showOutputs = async () => {
        setOutputs((await runAction(routing.listOutputs)).data ?? []);
        openMenu();
    };
    const items = outputs.map((output): MenuItem => ({
        label: output.label,
        description: output.isSelected ? intl.formatMessage(MESSAGES.selected) : undefined,
        icon: output.isSelected ? 'check' : 'speaker',
        onPress: () => void runAction(() => routing.selectOutput(output.id)),
    }));
    const systemItem = {
        label: intl.formatMessage(MESSAGES.system),
        description: intl.formatMessage(MESSAGES.systemOnly),
        onPress: closeMenu,
    };

    return (
        <>
            <RoundButton
                ref={anchorRef}
                icon='volume-high'
                label={label}
                caption={label}
                aria-expanded={position !== undefined}
                onPress={showOutputs}
            />
            {position && (
                <ThemeProvider>
                    <Menu
                        label={label}
                        items={items.length > 0 ? items : [systemItem]}
                        position={position}
                        onClose={closeMenu}
                    />
                </ThemeProvider>
            )}
        </>
    );
}

export default function SpeakerButton() {
    const {routing} = useDependencies().calls.audio;
    return routing.kind === 'speakerphone' ? <SpeakerphoneButton /> : <OutputMenuButton routing={routing} />;
}
