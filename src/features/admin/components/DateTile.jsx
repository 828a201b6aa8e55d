import { View } from 'react-native';
import { Text } from '../../../components';
import { createThemedStyles, radius, sizes } from '../../../theme';
import { formatWithPattern } from '../../../utils/dates';

/** The day and month of `date`. It is decorative: its row gives the date in full, in scaled text. */
export function DateTile({ date }) {
  return (
    <View aria-hidden style={useStyles().tile}>
      <Text variant="subheading" color="info" allowFontScaling={false}>
        {formatWithPattern(date, 'd')}
      </Text>
      <Text variant="caption" color="info" allowFontScaling={false}>
        {formatWithPattern(date, 'MMM')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.infoFill,
  },
}));
