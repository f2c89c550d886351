import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useMe } from '../../../api';
import { Card, Pills, Row, Section, Text, Toggle } from '../../../components';
import { languageChosen } from '../../../store/deviceSlice';
import { userUpdated } from '../../../store/sessionSlice';

// Each language is named in itself, so these labels are not translated.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

const PreferencesSection = ({ profile, onChange }) => {
  const { t } = useTranslation();
  const me = useMe();
  const dispatch = useDispatch();

  function changeLanguage(language) {
    // Updating the store first switches the language immediately, also while offline.
    dispatch(userUpdated({ ...me, language }));
    dispatch(languageChosen(language));
    return onChange({ language });
  }

  return (
    <Section title={t('settings.preferences')}>
      <Card>
        <Row spread>
          <Text variant="strong">{t('settings.language')}</Text>
          <Pills
            wrap
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={profile.language}
            onChange={changeLanguage}
          />
        </Row>
        <Toggle
          label={t('settings.cardPrivate')}
          hint={t('settings.cardPrivateHint')}
          value={profile.cardPrivate}
          onChange={cardPrivate => onChange({ cardPrivate })}
        />
      </Card>
    </Section>
  );
};

export default PreferencesSection;
