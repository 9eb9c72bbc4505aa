import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, it, registerTranslation } from 'react-native-paper-dates';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { describeDate } from '../../i18n/describeDate';
import { SPACING } from '../../theme';
import { addDays, getLocalDate } from '../../utils/calendar';

registerTranslation('en', en);
registerTranslation('it', it);

/** Fits a month that spans six weeks. */
const CALENDAR_HEIGHT = 440;

interface DateSheetProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ selectedDate, onSelect, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = getLocalDate();

  function selectDate(date: string) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={t('jobEditor.date')}
      onClose={onClose}
      // The calendar's year picker is a list, which cannot scroll inside the sheet's scroll view.
      holdsList
      listHeight={CALENDAR_HEIGHT}
      actions={
        <View style={styles.shortcuts}>
          {[today, addDays(today, -1)].map((date) => (
            <Pill
              key={date}
              label={describeDate(date, t, formatters)}
              isSelected={date === selectedDate}
              onPress={() => selectDate(date)}
            />
          ))}
        </View>
      }
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={formatters.language}
          startWeekOnMonday
          startYear={2000}
          endYear={2100}
          date={dayjs(selectedDate).toDate()}
          onChange={({ date }) => selectDate(getLocalDate(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: SPACING.sm },
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: SPACING.sm },
});
