import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import icon from '../../../assets/icon.png';
import { Typography } from '../../components/Typography';
import { RADIUS, SPACING } from '../../theme';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Image source={icon} alt="" style={styles.icon} />
      <Typography variant="displayMedium" color="onPrimaryContainer" isCompact>
        {t('common.appName')}
      </Typography>
      <Typography variant="bodyLarge" color="onPrimaryContainer" style={styles.tagline}>
        {t('account.tagline')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  icon: { width: 80, height: 80, borderRadius: RADIUS.card, marginBottom: SPACING.sm },
  tagline: { textAlign: 'center' },
});
