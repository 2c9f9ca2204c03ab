import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLookalike } from '../../hooks/clients';
import { Notice } from '../ui';

/** A gentle word when another client has what is typed in this field. */
export function Lookalike({ field, clientId }) {
  const { t } = useTranslation();
  const other = useLookalike(field, useWatch({ name: field }), clientId).data;
  if (!other) {
    return null;
  }
  const name = other.archived
    ? t('clients.archivedName', { name: other.fullName })
    : other.fullName;
  return (
    <Notice tone="warning" text={t(`clients.lookalike.${field}`, { name })} />
  );
}
