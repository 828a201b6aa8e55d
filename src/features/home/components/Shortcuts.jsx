import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  DocumentIllustration,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { useStartApplication } from '../../apply/hooks/useStartApplication';
import { useDocumentTypes } from '../../catalog/hooks/useDocumentTypes';

const SHORTCUT_COUNT = 3;

/** Starts an application for one of the catalogue's first document types. */
export function Shortcuts() {
  const { t } = useTranslation();
  const { startApplication } = useStartApplication();
  const documentTypes = useDocumentTypes().data ?? [];
  if (documentTypes.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('home.applyFor')}</SectionLabel>
      <Row gap="sm" align="stretch">
        {documentTypes.slice(0, SHORTCUT_COUNT).map(({ id, code, name }) => (
          <Card
            key={id}
            aria-label={t('home.applyForType', {
              name: getShortTypeName(name, code),
            })}
            gap="xs"
            style={styles.shortcut}
            onPress={() => startApplication({ typeId: id })}
          >
            <DocumentIllustration code={code} />
            <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
              {getShortTypeName(name, code)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
