import currencyCodes from 'currency-codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceRow,
  Confirmation,
  List,
  ListHead,
  Page,
  Placard,
  RowGroup,
  SearchBox,
  Sheet,
} from '../../components/ui';
import { usePractice } from '../../hooks/practice';
import { useSettings } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import { fold } from '../../search';

// ISO 4217 also lists metals, funds and test codes.
const NOT_MONEY = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const CURRENCIES = currencyCodes.data.filter(
  ({ code }) => !NOT_MONEY.test(code),
);

export function CurrencyScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = usePractice();
  const current = useSettings().currency;
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState(null);
  const task = useTask(async () => {
    await settings.save({ currency: chosen });
    navigation.goBack();
  });
  const sought = fold(text).trim();
  const listed = CURRENCIES.filter(({ code, currency, countries }) =>
    fold(`${code} ${currency} ${countries}`).includes(sought),
  ).sort((a, b) => (b.code === current) - (a.code === current));

  return (
    <Page title={t('settings.currency')}>
      <List
        data={listed}

        ListHeaderComponent={
          <ListHead>
            <SearchBox
              label={t('settings.currencySearch')}
              placeholder={t('settings.currencyPlaceholder')}
              value={text}
              onChangeText={setText}
            />
          </ListHead>
        }
        ListEmptyComponent={
          <Placard
            icon="magnify"
            title={t('settings.noCurrencyTitle')}
            text={t('settings.noCurrencyText')}
          />
        }
        renderItem={({ item: { code, currency } }) => (
          <RowGroup>
            <ChoiceRow
              title={currency}
              value={code}
              chosen={code === current}
              onPress={() =>
                code === current ? navigation.goBack() : setChosen(code)
              }
            />
          </RowGroup>
        )}
      />
      {chosen && (
        <Sheet onClose={() => setChosen(null)}>
          <Confirmation
            title={t('settings.currencyTitle', { chosen })}
            text={t('settings.currencyText', { current, chosen })}
            confirm={t('settings.currencyConfirm')}
            tone="solid"
            task={task}
          />
        </Sheet>
      )}
    </Page>
  );
}
