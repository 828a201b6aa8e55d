import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useScrollIntoView } from '../hooks/useScrollIntoView';

/** Explains a section of the type editor. The sections share one scroll view, so a new `section` scrolls back here. */
export function SectionIntro({ section }) {
  const { t } = useTranslation();
  const viewRef = useScrollIntoView(section);
  return (
    <View ref={viewRef} collapsable={false}>
      <Text color="textSecondary">{t(`admin.editor.intros.${section}`)}</Text>
    </View>
  );
}
