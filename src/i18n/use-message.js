import { useTranslation } from 'react-i18next';

const KEY = /^\w+:[\w.-]+$/;

/** A schema's message is a key, or a finished sentence where it had to carry a number or a name. */
export function useMessage(message) {
  const { t } = useTranslation();

  return message && KEY.test(message) ? t(message) : message;
}
