import {memo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Theme} from '../design-system/theme';
import {useStyles} from '../design-system/useTheme';
import {splitEmphasis} from '../domain/text/emphasis';
import {useSettings} from '../store/AppContext';

/** UTF-16 indexes into a text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface BionicTextProps extends TextProps {
  text: string;
  highlight?: TextRange;
}

/** Returns the part of each run that lies in [`start`, `end`), so runs keep their indexes. */
function sliceRuns(runs: string[], start: number, end: number): string[] {
  let runEnd = 0;
  return runs.map(run => {
    const runStart = runEnd;
    runEnd += run.length;
    return run.slice(Math.max(0, start - runStart), Math.max(0, end - runStart));
  });
}

/** Nested spans form one native text element, so a screen reader speaks whole words. */
export const BionicText = memo(function MemoizedBionicText({
  text,
  highlight,
  style,
  ...props
}: BionicTextProps) {
  const styles = useStyles(createStyles);
  const intensity = useSettings(state => state.bionicIntensity);
  const runs = splitEmphasis(text, intensity);

  function renderRuns(visibleRuns: string[]) {
    return visibleRuns.map((run, index) =>
      index % 2 === 0 || run === '' ? (
        run
      ) : (
        <Text key={index} style={styles.prefix}>
          {run}
        </Text>
      ),
    );
  }

  return (
    <Text
      allowFontScaling={false}
      style={[intensity === 0 ? styles.plainText : styles.text, style]}
      {...props}>
      {highlight === undefined ? (
        renderRuns(runs)
      ) : (
        <>
          {renderRuns(sliceRuns(runs, 0, highlight.start))}
          <Text testID="highlight" style={styles.highlight}>
            {renderRuns(sliceRuns(runs, highlight.start, highlight.end))}
          </Text>
          {renderRuns(sliceRuns(runs, highlight.end, text.length))}
        </>
      )}
    </Text>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    plainText: {color: colors.text},
    text: {color: colors.readingText},
    prefix: {color: colors.text, fontWeight: '700'},
    highlight: {color: colors.text, backgroundColor: colors.highlight},
  });
