import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Cleaning } from '@domain/cleaning';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { space, themedStyles } from '@/theme';

const STAGES = [
  { status: 'requested', icon: 'paper-plane-outline', time: 'requestedAt' },
  { status: 'accepted', icon: 'thumbs-up-outline', time: 'acceptedAt' },
  { status: 'in_progress', icon: 'sparkles-outline', time: 'startedAt' },
  { status: 'done', icon: 'flag-outline', time: 'finishedAt' },
] as const;

const DISC = 32;

export function Progress({ cleaning }: { cleaning: Cleaning }): ReactElement {
  const styles = useStyles();
  const current = STAGES.findIndex(({ status }) => status === cleaning.status);
  return (
    <Card title={t('cleaning.progress')}>
      <Column gap="none">
        {STAGES.map(({ status, icon, time }, index) => {
          const reached = index <= current;
          const at = reached ? cleaning[time] : null;
          return (
            <View key={status}>
              {index > 0 && <View style={[styles.line, reached && styles.passed]} />}
              <Row gap="md">
                <IconDisc
                  name={reached ? 'checkmark' : icon}
                  tone={reached ? 'success' : 'neutral'}
                  size={DISC}
                />
                <Text variant={reached ? 'strong' : 'body'} color={reached ? 'text' : 'muted'} fill>
                  {t(`cleaning.stage.${status}`)}
                </Text>
                <Text variant="small" color="muted">
                  {reached ? at && momentText(at) : t('cleaning.notYet')}
                </Text>
              </Row>
            </View>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { width: 2, height: space.md, marginLeft: DISC / 2 - 1, backgroundColor: colors.border },
  passed: { backgroundColor: colors.success },
}));
