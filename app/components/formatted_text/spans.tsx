import {useIntl} from 'react-intl';
import {Text as NativeText, Platform} from 'react-native';

import Text from '@components/text';
import {useScaledTextStyle} from '@context/font_scale';
import {createStylesHook} from '@context/theme';
import {getLinkedUserId} from '@utils/markup/links';

import {useTextOptions} from './context';
import InlineControl from './inline_control';
import MentionPill from './mention_pill';

import type {TextVariant} from '@constants/typography';
import type {Span} from '@utils/markup/types';

type Props = {
    spans: Span[];
    variant: TextVariant;
};

export const MONOSPACE_FONT = Platform.select({ios: 'Menlo', default: 'monospace'});

const useStyles = createStylesHook((theme) => ({
    bold: {fontWeight: '600'},
    italic: {fontStyle: 'italic'},
    code: {fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: theme.bubbleInset},
    spoiler: {backgroundColor: theme.bubbleInset},
    strikethrough: {textDecorationLine: 'line-through'},
    underline: {textDecorationLine: 'underline'},
    link: {color: theme.link},
}));

function SpanText({span}: {span: Span}) {
    const intl = useIntl();
    const styles = useStyles();
    const {isOwn, showsSpoilers, revealSpoilers, openLink} = useTextOptions();
    const {text, url} = span;
    const textStyles = useScaledTextStyle(span.styles.map((style) => styles[style]), {});

    if (span.styles.includes('spoiler') && !showsSpoilers) {
        return (
            <InlineControl
                onPress={revealSpoilers}
                style={[styles.spoiler, styles.italic]}
            >
                {intl.formatMessage({id: 'message.spoiler', defaultMessage: '[Show hidden text]'})}
            </InlineControl>
        );
    }
    if (url === undefined) {
        return span.styles.length === 0 ? text : <NativeText style={textStyles}>{text}</NativeText>;
    }

    const userId = getLinkedUserId(url);
    return userId === undefined ? (
        <InlineControl
            onPress={() => openLink(url, text)}
            style={[textStyles, styles.underline, !isOwn && styles.link]}
        >
            {text}
        </InlineControl>
    ) : (
        <MentionPill
            userId={userId}
            label={text}
            onPress={() => openLink(url, text)}
        />
    );
}

export default function Spans({spans, variant}: Props) {
    const {color} = useTextOptions();
    return (
        <Text
            variant={variant}
            color={color}
        >
            {spans.map((span, index) => (
                <SpanText
                    key={index}
                    span={span}
                />
            ))}
        </Text>
    );
}
