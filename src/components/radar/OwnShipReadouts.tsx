import { StyleSheet, View } from 'react-native';

import { createSpeedQuantity, formatDirection } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { useSetting, useTrafficSnapshot } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { ReadoutRow } from '../controls/ReadoutRow';

export function OwnShipReadouts() {
  const { sog, cog, heading, source } = useTrafficSnapshot().ownShip;
  const units = useSetting('units');
  const isLive = source !== 'manual' && source !== 'none';
  return (
    <View style={styles.readouts}>
      <ReadoutRow
        isCompact={useLayout().isCompact}
        readouts={[
          { label: strings.quantities.sog, ...createSpeedQuantity(sog, units) },
          { label: strings.quantities.cog, value: formatDirection(cog) },
          { label: strings.quantities.heading, value: formatDirection(heading) },
          {
            label: strings.ownPosition.label,
            value: strings.ownPosition.sources[source],
            color: isLive ? 'primaryText' : 'caution',
            isText: true,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: { height: 50, paddingLeft: 8, justifyContent: 'flex-end' },
});
