import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import type { Palette } from '@/theme/palettes';
import { usePalette, useStyles } from '@/theme/ThemeContext';
import { TONE_COLORS, type Tone } from '@/theme/tones';

import { Paragraph } from './Paragraph';

interface CardProps extends ViewProps {
  /** Colours the border. */
  tone?: Tone;
}

export function Card({ tone = 'neutral', style, ...viewProps }: CardProps) {
  const styles = useStyles(createStyles);
  const borderColor = usePalette()[TONE_COLORS[tone].border];
  return <View style={[styles.card, { borderColor }, style]} {...viewProps} />;
}

/** Pads content that is not a row. */
export function CardContent({ children }: { children: ReactNode }) {
  return <View style={useStyles(createStyles).content}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

/** A card of rows with a divider between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Paragraph role="heading" variant="label">
          {title}
        </Paragraph>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      backgroundColor: palette.cardBackground,
      overflow: 'hidden',
    },
    content: { padding: CARD_PADDING, gap: 10 },
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.dividerBorder },
    section: { gap: 6 },
  });
