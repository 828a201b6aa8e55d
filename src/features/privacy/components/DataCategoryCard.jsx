import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '../../../components';

const iconsByCategory = {
  signIn: 'key-outline',
  setup: 'create-outline',
  profile: 'person-outline',
  applications: 'document-text-outline',
  files: 'images-outline',
  history: 'time-outline',
  books: 'library-outline',
  registry: 'id-card-outline',
};

/** Describes kinds of personal data. `categories` holds keys of iconsByCategory. */
export function DataCategoryCard({ categories, tone }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      {categories.map(category => (
        <ListRow
          key={category}
          leading={<IconTile icon={iconsByCategory[category]} tone={tone} />}
          title={t(`privacy.categories.${category}.title`)}
          subtitle={t(`privacy.categories.${category}.description`)}
        />
      ))}
    </Card>
  );
}
