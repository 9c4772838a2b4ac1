import {memo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Theme} from '../design-system/theme';
import {useStyles} from '../design-system/useTheme';
import {splitEmphasis} from '../domain/text/emphasis';
import {useSettings} from '../store/AppContext';

interface BionicTextProps extends TextProps {
  text: string;
}

/** Nested spans form one native text element, so a screen reader speaks whole words. */
export const BionicText = memo(function BionicText({text, style, ...props}: BionicTextProps) {
  const styles = useStyles(createStyles);
  const intensity = useSettings(state => state.bionicIntensity);
  return (
    <Text
      allowFontScaling={false}
      style={[intensity === 0 ? styles.plainText : styles.text, style]}
      {...props}>
      {splitEmphasis(text, intensity).map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <Text key={index} style={styles.prefix}>
            {run}
          </Text>
        ),
      )}
    </Text>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    plainText: {color: colors.text},
    text: {color: colors.readingText},
    prefix: {color: colors.text, fontWeight: '700'},
  });
