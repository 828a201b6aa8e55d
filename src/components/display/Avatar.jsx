import { View } from 'react-native';
import { createThemedStyles, radius, sizes } from '../../theme';
import { Text } from '../text/Text';

export function Avatar({ name, isLarge }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        variant={isLarge ? 'title' : 'bodyStrong'}
        color="heroAccent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.pill,
    backgroundColor: colors.hero,
  },
  large: { width: 64, height: 64 },
}));
