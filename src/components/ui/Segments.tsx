import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  values: readonly Value[];
  value: Value;
  labelOf(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

/** Wraps onto a second line rather than hide a segment. */
export function Segments<Value extends string>({
  values,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {values.map((each) => (
        <Tap
          key={each}
          role="tab"
          aria-selected={each === value}
          onPress={() => onChange(each)}
          style={[styles.segment, values.length === 4 && styles.half, each === value && styles.selected]}
        >
          <Text variant="label" color={each === value ? 'onPrimary' : 'neutral'} center>
            {labelOf(each)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: space.xs,
    borderColor: colors.neutralTint,
  },
  half: { flexBasis: '50%' },
  selected: { backgroundColor: colors.primary },
}));
