import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet, SheetPage } from '../ui';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'image-outline',
  file: 'file-outline',
};

/** It closes before the picker opens: on iOS a lock could not remove it from under one. */
export function AttachSheet({ onChoose, onClose }) {
  const { t } = useTranslation();

  function choose(source) {
    onClose();
    onChoose(source);
  }

  return (
    <Sheet onClose={onClose}>
      <SheetPage
        title={t('attachments.attach')}
        text={t('attachments.promise')}
      >
        <View>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`attachments.sources.${source}`)}
              onPress={() => choose(source)}
            />
          ))}
        </View>
      </SheetPage>
    </Sheet>
  );
}
