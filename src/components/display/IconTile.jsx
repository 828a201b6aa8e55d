import { StyleSheet, View } from 'react-native';
import { getToneFill, radius, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'info' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getToneFill(colors, tone) }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.control,
  },
});
