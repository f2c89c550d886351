import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

const PlatformShell = ({ children }) => {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
};

export default PlatformShell;
