import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n/strings';

import { AppText } from '../controls/AppText';
import { Card, CardContent } from '../controls/Card';
import { Icon } from '../controls/Icon';

export function DisclaimerCard() {
  return (
    <Card>
      <CardContent>
        <View style={styles.titleRow}>
          <Icon icon={TriangleAlert} color="caution" />
          <AppText variant="strong" style={styles.title}>
            {strings.disclaimer.title}
          </AppText>
        </View>
        <AppText variant="body" color="secondaryText">
          {strings.disclaimer.body}
        </AppText>
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
