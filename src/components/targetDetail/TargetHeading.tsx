import { StyleSheet, View } from 'react-native';

import type { Target } from '@/engine/traffic/types';
import {
  findFlagCountry,
  formatTargetKind,
  formatTargetName,
  formatTargetType,
} from '@/i18n/format/targetText';
import { joinParts } from '@/i18n/format/text';

import { AppText } from '../controls/AppText';
import { TargetTile } from '../targets/TargetTile';

export function TargetHeading({ target, isCurrent }: { target: Target; isCurrent: boolean }) {
  return (
    <View style={styles.heading}>
      <TargetTile
        target={target}
        isConnectionDown={!isCurrent}
        isLarge
        background="cardBackground"
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {formatTargetName(target)}
        </AppText>
        <AppText variant="hint" color="secondaryText">
          {joinParts([
            formatTargetType(target),
            formatTargetKind(target),
            findFlagCountry(target.mmsi),
          ])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
