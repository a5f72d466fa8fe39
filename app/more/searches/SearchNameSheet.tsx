import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet, type NameSheetProps } from '@/components/NameSheet';
import { MAX_SEARCH_NAME_LENGTH, searchNameSchema } from '@/src/domain/savedSearch';

type SearchNameSheetProps = Omit<NameSheetProps, 'nameSchema' | 'errorMessage' | 'fieldProps'>;

export function SearchNameSheet(props: SearchNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NameSheet
      {...props}
      nameSchema={searchNameSchema}
      errorMessage={t('searches.nameError', { maxLength: MAX_SEARCH_NAME_LENGTH })}
      fieldProps={{
        label: t('searches.name'),
        placeholder: t('searches.namePlaceholder'),
        autoFocus: true,
      }}
    />
  );
}
