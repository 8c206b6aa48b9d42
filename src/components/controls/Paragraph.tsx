import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Secondary text beside a card or control, indented to clear its rounded corner. */
export function Paragraph({
  variant = 'hint',
  ...textProps
}: Partial<Omit<AppTextProps, 'style'>>) {
  return (
    <AppText variant={variant} color="secondaryText" style={styles.paragraph} {...textProps} />
  );
}

const styles = StyleSheet.create({ paragraph: { marginHorizontal: 4 } });
