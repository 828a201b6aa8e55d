import { createThemedStyles, radius, spacing } from '../../theme';
import { KawungPattern } from '../artwork/KawungPattern';
import { Column } from './Column';

/** The navy batik card. Its text uses the onHero, onHeroSecondary and heroAccent colours. */
export function HeroCard({ style, children, ...props }) {
  return (
    <Column style={[useStyles().card, style]} {...props}>
      <KawungPattern />
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg + 2,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
}));
