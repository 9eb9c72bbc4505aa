import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, it, registerTranslation } from 'react-native-paper-dates';
import { Pill, PillRow } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { describeDate } from '../../i18n/describeDate';
import { addDays, getLocalDate } from '../../utils/calendar';

registerTranslation('en', en);
registerTranslation('it', it);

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
    <Sheet title={t('jobEditor.date')} onClose={onClose}>
      <PillRow>
        {[today, addDays(today, -1)].map((date) => (
          <Pill
            key={date}
            label={describeDate(date, t, formatters)}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </PillRow>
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

const styles = StyleSheet.create({ calendar: { height: 420 } });
