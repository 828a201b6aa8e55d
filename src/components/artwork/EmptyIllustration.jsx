import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { IconTile } from '../display/IconTile';
import { DocumentIllustration } from './DocumentIllustration';

export function EmptyIllustration({ icon, tone }) {
  const styles = useStyles();
  return (
    <View style={styles.canvas}>
      <View style={styles.disc} />
      <DocumentIllustration
        code="OTHER"
        width={96}
        style={styles.certificate}
      />
      <DocumentIllustration code="KTP" width={92} style={styles.card} />
      {icon && (
        <View style={styles.badge}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { alignItems: 'center', width: 160, height: 112 },
  disc: {
    width: 112,
    height: 112,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  certificate: {
    position: 'absolute',
    top: 14,
    left: 2,
    transform: [{ rotate: '-10deg' }],
  },
  card: {
    position: 'absolute',
    top: 30,
    left: 56,
    transform: [{ rotate: '6deg' }],
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 4,
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
