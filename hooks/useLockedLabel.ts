import { useTranslation } from 'react-i18next';

/** Returns a function that adds the spoken equivalent of a padlock icon to an accessibility label. */
export function useLockedLabel(): (label: string, isLocked: boolean) => string {
  const { t } = useTranslation();
  return (label, isLocked) => (isLocked ? t('common.locked', { label }) : label);
}
