import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './buttons';
import { ListRow } from './ListRow';
import { Sheet, SheetPage } from './Sheet';

/** A header's menu: `[{ icon, title, run }]`, then Delete, which shows the `deletion` page. */
export function MoreMenu({ title, items, deletion }) {
  const { t } = useTranslation();
  const [step, setStep] = useState(null);

  function choose(item) {
    setStep(null);
    item.run();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        tone="plain"
        label={t('action.more')}
        onPress={() => setStep('menu')}
      />
      {step && (
        <Sheet onClose={() => setStep(null)}>
          {step === 'delete' ? (
            deletion
          ) : (
            <SheetPage title={title}>
              <View>
                {items.map(item => (
                  <ListRow
                    key={item.icon}
                    icon={item.icon}
                    title={item.title}
                    end={null}
                    onPress={() => choose(item)}
                  />
                ))}
                <ListRow
                  icon="trash-can-outline"
                  tone="danger"
                  title={t('action.delete')}
                  end={null}
                  onPress={() => setStep('delete')}
                />
              </View>
            </SheetPage>
          )}
        </Sheet>
      )}
    </>
  );
}
