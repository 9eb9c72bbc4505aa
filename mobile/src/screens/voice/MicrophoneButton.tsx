import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { RADIUS, SPACING, useColors } from '../../theme';
import type { Dictation } from './useDictation';

const BUTTON_SIZE = 68;

export function MicrophoneButton({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isListening, failure } = dictation;
  const settingsAction = { label: t('voice.openSettings'), onPress: dictation.openSettings };
  return (
    <>
      <View style={styles.container}>
        <Touchable
          aria-label={t(isListening ? 'voice.stopListening' : 'voice.startListening')}
          onPress={() => (isListening ? dictation.stopListening() : dictation.startListening())}
          style={[styles.ring, isListening && { backgroundColor: colors.primaryContainer }]}
        >
          <View style={[styles.button, { backgroundColor: colors.primary }]}>
            {isListening ? (
              <Square size={24} color={colors.onPrimary} fill={colors.onPrimary} />
            ) : (
              <Mic size={30} color={colors.onPrimary} />
            )}
          </View>
        </Touchable>
        <Typography color="onSurfaceVariant">
          {t(isListening ? 'voice.listening' : 'voice.idle')}
        </Typography>
      </View>
      {failure && (
        <Notice
          tone="warning"
          icon={MicOff}
          message={t(`voice.failure.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  ring: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
