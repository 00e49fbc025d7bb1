import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { linesOf, type Manual, type ManualLine } from '@domain/manual';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space, useColors } from '@/theme';

const LINK = /(https?:\/\/[!-~]*[\w/])/;

function Piece({ text, bold, italic }: ManualLine['pieces'][number]): ReactElement[] {
  const { primary } = useColors();
  const style = [bold && styles.bold, italic && styles.italic];
  return text.split(LINK).map((part, index) =>
    index % 2 ? (
      <NativeText
        key={index}
        role="link"
        onPress={() => void openURL(part)}
        style={[style, styles.link, { color: primary }]}
      >
        {part}
      </NativeText>
    ) : (
      <NativeText key={index} style={style}>
        {part}
      </NativeText>
    ),
  );
}

/** Shows every character of a manual. */
export function ManualView({ manual }: { manual: Manual }): ReactElement {
  return (
    <Column gap="xs">
      {linesOf(manual).map(({ kind, pieces }, index) => (
        <Row key={index} top style={styles.line}>
          {kind === 'list' && <Text aria-hidden>•</Text>}
          <Text
            selectable
            fill
            {...(kind === 'heading' && { role: 'heading', 'aria-level': 3, variant: 'heading' })}
          >
            {pieces.map((piece, at) => (
              <Piece key={at} {...piece} />
            ))}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: space.xs },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});
