import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '../../../components';
import { i18n } from '../../../i18n';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

/** Dials the first number in `phoneText`, which can also hold an extension or a second number. */
export function dialNumber(phoneText) {
  const [number = ''] =
    phoneText.replace(/[\s().-]/g, '').match(/\+?\d+/) ?? [];
  openLink(`tel:${number}`);
}

export function emailOffice({ email }, subject) {
  openLink(`mailto:${email}?subject=${encodeURIComponent(subject)}`);
}

/** Searches for the office's Indonesian name in both languages, since maps list it under that name. */
export function showOfficeOnMap({ name, address }) {
  openLink(MAP_SEARCH_URL + encodeURIComponent(`${name.id}, ${address}`));
}

// Unlike canOpenURL, openURL needs no scheme declared in the manifest or Info.plist.
function openLink(url) {
  openURL(url).catch(() =>
    showToast(i18n.t('applications.contact.noApp'), 'error'),
  );
}
