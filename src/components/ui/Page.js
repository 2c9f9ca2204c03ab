import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES } from '../../navigation/routes';
import { column, size, space, themedStyles } from '../../theme';
import { IconButton } from './buttons';
import { Row, Stack } from './layout';
import { Text } from './Text';

export const useIsTab = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** A screen under its header. A tab has a caption and the gear; any other, Back and `actions`. */
export function Page({ title, caption, actions, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const isTab = useIsTab();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.header, { paddingTop: top }]}>
        {isTab ? (
          <Row style={styles.bar}>
            <Stack gap="none" grow>
              <Text variant="caption" ink="secondary">
                {caption || '\u00a0'}
              </Text>
              <Text variant="title" role="heading">
                {title}
              </Text>
            </Stack>
            <IconButton
              icon="cog-outline"
              tone="plain"
              label={t('settings.title')}
              onPress={() => navigation.navigate(ROUTES.settings)}
            />
          </Row>
        ) : (
          <Row style={styles.bar}>
            <IconButton
              icon="chevron-left"
              tone="plain"
              square
              label={t('action.back')}
              onPress={navigation.goBack}
            />
            <Text variant="heading" role="heading" numberOfLines={2} grow>
              {title}
            </Text>
            {actions}
          </Row>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  bar: {
    ...column(size.pageColumn),
    minHeight: 70,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  content: { flex: 1 },
}));
