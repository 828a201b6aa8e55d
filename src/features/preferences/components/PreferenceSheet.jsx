import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { OptionCard, Sheet } from '../../../components';
import { LANGUAGES } from '../../../i18n';
import {
  selectAppearance,
  selectLanguage,
  setPreferences,
} from '../../../store/slices/preferencesSlice';

const appearanceIcons = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

const preferencesByName = {
  language: {
    values: LANGUAGES,
    labelPrefix: 'preferences.languages',
    selectValue: selectLanguage,
  },
  appearance: {
    values: Object.keys(appearanceIcons),
    labelPrefix: 'preferences.appearances',
    selectValue: selectAppearance,
  },
};

/** @param {{ name: 'language' | 'appearance' }} props */
export function PreferenceSheet({ name, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { values, labelPrefix, selectValue } = preferencesByName[name];
  const currentValue = useSelector(selectValue);

  function chooseValue(value) {
    dispatch(setPreferences({ [name]: value }));
    onClose();
  }

  return (
    <Sheet title={t(`preferences.${name}`)} onClose={onClose}>
      {values.map(value => (
        <OptionCard
          key={value}
          icon={appearanceIcons[value]}
          title={t(`${labelPrefix}.${value}`)}
          isSelected={value === currentValue}
          onPress={() => chooseValue(value)}
        />
      ))}
    </Sheet>
  );
}
