import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { evaluateTrial } from '@/engine/collision/trialManoeuvre';
import type { TrialMotion } from '@/engine/collision/types';
import { formatDirection, formatSpeed, getUnitFactor } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { useRuntime, useSelectedMmsi, useSettings, useTrafficSnapshot } from '@/runtime/hooks';
import { CONTROL_GAP } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Stepper } from '../controls/Stepper';
import { formatPrimaryOutcome, formatTrialDangers, formatTrialTitle } from './trialPresentation';

const text = strings.trial;
const COURSE_STEP_DEG = 5;
/** In the displayed unit. */
const SPEED_STEPS = { nautical: 0.5, metric: 1 };

export function TrialPanel({
  motion,
  style,
}: {
  motion: TrialMotion;
  style: StyleProp<ViewStyle>;
}) {
  const { trial } = useRuntime();
  const styles = useStyles(createStyles);
  const snapshot = useTrafficSnapshot();
  const settings = useSettings();
  const result = evaluateTrial(snapshot, motion, settings, useSelectedMmsi());
  const { units } = settings;
  const primaryOutcomeText = formatPrimaryOutcome(result, units);
  const speedStepKn = SPEED_STEPS[units] / getUnitFactor(units);

  return (
    <Card tone="caution" style={[styles.panel, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" color="caution">
          {formatTrialTitle(motion.courseDeg, snapshot.ownShip)}
        </AppText>
        <Button variant="plain" title={strings.common.done} onPress={trial.endTrial} />
      </View>
      <View style={styles.steppers}>
        <Stepper
          valueText={formatDirection(motion.courseDeg)}
          decreaseLabel={text.turnToPort}
          increaseLabel={text.turnToStarboard}
          onStep={(direction) =>
            trial.updateTrial({ courseDeg: motion.courseDeg + direction * COURSE_STEP_DEG })
          }
          style={styles.stepper}
        />
        <Stepper
          valueText={formatSpeed(motion.speedKn, units)}
          decreaseLabel={text.decreaseSpeed}
          increaseLabel={text.increaseSpeed}
          canDecrease={motion.speedKn > 0}
          onStep={(direction) =>
            trial.updateTrial({ speedKn: motion.speedKn + direction * speedStepKn })
          }
          style={[styles.stepper, styles.speedStepper]}
        />
      </View>
      <View>
        {primaryOutcomeText !== null && <AppText variant="label">{primaryOutcomeText}</AppText>}
        <AppText
          variant="hint"
          color={result.dangerousOutcomes.length > 0 ? 'caution' : 'primaryText'}
        >
          {formatTrialDangers(result, units)}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {text.disclaimer}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: { paddingHorizontal: 12, paddingBottom: 9, justifyContent: 'space-between', gap: 4 },
    header: {
      marginRight: -12,
      marginBottom: -8,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    steppers: { flexDirection: 'row', gap: CONTROL_GAP },
    stepper: { flex: 1, backgroundColor: palette.controlBackground },
    speedStepper: { flex: 1.2 },
  });
