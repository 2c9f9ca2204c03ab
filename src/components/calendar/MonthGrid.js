import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../hooks/app';
import { useFormats } from '../../hooks/settings';
import { shiftMonth, weeksOf } from '../../rules/days';
import { corner, size, space, themedStyles } from '../../theme';
import { Card, IconButton, Row, Text, Touch } from '../ui';

const DOTS = [0, 1, 2];

const Day = memo(function Day({ day, count = 0, isToday, chosen, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('calendar.day', { day: useFormats().longDay(day), count });
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      label={isToday ? t('calendar.todayIs', { label }) : label}
      onPress={() => onChoose(day)}
      style={[styles.cell, isToday && styles.today, chosen && styles.chosen]}
    >
      <Text
        variant="small"
        weight={isToday || chosen ? 'bold' : 'regular'}
        ink={chosen ? 'onSelected' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {Number(day.slice(8))}
      </Text>
      <View style={styles.dots}>
        {DOTS.slice(0, count).map(dot => (
          <View key={dot} style={[styles.dot, chosen && styles.chosenDot]} />
        ))}
      </View>
    </Touch>
  );
});

export function MonthGrid({ month, byDay, today, chosen, onChoose, onMonth }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const weeks = weeksOf(month, useApp().device.locale().weekStart);
  return (
    <Card style={styles.card}>
      <Row style={styles.title}>
        <IconButton
          icon="chevron-left"
          tone="plain"
          label={t('calendar.previous')}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <Text weight="bold" aria-live="polite" centred grow>
          {formats.month(`${month}-01`)}
        </Text>
        <IconButton
          icon="chevron-right"
          tone="plain"
          label={t('calendar.next')}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[1].map(day => (
          <Text key={day} variant="label" ink="secondary" centred grow>
            {formats.weekdayInitial(day)}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={t('calendar.days')}>
        {weeks.map((week, row) => (
          <Row key={row} gap="none">
            {week.map((day, place) =>
              day ? (
                <Day
                  key={place}
                  day={day}
                  count={byDay[day]}
                  isToday={day === today}
                  chosen={day === chosen}
                  onChoose={onChoose}
                />
              ) : (
                <View key={place} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: space.sm, paddingHorizontal: space.xs },
  title: { paddingHorizontal: space.md },
  cell: {
    flex: 1,
    minHeight: size.touch + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1.5,
    borderColor: palette.card,
  },
  today: { borderColor: palette.accent },
  chosen: { backgroundColor: palette.selected },
  dots: { flexDirection: 'row', gap: 3, height: 5, marginTop: space.hair },
  dot: { width: 5, borderRadius: corner.pill, backgroundColor: palette.accent },
  chosenDot: { backgroundColor: palette.onSelected },
}));
