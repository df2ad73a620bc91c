import {View} from 'react-native';

export default function FakeStreamView() {
    return <View testID='stream_view' />;
}
