import Compass from 'lucide-react-native/icons/compass';
import Funnel from 'lucide-react-native/icons/funnel';

import { getNextOrientation, getUpDirectionDeg } from '@/engine/radar/orientation';
import { strings } from '@/i18n/strings';
import { useSettings, useTrafficSnapshot, useUpdateSettings } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { Pill } from '../controls/Pill';
import { ControlRow } from './ControlRow';

const text = strings.radar;

export function ViewControls({ hiddenCount }: { hiddenCount: number }) {
  const { orientation, hideSlow } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isCompact } = useLayout();
  const { ownShip } = useTrafficSnapshot();
  const isNorthUpFallback = getUpDirectionDeg(orientation, ownShip) === null;
  const orientationTitle = text.orientations[orientation];
  const hiddenCountText = hideSlow ? text.formatHiddenCount(hiddenCount) : undefined;

  return (
    <ControlRow
      left={
        <Pill
          icon={Compass}
          isNarrow={isCompact}
          tone={isNorthUpFallback ? 'caution' : 'neutral'}
          title={orientationTitle}
          label={text.formatOrientationLabel(orientationTitle)}
          onPress={() => updateSettings({ orientation: getNextOrientation(orientation) })}
        />
      }
      right={
        <Pill
          role="switch"
          icon={Funnel}
          isNarrow={isCompact}
          tone={hideSlow ? 'brand' : 'neutral'}
          title={hiddenCountText ?? text.hideSlow}
          label={text.hideSlow}
          accessibilityHint={hiddenCountText}
          aria-checked={hideSlow}
          onPress={() => updateSettings({ hideSlow: !hideSlow })}
        />
      }
    />
  );
}
