import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {chooseLanguage} from '@actions/local/language';
import {LANGUAGES, type Language} from '@chancery/protocol/languages';
import Card from '@components/card';
import ChoiceCard, {type Choice} from '@components/choice_card';
import Dialog from '@components/dialog';
import LinkRow from '@components/link_row';
import {useDependencies} from '@context/dependencies';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {languageStore, type LanguageChoice} from '@store/language_store';

/** Never translated, so that people find their language whichever is in use. */
const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', de: 'Deutsch', fr: 'Français'};

export default function LanguageCard() {
    const intl = useIntl();
    const {settings} = useDependencies();
    const {choice, deviceLanguage, language} = useStore(languageStore);
    const [isOpen, setIsOpen] = useState(false);
    const title = intl.formatMessage({id: 'settings.language', defaultMessage: 'Language'});
    const choices: Array<Choice<LanguageChoice>> = [
        {
            value: 'device',
            label: intl.formatMessage({id: 'settings.language.device', defaultMessage: 'Device default'}),
            description: LANGUAGE_NAMES[deviceLanguage],
        },
        ...LANGUAGES.map((value) => ({value, label: LANGUAGE_NAMES[value]})),
    ];

    return (
        <>
            <Card>
                <LinkRow
                    icon='translate'
                    label={title}
                    description={LANGUAGE_NAMES[language]}
                    onPress={() => setIsOpen(true)}
                />
            </Card>
            {isOpen && (
                <Dialog
                    title={title}
                    closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
                    onClose={() => setIsOpen(false)}
                >
                    <ChoiceCard
                        title={intl.formatMessage({id: 'settings.language.scope', defaultMessage: 'For this device and your e-mail'})}
                        choices={choices}
                        value={choice}
                        onChange={(value) => chooseLanguage(settings, value)}
                    />
                </Dialog>
            )}
        </>
    );
}
