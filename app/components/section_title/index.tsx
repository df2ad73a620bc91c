import Text from '@components/text';

type Props = {
    title: string;
};

export default function SectionTitle({title}: Props) {
    return (
        <Text
            role='heading'
            aria-level={2}
            variant='secondaryStrong'
            color='secondaryText'
        >
            {title}
        </Text>
    );
}
