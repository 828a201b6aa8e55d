import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Column,
  DiscardGuard,
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { localizeText } from '../../../i18n';
import { SaveEditsButton } from '../components/SaveEditsButton';
import { SectionIntro } from '../components/SectionIntro';
import { TypeAttachmentsSection } from '../components/TypeAttachmentsSection';
import { TypeDetailsSection } from '../components/TypeDetailsSection';
import { TypeFormSection } from '../components/TypeFormSection';
import { useTypeEditor } from '../hooks/useTypeEditor';
import { TYPE_SECTIONS } from '../utils/typeErrors';

export function TypeEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const {
    documentType,
    hasChanges,
    section,
    setSection,
    mutation,
    conflict,
    saveType,
  } = useTypeEditor();
  const statusKey = documentType.active ? 'admin.active' : 'admin.deactivated';

  function changeSection(newSection) {
    Keyboard.dismiss();
    setSection(newSection);
  }

  const header = (
    <>
      <ScreenHeader
        title={localizeText(documentType.name) ?? t('admin.types.new')}
        subtitle={t(
          hasChanges || !documentType.id ? 'admin.editor.unsaved' : statusKey,
        )}
        trailing={
          <IconButton
            icon="eye-outline"
            label={t('admin.preview.title')}
            disabled={mutation.isPending}
            onPress={() => navigation.navigate('TypePreview')}
          />
        }
      />
      <SegmentedControl
        options={TYPE_SECTIONS.map(value => ({
          value,
          label: t(`admin.editor.sections.${value}`),
        }))}
        value={section}
        onChange={changeSection}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        <SaveEditsButton
          mutation={mutation}
          conflict={conflict}
          onPress={saveType}
        />
      }
    >
      <SectionIntro section={section} />
      <Column style={mutation.isPending && styles.inert}>
        {/* The inputs stay mounted, because react-hook-form validates only mounted inputs. */}
        <Column style={section !== 'details' && styles.hidden}>
          <TypeDetailsSection />
        </Column>
        {section === 'attachments' && <TypeAttachmentsSection />}
        {section === 'form' && <TypeFormSection />}
      </Column>
      <DiscardGuard hasChanges={hasChanges} isSaved={mutation.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  // A finished save closes the top screen, so no other may open over the editor meanwhile.
  inert: { pointerEvents: 'none' },
});
