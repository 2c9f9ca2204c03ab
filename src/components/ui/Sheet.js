import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpring } from '../../hooks/accessibility';
import { column, corner, shadow, size, space, themedStyles } from '../../theme';
import { IconButton } from './buttons';
import { Curtain } from './Curtain';
import { Row } from './layout';
import { TapGuard } from './TapGuard';
import { Text } from './Text';

const CloseContext = createContext(null);

export const useCloseSheet = () => useContext(CloseContext);

/**
 * A bottom sheet, shown while mounted. One step follows another by changing its
 * SheetPage, because iOS cannot present a modal while one is leaving.
 */
export function Sheet({ onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useSpring(0, { from: 48 });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('state.sheet')}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.wide }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <CloseContext value={onClose}>{children}</CloseContext>
        </Animated.View>
        <TapGuard />
        <Curtain />
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetPage({ title, text, children }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().page}
    >
      <Row>
        <Text variant="heading" role="heading" grow>
          {title}
        </Text>
        <IconButton
          icon="close"
          tone="plain"
          label={t('action.close')}
          onPress={useCloseSheet()}
        />
      </Row>
      {Boolean(text) && <Text ink="secondary">{text}</Text>}
      {children}
      <TapGuard />
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  sheet: {
    ...column(size.formColumn),
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.hairline,
  },
  page: { gap: space.md, padding: space.xl, paddingTop: space.sm },
}));
