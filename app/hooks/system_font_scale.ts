import {useWindowDimensions} from 'react-native';

/** Returns the factor by which the person has enlarged text. */
export function useSystemFontScale(): number {
    return useWindowDimensions().fontScale;
}
