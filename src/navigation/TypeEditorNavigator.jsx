import { TypeEditorContext } from '../features/admin/hooks/useTypeEditor';
import { useTypeForm } from '../features/admin/hooks/useTypeForm';
import { AttachmentEditorScreen } from '../features/admin/screens/AttachmentEditorScreen';
import { FieldEditorScreen } from '../features/admin/screens/FieldEditorScreen';
import { TypeEditorScreen } from '../features/admin/screens/TypeEditorScreen';
import { TypePreviewScreen } from '../features/admin/screens/TypePreviewScreen';
import { buildNewType } from '../features/admin/utils/typeValues';
import { useDocumentTypes } from '../features/catalog/hooks/useDocumentTypes';
import { screenOptions, Stack } from './navigators';

/** Edits the type `route.params.typeId`, or a new one. It opens from the list, which has loaded the types. */
export function TypeEditorNavigator({ route }) {
  const documentTypes = useDocumentTypes().data;
  const editor = useTypeForm(
    documentTypes.find(({ id }) => id === route.params.typeId) ??
      buildNewType(documentTypes),
  );
  return (
    <TypeEditorContext value={editor}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="TypeEditor" component={TypeEditorScreen} />
        <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
        <Stack.Screen
          name="AttachmentEditor"
          component={AttachmentEditorScreen}
        />
        <Stack.Screen name="TypePreview" component={TypePreviewScreen} />
      </Stack.Navigator>
    </TypeEditorContext>
  );
}
