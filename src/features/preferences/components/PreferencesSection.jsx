import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, ListRow, SectionLabel } from '../../../components';
import {
  selectAppearance,
  selectLanguage,
} from '../../../store/slices/preferencesSlice';
import { PreferenceSheet } from './PreferenceSheet';

export function PreferencesSection() {
  const { t } = useTranslation();
  const language = useSelector(selectLanguage);
  const appearance = useSelector(selectAppearance);
  const [openPreference, setOpenPreference] = useState(null);

  return (
    <>
      <SectionLabel>{t('preferences.title')}</SectionLabel>
      <Card gap="xs">
        <ListRow
          icon="language-outline"
          title={t('preferences.language')}
          value={t(`preferences.languages.${language}`)}
          onPress={() => setOpenPreference('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('preferences.appearance')}
          value={t(`preferences.appearances.${appearance}`)}
          onPress={() => setOpenPreference('appearance')}
        />
      </Card>
      {openPreference && (
        <PreferenceSheet
          name={openPreference}
          onClose={() => setOpenPreference(null)}
        />
      )}
    </>
  );
}
