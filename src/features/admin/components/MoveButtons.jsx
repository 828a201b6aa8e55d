import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton, Row } from '../../../components';

/** Moves the row at `index` of `list`, a result of useFieldArray, by one position. */
export function MoveButtons({ list, index, label }) {
  const { t } = useTranslation();
  const rowCount = list.fields.length;

  function moveRow(targetIndex) {
    list.move(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('admin.editor.moved', { position: targetIndex + 1, rowCount }),
    );
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={t('admin.editor.moveUp', { label })}
        disabled={index === 0}
        onPress={() => moveRow(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('admin.editor.moveDown', { label })}
        disabled={index === rowCount - 1}
        onPress={() => moveRow(index + 1)}
      />
    </Row>
  );
}
