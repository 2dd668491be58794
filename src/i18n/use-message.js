import { useTranslation } from 'react-i18next';

const KEY = /^\w+:[\w.-]+$/;

/**
 * Translates a validation message. Most are keys, but a message with a number or a name in it is already a sentence.
 */
export function useMessage(message) {
  const { t } = useTranslation();

  return message && KEY.test(message) ? t(message) : message;
}
