import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Icon, Text, Touch, useClearance } from '../components/ui';
import { useSpring } from '../hooks/accessibility';
import { column, corner, shadow, size, space, themedStyles } from '../theme';
import { ROUTES } from './routes';

const TABS = {
  [ROUTES.today]: { icon: 'clock-time-four', title: 'today.title' },
  [ROUTES.clients]: { icon: 'account-multiple', title: 'clients.title' },
  [ROUTES.calendar]: { icon: 'calendar-month', title: 'calendar.title' },
};

export function FloatingTabs({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useClearance().tabBar;
  const [width, setWidth] = useState(0);
  const translateX = Animated.multiply(useSpring(state.index), width);

  return (
    <View style={[styles.place, { paddingBottom: bottom }]}>
      <View style={styles.ground} />
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={[styles.pill, { transform: [{ translateX }] }]}
          />
          {state.routes.map(({ key, name }, index) => {
            const active = index === state.index;
            const ink = active ? 'accent' : 'secondary';
            const { icon, title } = TABS[name];
            return (
              <Touch
                key={key}
                role="tab"
                aria-selected={active}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={active ? icon : `${icon}-outline`} ink={ink} />
                <Text
                  variant="caption"
                  weight="semibold"
                  ink={ink}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  centred
                >
                  {t(title)}
                </Text>
              </Touch>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
  },
  // Hides the sliver of a row that would show beneath the bar.
  ground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: size.tabBar / 2,
    backgroundColor: palette.page,
  },
  bar: {
    ...column(size.formColumn),
    padding: 5,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: size.tabBar - 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / Object.keys(TABS).length}%`,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.tintEdge,
    backgroundColor: palette.tint,
  },
}));
